import { find as findLinks } from 'linkifyjs';
import { sortBy } from '@postreel/functions/domain/arrays';
import { findMentions } from '@postreel/functions/domain/chat/mentions';

// `.mov` and `.zip` are top-level domains too, so a bare file name must not become a link.
const WEB_ADDRESS = /^(https?:\/\/|www\.)/i;
// The library builds its scanner on first use, which a text without a possible link can skip.
const POSSIBLE_LINK = /:\/\/|www\.|\S@/i;

function listLinks(text) {
  if (!POSSIBLE_LINK.test(text)) {
    return [];
  }
  return findLinks(text, { defaultProtocol: 'https' })
    .filter(({ type, value }) => type === 'email' || WEB_ADDRESS.test(value))
    .map(({ start, end, href }) => ({ start, end, href }));
}

/** Splits `text` into `{ start, text, href?, isMention? }` parts, for the mentioned `members`. */
export function splitMessageText(text, members) {
  const mentions = findMentions(text, members).map(({ start, end }) => ({
    start,
    end,
    isMention: true,
  }));
  const parts = [];
  let index = 0;
  sortBy([...listLinks(text), ...mentions], span => span.start).forEach(({ end, ...span }) => {
    if (span.start >= index) {
      parts.push({ start: index, text: text.slice(index, span.start) });
      parts.push({ ...span, text: text.slice(span.start, end) });
      index = end;
    }
  });
  return [...parts, { start: index, text: text.slice(index) }].filter(part => part.text !== '');
}
