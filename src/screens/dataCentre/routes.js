export const dataCentreRoutes = [];
