import { classifyLanguage } from './classifyLanguage.js';
import { classifyStage } from './classifyStage.js';
import { normalizeText } from './normalizeText.js';

// The rest of a long text is background, such as the cast's other films.
const MAX_TEXT_LENGTH = 500;

/** Returns `{ stage, language }`. Either is `'unknown'` if the text does not show it. */
export function classifyNewsItem({ title, description, feedLanguage }) {
  const [normalizedTitle, normalizedDescription] = [title, description].map(text =>
    normalizeText((text ?? '').slice(0, MAX_TEXT_LENGTH)),
  );
  return {
    stage: classifyStage(normalizedTitle, normalizedDescription),
    language: classifyLanguage(normalizedTitle, normalizedDescription, feedLanguage),
  };
}
