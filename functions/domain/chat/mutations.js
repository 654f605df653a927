export { deleteMessage, sendMessage } from './messages.js';
export { markMessagesRead, markMessagesReceived } from './receipts.js';
