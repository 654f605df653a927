export * from './inviteCommands.js';
export * from './memberCommands.js';
