export const postReportRoutes = [];
