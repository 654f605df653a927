import path from 'node:path';
import iconv from 'iconv-lite';
import jschardet from 'jschardet';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { assertFileSize, MAX_COLUMN_COUNT } from '../../domain/imports/schemas.js';
import { Refusal } from '../../domain/Refusal.js';

const TEXT_EXTENSIONS = ['.csv', '.tsv', '.tab', '.txt', ''];

function createUnreadableRefusal() {
  return new Refusal(
    'unreadable',
    'Couldn’t read this file. Save it as Excel (.xlsx) or CSV, and choose it again.',
  );
}

function parseText(rawText) {
  const text = rawText.replace(/\r\n?/g, '\n');
  // Empty lines disturb the library's choice of delimiter, but they count in row numbers.
  const { delimiter } = Papa.parse(text, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const { data, errors } = Papa.parse(text, { delimiter });
  const quoteError = errors.find(error => error.code === 'MissingQuotes');
  if (quoteError) {
    throw new Refusal(
      'unreadable',
      `Row ${quoteError.row + 1} opens a quotation mark and doesn’t close it.`,
    );
  }
  return [{ sheet: '', data }];
}

function decodeText(buffer) {
  // jschardet's name for UTF-8 with a byte order mark is UTF-8-SIG.
  return iconv.decode(buffer, jschardet.detect(buffer).encoding.replace('-SIG', ''));
}

async function parseFile({ fileName, base64 }) {
  const buffer = Buffer.from(base64, 'base64');
  const extension = path.extname(fileName).toLowerCase();
  assertFileSize(buffer.length);
  try {
    return TEXT_EXTENSIONS.includes(extension)
      ? parseText(decodeText(buffer))
      : await readExcelFile(buffer);
  } catch (error) {
    throw error instanceof Refusal ? error : createUnreadableRefusal();
  }
}

/** Also removes the apostrophe with which an export guards a cell that looks like a formula. */
function formatCell(value) {
  const text = value instanceof Date ? (value.toJSON()?.slice(0, 10) ?? '') : String(value ?? '');
  return text
    .normalize('NFC')
    .replace(/[\u200B\uFEFF]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'(?=[=+\-@＝＋－＠])/, '');
}

/** The sheets that hold data, each `{ name, rows }`. A row is `{ rowNumber, cells }` and not empty. */
export async function readSheets(source) {
  const sheets = 'text' in source ? parseText(source.text) : await parseFile(source);
  return sheets
    .map(({ sheet, data }) => ({
      name: sheet,
      rows: data
        .map((cells, index) => ({
          rowNumber: index + 1,
          cells: cells.slice(0, MAX_COLUMN_COUNT).map(formatCell),
        }))
        .filter(row => row.cells.some(Boolean)),
    }))
    .filter(sheet => sheet.rows.length > 0);
}
