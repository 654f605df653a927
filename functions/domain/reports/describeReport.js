import { formatDate, formatDatePattern } from '../format.js';
import { REPORT_TYPE_LABELS } from './schemas.js';

export const ALL_PROJECTS_LABEL = 'All projects';

// File systems allow 255 bytes, and a letter of an Indian script takes three.
const MAX_FILE_SUBJECT_LENGTH = 60;

/** "4 Jan – 10 Jan 2027". */
export function formatPeriod({ from, to }) {
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  const fromText = isOneYear ? formatDatePattern(from, 'd MMM') : formatDate(from);
  return from === to ? formatDate(to) : `${fromText} – ${formatDate(to)}`;
}

/** "Monsoon Tapes - Hours - 2027-01-04 to 2027-01-10.csv". */
export function getReportFileName({ type, from, to, format }, subject) {
  const safeCharacters = [...subject.replace(/[^\p{L}\p{M}\p{N}&()'’]+/gu, ' ')];
  const safeSubject = safeCharacters.slice(0, MAX_FILE_SUBJECT_LENGTH).join('').trim();
  const period = from === to ? from : `${from} to ${to}`;
  return `${[safeSubject, REPORT_TYPE_LABELS[type], period].filter(Boolean).join(' - ')}.${format}`;
}
