const MINUTES_PATTERN = /^(\d+) ?(?:m|mins?|minutes?)?$/;
const CLOCK_PATTERN = /^(\d+):([0-5]\d)$/;
const HOURS_PATTERN = /^(\d*\.?\d+) ?(?:h|hrs?|hours?)(?: ?(\d+) ?(?:m|mins?|minutes?)?)?$/;

/**
 * The minutes in `90`, `1:30`, `1h 30m` or `1.5h`, or null for other text. A decimal needs its unit,
 * because `1.30` may mean 78 or 90 minutes.
 */
export function parseDuration(text) {
  const normalizedText = text.trim().toLowerCase().replace(/\s+/g, ' ');
  const minutesMatch = normalizedText.match(MINUTES_PATTERN);
  if (minutesMatch) {
    return Number(minutesMatch[1]);
  }
  const match = normalizedText.match(CLOCK_PATTERN) ?? normalizedText.match(HOURS_PATTERN);
  return match && Math.round(Number(match[1]) * 60) + Number(match[2] ?? 0);
}
