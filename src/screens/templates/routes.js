export const templatesRoutes = [];
