export const workHoursRoutes = [];
