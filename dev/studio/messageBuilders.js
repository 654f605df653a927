import { createId } from '../../functions/domain/ids.js';

const CONTENT = { text: 'Ep 5 is locked.', photoKeys: [], replyToId: null, mentions: [] };

/** The payload of `sendMessage`. `fields` needs a `projectId`. */
export function buildMessagePayload(fields) {
  return { messageId: createId(), ...CONTENT, ...fields };
}

/** A stored message. `fields` needs a `projectId` and a `senderUid`. */
export function buildMessage({ id = createId(), createdAt = Date.now(), ...fields }) {
  return { id, clientId: id, ...CONTENT, createdAt, updatedAt: createdAt, revision: 1, ...fields };
}

/** `count` messages, one a second up to `endsAt`, with the texts "Take 1" onwards. */
export function buildMessageSeries({ count, firstNumber = 1, endsAt = Date.now(), ...fields }) {
  return Array.from({ length: count }, (_, index) =>
    buildMessage({
      id: `take${firstNumber + index}`,
      text: `Take ${firstNumber + index}`,
      createdAt: endsAt - (count - 1 - index) * 1000,
      ...fields,
    }),
  );
}
