export const deliveriesRoutes = [];
