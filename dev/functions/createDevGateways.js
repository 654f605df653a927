import { createSmtpMailer } from '../../functions/src/mail/createSmtpMailer.js';
import { HOST, PORTS } from '../environment.js';
import { createDiskMediaStore } from '../media/createDiskMediaStore.js';
import { DEV_NEWS_FEEDS } from '../news/devNewsFeeds.js';
import { createRecordingPushGateway } from '../push/createRecordingPushGateway.js';

export function createDevGateways() {
  return {
    mailer: createSmtpMailer({
      url: `smtp://${HOST}:${PORTS.smtp}`,
      from: 'Postreel <hello@postreel.example>',
    }),
    mediaStore: createDiskMediaStore(),
    pushGateway: createRecordingPushGateway(),
    newsFeeds: DEV_NEWS_FEEDS,
    supportAddress: 'support@postreel.example',
  };
}
