import { formatCount, truncateLine } from '../format.js';

// An unread count shows as "99+" from here on.
const MAX_COUNTED_MESSAGE_COUNT = 100;
const MAX_PREVIEW_LENGTH = 120;

/** Orders messages by the server's `createdAt`, then by id. */
export function compareMessages(left, right) {
  return (
    left.createdAt - right.createdAt || Number(left.id > right.id) - Number(left.id < right.id)
  );
}

/** One line that stands for `message` in a quote or a list. */
export function getMessagePreview(message) {
  if (message.deletedAt) {
    return 'Message deleted';
  }
  return (
    truncateLine(message.text, MAX_PREVIEW_LENGTH) || formatCount(message.photoKeys.length, 'photo')
  );
}

function keepLatestTimes(timesBySender) {
  const allTimes = Object.values(timesBySender).flat();
  const earliestTime = allTimes.sort((left, right) => right - left)[MAX_COUNTED_MESSAGE_COUNT - 1];
  return Object.fromEntries(
    Object.entries(timesBySender)
      .map(([uid, times]) => [uid, times.filter(time => time >= (earliestTime ?? 0))])
      .filter(([, times]) => times.length > 0),
  );
}

/**
 * The fields of `conversation`, which may be null, once it reflects the current state of `message`.
 * Applying a message twice, or messages in another order, gives the same `lastMessage` and counts.
 */
export function getConversationFields(conversation, message) {
  const { id, senderUid, createdAt } = message;
  const { lastMessage = null, messageTimesBySender = {} } = conversation ?? {};
  const otherTimes = (messageTimesBySender[senderUid] ?? []).filter(time => time !== createdAt);
  const times = message.deletedAt ? otherTimes : [...otherTimes, createdAt];
  const isLast = !lastMessage || compareMessages(message, lastMessage) >= 0;
  return {
    lastMessage: isLast
      ? { id, senderUid, createdAt, preview: getMessagePreview(message) }
      : lastMessage,
    messageTimesBySender: keepLatestTimes({
      ...messageTimesBySender,
      [senderUid]: times.sort((left, right) => left - right),
    }),
  };
}

/** The `createdAt` of the latest messages that members other than `uid` sent. */
export function listIncomingTimes(conversation, uid) {
  return Object.entries(conversation.messageTimesBySender).flatMap(([senderUid, times]) =>
    senderUid === uid ? [] : times,
  );
}

export function countUnreadMessages(conversation, uid, readAt) {
  return listIncomingTimes(conversation, uid).filter(time => time > readAt).length;
}
