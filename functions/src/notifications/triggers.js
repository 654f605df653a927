import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { readSnapshot } from '../../domain/timestamps.js';
import { runOnce } from '../runOnce.js';
import { pushNotification } from './pushNotification.js';
import { sendMailDigests } from './sendMailDigests.js';

export function createNotificationTriggers(gateways) {
  return {
    pushNotification: onDocumentCreated(
      { document: 'organizations/{orgId}/notifications/{id}', retry: true },
      event => pushNotification(gateways, readSnapshot(event.data)),
    ),
    // The timeout is below the interval, so that two runs never mail the same notification.
    sendMailDigests: onSchedule({ schedule: 'every 5 minutes', timeoutSeconds: 270 }, event =>
      runOnce(`digests/${event.scheduleTime}`, () => sendMailDigests(gateways)),
    ),
  };
}
