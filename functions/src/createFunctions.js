import { createCallables } from './callables/createCallables.js';
import { createChatTriggers } from './chat/triggers.js';
import { createNewsTriggers } from './news/triggers.js';
import { createNotificationTriggers } from './notifications/triggers.js';
import { createSupportTriggers } from './support/triggers.js';

/** `gateways` is `{ mailer, mediaStore, pushGateway, newsFeeds, supportAddress }`. */
export function createFunctions(gateways) {
  return {
    ...createCallables(gateways),
    ...createChatTriggers(gateways),
    ...createNewsTriggers(gateways),
    ...createNotificationTriggers(gateways),
    ...createSupportTriggers(gateways),
  };
}
