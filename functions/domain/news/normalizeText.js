/** Returns words and sentence ends (`.`), each between spaces. It keeps the case of letters. */
export function normalizeText(text) {
  const words = text
    .normalize('NFKC')
    .replace(/['’]s\b/gi, '')
    .replace(/\b([A-Z])\. ?(?:([A-Z])\b\.? ?)?(?:([A-Z])\b\.? ?)?/g, '$1$2$3 ')
    .replace(/\b(Jr|Mr|Dr|Rs)\./g, '$1 ')
    .replace(/&/g, ' and ')
    .replace(/%/g, ' percent ')
    .replace(/[^\p{L}\p{M}\p{N}.;!?।]+/gu, ' ')
    .replace(/[.;!?।]+/g, ' . ')
    .replace(/ +/g, ' ');
  return ` ${words.trim()} `;
}
