/** The first letters of the first two words, each with its combining marks: "MT", or "மீ". */
export function getInitials(name) {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [];
  // Two syllables of an Indian script are too wide for a cover or an avatar.
  const wordCount = /^[\p{Script=Latin}\d]/u.test(words[0] ?? '') ? 2 : 1;
  return words
    .slice(0, wordCount)
    .map(word => word.match(/^.\p{M}*/u)[0])
    .join('')
    .toUpperCase();
}

/** Picks one of `options`, always the same one for the same `key`. */
export function pickByKey(options, key) {
  const hash = [...key].reduce(
    (sum, character) => (sum * 31 + character.codePointAt(0)) % 1000003,
    0,
  );
  return options[hash % options.length];
}

export function includesText(text, query) {
  return text.toLowerCase().includes(query.trim().toLowerCase());
}
