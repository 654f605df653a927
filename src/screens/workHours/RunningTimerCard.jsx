export const RunningTimerCard = () => null;
