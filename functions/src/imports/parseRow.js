import { dataAssetFieldsSchema } from '../../domain/dataCentre/schemas.js';
import { deliveryFieldsSchema } from '../../domain/deliveries/schemas.js';
import {
  DELIVERY_STATUS_WORDS,
  DRIVE_STATUS_WORDS,
  parseEpisode,
  parseSizeGb,
  parseStatus,
  parseVersion,
} from '../../domain/imports/cellValues.js';
import { Refusal } from '../../domain/Refusal.js';
import { parseOrRefuse } from '../../domain/schemas.js';
import { parseDate } from './parseDates.js';

const MAX_TITLE_LENGTH = 120;
const SCHEMAS = { deliveries: deliveryFieldsSchema, drives: dataAssetFieldsSchema };
const STATUS_WORDS = { deliveries: DELIVERY_STATUS_WORDS, drives: DRIVE_STATUS_WORDS };

function parseCell(text, { name, header }, { kind, dateOrder }) {
  // Keyboards for other scripts type full-width digits and letters.
  const plainText = text.normalize('NFKC');
  switch (name) {
    case 'project':
      return text;
    case 'episode':
      return text ? parseEpisode(plainText) : null;
    case 'version':
      return text ? parseVersion(plainText) : null;
    case 'status':
      return text ? parseStatus(plainText, STATUS_WORDS[kind]) : null;
    case 'dueDate':
      return parseDate(plainText, dateOrder);
    case 'sentDate':
      // A Sent column may hold marks such as "Yes" or "-", which give no date.
      return /\d/.test(plainText) ? parseDate(plainText, dateOrder) : null;
    case 'sizeGb':
      return parseOrRefuse(SCHEMAS[kind].shape[name], parseSizeGb(plainText, header));
    default:
      return parseOrRefuse(SCHEMAS[kind].shape[name], text);
  }
}

/**
 * `fields` are the mapped fields with their column's `index` and `header`. Returns the row's
 * `rowNumber`, `title` and `texts`, with its `values` or with an `error` that names each bad cell.
 */
export function parseRow({ rowNumber, cells }, fields, options) {
  const texts = Object.fromEntries(fields.map(({ name, index }) => [name, cells[index] ?? '']));
  const values = {};
  const errors = [];
  fields.forEach(field => {
    if (field.isRequired && !texts[field.name]) {
      errors.push(`${field.label} is empty`);
      return;
    }
    try {
      values[field.name] = parseCell(texts[field.name], field, options);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        throw error;
      }
      errors.push(`${field.label}: ${error.message}`);
    }
  });
  const title = (texts.title ?? texts.label).slice(0, MAX_TITLE_LENGTH);
  return {
    rowNumber,
    title,
    texts,
    ...(errors.length > 0 ? { error: errors.join('. ') } : { values }),
  };
}
