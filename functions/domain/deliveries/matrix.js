import { normalizeName } from '../schemas.js';

/** "30 s", "90 s" or "3 min". */
export function formatDuration(seconds) {
  return seconds >= 120 && seconds % 60 === 0 ? `${seconds / 60} min` : `${seconds} s`;
}

function replaceEmptyList(values, emptyValue) {
  return values.length > 0 ? values : [emptyValue];
}

/** Every `{ title, language, durationSeconds, aspectRatio }` of the values that are chosen. */
export function listCombinations({ name, languages, durations, aspectRatios }) {
  if (languages.length + durations.length + aspectRatios.length === 0) {
    return [];
  }
  return replaceEmptyList(languages, '').flatMap(language =>
    replaceEmptyList(durations, null).flatMap(durationSeconds =>
      replaceEmptyList(aspectRatios, '').map(aspectRatio => {
        const duration = durationSeconds && formatDuration(durationSeconds);
        const title = [name.trim(), language, duration, aspectRatio].filter(Boolean).join(' ');
        return { title, language, durationSeconds, aspectRatio };
      }),
    ),
  );
}

/** The combinations that none of `deliveries` has as its title in the node `matrix.nodeId`. */
export function listNewCombinations(matrix, deliveries) {
  const titles = new Set(
    deliveries
      .filter(delivery => delivery.nodeId === matrix.nodeId)
      .map(delivery => normalizeName(delivery.title)),
  );
  return listCombinations(matrix).filter(({ title }) => !titles.has(normalizeName(title)));
}
