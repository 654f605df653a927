import * as logger from 'firebase-functions/logger';
import { groupBy } from '../../domain/arrays.js';
import { formatCount } from '../../domain/format.js';
import { readSnapshot } from '../../domain/timestamps.js';
import { getDocumentReference, readDocument } from '../documents.js';
import { firestore } from '../firebase.js';
import { loadNotificationText } from './loadNotificationText.js';

const UNREAD_DELAY_MS = 5 * 60 * 1000;
// Ends the retries for an address that keeps failing.
const MAX_AGE_MS = 24 * 60 * 60 * 1000;
const MAX_NOTIFICATIONS_PER_RUN = 2000;
const MAX_PARAGRAPH_COUNT = 20;

async function listDueNotifications(now) {
  const snapshot = await firestore
    .collectionGroup('notifications')
    .where('isRead', '==', false)
    .where('isMailed', '==', false)
    .where('createdAt', '>', new Date(now - MAX_AGE_MS))
    .where('createdAt', '<=', new Date(now - UNREAD_DELAY_MS))
    .orderBy('createdAt')
    .limit(MAX_NOTIFICATIONS_PER_RUN)
    .get();
  return snapshot.docs.map(readSnapshot);
}

function buildDigest(texts) {
  const paragraphs = [
    ...texts.slice(0, MAX_PARAGRAPH_COUNT).map(({ title, body }) => `${title}\n${body}`.trim()),
    'Open Postreel to see more. To stop these mails, turn off “Mail me what I miss” in Profile.',
  ];
  return {
    subject:
      texts.length === 1
        ? `${texts[0].title} in Postreel`
        : `${formatCount(texts.length, 'unread notification')} in Postreel`,
    text: paragraphs.join('\n\n'),
  };
}

async function sendMailDigest(mailer, uid, notifications) {
  const account = await readDocument({}, 'accounts', uid);
  if (account && account.isMailDigestEnabled !== false) {
    const allTexts = await Promise.all(notifications.map(loadNotificationText));
    const texts = allTexts.filter(text => text && !text.isReadInChat);
    if (texts.length > 0) {
      await mailer.sendMail({ to: account.email, ...buildDigest(texts) });
    }
  }
  // No phone reads `isMailed`, so the revision stays.
  const batch = firestore.batch();
  notifications.forEach(notification =>
    batch.update(getDocumentReference(notification, 'notifications', notification.id), {
      isMailed: true,
    }),
  );
  await batch.commit();
}

/** Mails each user their unread notifications. A mail that fails is tried again in the next run. */
export async function sendMailDigests({ mailer }) {
  const notificationsByUid = groupBy(await listDueNotifications(Date.now()), ({ uid }) => uid);
  for (const [uid, notifications] of notificationsByUid) {
    await sendMailDigest(mailer, uid, notifications).catch(error =>
      logger.error(`The mail digest of uid ${uid} failed`, error),
    );
  }
}
