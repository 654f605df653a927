import { normalizeName } from '../schemas.js';

const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;
const MAX_QUERY_LENGTH = 80;

function isWordCharacter(character) {
  return WORD_CHARACTER.test(character ?? '');
}

/** False for the `@` of an email address. */
function isMentionStart(text, index) {
  return text[index] === '@' && !isWordCharacter(text[index - 1]);
}

/** Each `@Full Name` of `members` in `text`, as `{ start, end, uids }`. The longest name wins. */
export function findMentions(text, members) {
  return [...text.matchAll(/@/g)]
    .filter(({ index }) => isMentionStart(text, index))
    .flatMap(({ index: start }) => {
      const getEnd = member => start + 1 + member.displayName.length;
      const matches = members.filter(
        member =>
          normalizeName(text.slice(start + 1, getEnd(member))) ===
            normalizeName(member.displayName) && !isWordCharacter(text[getEnd(member)]),
      );
      const end = Math.max(...matches.map(getEnd));
      const uids = matches.filter(member => getEnd(member) === end).map(member => member.uid);
      return uids.length > 0 ? [{ start, end, uids }] : [];
    });
}

/** The mention that is being typed at `caretIndex`, as `{ start, end, query }`, or null. */
export function findMentionQuery(text, caretIndex) {
  const start = text.slice(0, caretIndex).lastIndexOf('@');
  const query = text.slice(start + 1, caretIndex);
  const isQuery =
    isMentionStart(text, start) && query.length <= MAX_QUERY_LENGTH && !/^\s|\n/.test(query);
  return isQuery ? { start, end: caretIndex, query } : null;
}

/** The `members` in whose name a word starts with `query`. A space after a full name ends the search. */
export function filterMentionCandidates(members, query) {
  const prefix = ` ${normalizeName(query)}${query.endsWith(' ') ? ' ' : ''}`;
  return members.filter(member => ` ${normalizeName(member.displayName)}`.includes(prefix));
}

export function insertMention(text, { start, end }, member) {
  return `${text.slice(0, start)}@${member.displayName} ${text.slice(end).replace(/^ /, '')}`;
}
