export const teamLogRoutes = [];
