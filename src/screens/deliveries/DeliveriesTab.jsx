export const DeliveriesTab = () => null;
