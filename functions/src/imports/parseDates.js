import { strict as dateParser } from 'chrono-node';
import { addDays } from '../../domain/dates.js';
import { quoteCell } from '../../domain/imports/cellValues.js';
import { Refusal } from '../../domain/Refusal.js';
import { dateSchema } from '../../domain/schemas.js';

const NUMERIC_DATE_PATTERN =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*,? )?(\d{1,2})[ ./-]+(\d{1,2})[ ./-]+(\d{4}|\d{2})\.?(?:,? .*)?$/i;
const COMPACT_DATE_PATTERN = /^(20\d{2})(\d{2})(\d{2})$/;
const EXCEL_SERIAL_PATTERN = /^\d{5}([.,]\d+)?$/;
const EXCEL_EPOCH = '1899-12-30';
const MAX_DATE_LENGTH = 60;

function isMonth(number) {
  return number >= 1 && number <= 12;
}

function matchNumericDate(text) {
  return text.match(NUMERIC_DATE_PATTERN)?.slice(1).map(Number) ?? null;
}

/**
 * Returns the `dateOrder` that a column's `texts` prove, such as `day_first` for 15/02/2027.
 * If they prove none or both, `ambiguousText` is the first one that reads either way.
 */
export function detectDateOrder(texts) {
  const dates = texts
    .map(text => ({ text, parts: matchNumericDate(text) }))
    .filter(date => date.parts);
  const isDayFirst = dates.some(({ parts }) => parts[0] > 12);
  const isMonthFirst = dates.some(({ parts }) => parts[1] > 12);
  if (isDayFirst !== isMonthFirst) {
    return { dateOrder: isDayFirst ? 'day_first' : 'month_first', ambiguousText: null };
  }
  const ambiguousDate = dates.find(
    ({ parts: [first, second] }) => isMonth(first) && isMonth(second) && first !== second,
  );
  return { dateOrder: 'day_first', ambiguousText: ambiguousDate?.text ?? null };
}

function formatParts([year, month, day]) {
  return [year, month, day].map(part => String(part).padStart(2, '0')).join('-');
}

function readDate(text, dateOrder) {
  const numericParts = matchNumericDate(text);
  if (numericParts) {
    const [first, second, year] = numericParts;
    const monthAndDay = dateOrder === 'day_first' ? [second, first] : [first, second];
    return formatParts([year < 100 ? 2000 + year : year, ...monthAndDay]);
  }
  if (EXCEL_SERIAL_PATTERN.test(text)) {
    return addDays(EXCEL_EPOCH, parseInt(text, 10));
  }
  const [result] = dateParser.parse(text.replace(COMPACT_DATE_PATTERN, '$1-$2-$3'));
  const units = ['year', 'month', 'day'];
  // A date inside other words is refused, because the library would read 01/03/2027 as 3 January.
  const isComplete =
    result?.index === 0 && !result.end && units.every(unit => result.start.isCertain(unit));
  return isComplete ? formatParts(units.map(unit => result.start.get(unit))) : null;
}

/** Returns `YYYY-MM-DD`. `dateOrder` decides only where day and month are both numbers. */
export function parseDate(text, dateOrder) {
  const date = text.length <= MAX_DATE_LENGTH ? readDate(text, dateOrder) : null;
  if (!dateSchema.safeParse(date).success) {
    const example = dateOrder === 'day_first' ? '15/02/2027' : '02/15/2027';
    throw new Refusal('invalid', `${quoteCell(text)} isn’t a date like ${example} or 15 Feb 2027`);
  }
  return date;
}
