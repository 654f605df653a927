export const schedulesRoutes = [];
