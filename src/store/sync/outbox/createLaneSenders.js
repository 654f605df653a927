import { selectEntries, selectIsEntryPending } from '../outboxSlice';
import { stallChanged } from '../syncSlice';
import { createSender } from './createSender';
import { listSendableEntries } from './lanes';
import { isTimedOut } from './messageTimeout';
import { isEntryRefusal, sendLeadingEntries } from './sendEntries';
import { uploadMedia } from './uploadMedia';

// A longer backoff would consume the timeout of a message that is queued during it.
const MAX_MESSAGE_BACKOFF_MS = 2000;

/** One sender for each lane of the outbox, behind the interface of a single sender. */
export function createLaneSenders(context) {
  const { store, outbox, logError } = context;
  const uploadedKeys = new Set();
  const furthestFractions = new Map();
  const listEntries = lane => listSendableEntries(store.getState(), lane);

  /** Returns false if `entry` was refused, discarded or timed out before the upload ended. */
  async function uploadEntryMedia(entry, onProgress) {
    const isPending = () => selectIsEntryPending(store.getState(), entry.id);
    try {
      await uploadMedia(context, entry, { uploadedKeys, onProgress });
    } catch (error) {
      if (isEntryRefusal(error)) {
        await outbox.refuseEntry(entry.id, error.toJSON());
      } else if (isPending()) {
        throw error;
      }
      return false;
    }
    return isPending();
  }

  async function sendWithMedia(entry, onProgress = () => {}) {
    if (await uploadEntryMedia(entry, onProgress)) {
      await sendLeadingEntries(context, [entry]);
    }
  }

  function renewAttempts() {
    outbox.renewAttempts().catch(error => logError('Storing attemptedAt failed', error));
  }

  /** Progress and acknowledgements also restart the timeout of the messages queued behind `entry`. */
  async function sendMessageEntry([entry]) {
    if (entry.uploadPercent === null) {
      furthestFractions.delete(entry.id);
    }
    await sendWithMedia(entry, fraction => {
      // An upload that restarts after a fault advances only once it passes its earlier attempts.
      if (fraction > (furthestFractions.get(entry.id) ?? 0)) {
        furthestFractions.set(entry.id, fraction);
        renewAttempts();
      }
    });
    if (!selectEntries(store.getState()).some(({ id }) => id === entry.id)) {
      renewAttempts();
    }
  }

  const senders = [
    createSender(context, {
      getEntries: () => listEntries('edits'),
      sendEntries: entries => sendLeadingEntries(context, entries),
      onStallChange: isStalled => store.dispatch(stallChanged({ isStalled })),
    }),
    createSender(context, {
      getEntries: () => listEntries('messages').filter(entry => !isTimedOut(entry)),
      sendEntries: sendMessageEntry,
      maxBackoffMs: MAX_MESSAGE_BACKOFF_MS,
    }),
    createSender(context, {
      getEntries: () => listEntries('uploads'),
      sendEntries: ([entry]) => sendWithMedia(entry),
    }),
    createSender(context, {
      getEntries: () => listEntries('background'),
      sendEntries: entries => sendLeadingEntries(context, entries),
    }),
  ];

  return {
    sendPending: () => Promise.all(senders.map(sender => sender.sendPending())),
    skipBackoff: () => senders.forEach(sender => sender.skipBackoff()),
    close: () => senders.forEach(sender => sender.close()),
  };
}
