import { MINUTE_MS } from '@postreel/functions/domain/dates';
import { getLocalDate } from '../../../store/clock/clockSlice';

const MAX_GROUP_INTERVAL_MS = 10 * MINUTE_MS;

// An unsent message follows the sent ones whatever its age, so only a later date starts a day.
function isDayStart(message, previous) {
  return !previous || getLocalDate(message.createdAt) > getLocalDate(previous.createdAt);
}

function isGroupContinuation(message, previous) {
  return (
    Boolean(message) &&
    !isDayStart(message, previous) &&
    message.senderUid === previous.senderUid &&
    message.createdAt - previous.createdAt < MAX_GROUP_INTERVAL_MS
  );
}

/** How the message at `index` relates to its neighbours. The divider is above `dividerIndex`. */
export function getRowLayout(messages, index, dividerIndex) {
  const message = messages[index];
  const previous = messages[index - 1];
  return {
    isFirstOfDay: isDayStart(message, previous),
    isFirstOfGroup: index === dividerIndex || !isGroupContinuation(message, previous),
    isLastOfGroup: index + 1 === dividerIndex || !isGroupContinuation(messages[index + 1], message),
  };
}
