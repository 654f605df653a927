import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { readConfiguration, region, secrets } from './src/configuration.js';
import { createFunctions } from './src/createFunctions.js';
import { createSmtpMailer } from './src/mail/createSmtpMailer.js';
import { createS3MediaStore } from './src/media/createS3MediaStore.js';
import { NEWS_FEEDS } from './src/news/feeds.js';
import { createFirestorePushGateway } from './src/push/createFirestorePushGateway.js';

setGlobalOptions({ region, secrets });

// A deployment loads this file without secrets, so `onInit` completes the gateways at run time.
const gateways = {
  mailer: {},
  mediaStore: {},
  pushGateway: createFirestorePushGateway(),
  newsFeeds: NEWS_FEEDS,
  supportAddress: null,
};

onInit(() => {
  const configuration = readConfiguration();
  const mailer = createSmtpMailer({ url: configuration.SMTP_URL, from: configuration.MAIL_FROM });
  const mediaStore = createS3MediaStore({
    bucketUrl: configuration.S3_BUCKET_URL,
    region: configuration.S3_REGION,
    accessKeyId: configuration.S3_ACCESS_KEY_ID,
    secretAccessKey: configuration.S3_SECRET_ACCESS_KEY,
  });
  // The functions may already hold these two objects, so they are filled, not replaced.
  Object.assign(gateways.mailer, mailer);
  Object.assign(gateways.mediaStore, mediaStore);
  gateways.supportAddress = configuration.SUPPORT_ADDRESS;
});

export const api = createFunctions(gateways);
