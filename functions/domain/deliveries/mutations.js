export { deleteDeliveries, setDeliveriesStatus, updateDeliveries } from './bulkMutations.js';
export { createDeliveryMatrix } from './createDeliveryMatrix.js';
export { createRedelivery } from './createRedelivery.js';
export { createTasksFromNotes } from './createTasksFromNotes.js';
export { createDelivery, deleteDelivery, updateDelivery } from './recordMutations.js';
export { setDeliveryStatus, updateRejection } from './statusMutations.js';
