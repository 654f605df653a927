export { createHours, deleteHours, moveHours, updateHours } from './entryMutations.js';
export { startTimer, stopTimer } from './timerMutations.js';
