export { cancelBooking } from './cancelBooking.js';
export { createBooking } from './createBooking.js';
export { createResource, deleteResource, updateResource } from './resources.js';
export { updateBooking } from './updateBooking.js';
