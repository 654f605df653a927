/** The first letters of the first two words, each with its combining marks: "MT", or "மீரா". */
export function getInitials(name) {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu) ?? [];
  return words
    .slice(0, 2)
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
