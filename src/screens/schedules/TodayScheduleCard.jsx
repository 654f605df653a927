export const TodayScheduleCard = () => null;
