import { sortBy } from '../../domain/arrays.js';
import { findHeader, matchColumns } from '../../domain/imports/columns.js';
import { IMPORT_FIELDS } from '../../domain/imports/fields.js';
import { MAX_ROW_COUNT } from '../../domain/imports/schemas.js';
import { Refusal } from '../../domain/Refusal.js';
import { detectDateOrder } from './parseDates.js';
import { parseRow } from './parseRow.js';
import { readSheets } from './readSheets.js';

const HEADER_CHOICE_COUNT = 10;
const MAX_SAMPLE_LENGTH = 60;

function chooseSheet(sheets, fields, sheetName) {
  if (sheets.length === 0) {
    throw new Refusal('empty', 'There are no rows in this file.');
  }
  return (
    sheets.find(sheet => sheet.name === sheetName) ??
    sortBy(sheets, sheet => findHeader(sheet.rows, fields).score, 'desc')[0]
  );
}

/** A printed tracker repeats its header on each page. */
function listDataRows(rows, headerRowNumber, headers) {
  const headerText = headers.join('\t');
  const dataRows = rows.filter(
    row => row.rowNumber > headerRowNumber && row.cells.join('\t') !== headerText,
  );
  if (dataRows.length > MAX_ROW_COUNT) {
    throw new Refusal(
      'too_large',
      `This has ${dataRows.length} rows. Import at most ${MAX_ROW_COUNT} at once.`,
    );
  }
  return dataRows;
}

function describeColumns(headers, dataRows) {
  const columnCount = Math.max(headers.length, ...dataRows.map(row => row.cells.length));
  return Array.from({ length: columnCount }, (_, index) => ({
    index,
    header: (headers[index] ?? '').slice(0, MAX_SAMPLE_LENGTH),
    sample: (dataRows.find(row => row.cells[index])?.cells[index] ?? '').slice(
      0,
      MAX_SAMPLE_LENGTH,
    ),
  })).filter(column => column.header || column.sample);
}

function describeRow({ rowNumber, cells }) {
  return { rowNumber, sample: cells.filter(Boolean).join(', ').slice(0, MAX_SAMPLE_LENGTH) };
}

/**
 * Reads `source` into `rows`, and describes in `layout` how it was read. There are no rows while
 * a required column is missing, or while `layout.ambiguousDate` needs `options.dateOrder`.
 */
export async function parseImport({ kind, source, options = {} }) {
  const fields = IMPORT_FIELDS[kind];
  const sheets = await readSheets(source);
  const { name: sheetName, rows } = chooseSheet(sheets, fields, options.sheetName);
  const headerRowNumber = options.headerRowNumber ?? findHeader(rows, fields).row.rowNumber;
  const headers = rows.find(row => row.rowNumber === headerRowNumber)?.cells ?? [];
  const dataRows = listDataRows(rows, headerRowNumber, headers);
  const columns = { ...matchColumns(headers, fields), ...options.columns };
  const mappedFields = fields
    .filter(({ name }) => columns[name] !== null)
    .map(field => ({
      ...field,
      index: columns[field.name],
      header: headers[columns[field.name]] ?? '',
    }));
  const missingLabels = fields
    .filter(field => field.isRequired && columns[field.name] === null)
    .map(field => field.label);
  const detection = detectDateOrder(
    [columns.dueDate, columns.sentDate].flatMap(index =>
      dataRows.map(row => row.cells[index]?.normalize('NFKC') ?? ''),
    ),
  );
  const dateOrder = (detection.ambiguousText && options.dateOrder) || detection.dateOrder;
  const isReadable = missingLabels.length === 0 && (!detection.ambiguousText || options.dateOrder);
  // Trackers number their unused rows in advance, or note something beside them.
  const filledRows = dataRows.filter(row => mappedFields.some(({ index }) => row.cells[index]));
  return {
    layout: {
      sheetName,
      sheetNames: sheets.map(sheet => sheet.name),
      headerRowNumber,
      firstRows: rows
        .filter((row, index) => index < HEADER_CHOICE_COUNT || row.rowNumber === headerRowNumber)
        .map(describeRow),
      fileColumns: describeColumns(headers, dataRows),
      columns,
      missingLabels,
      ambiguousDate: detection.ambiguousText,
    },
    rows: isReadable ? filledRows.map(row => parseRow(row, mappedFields, { kind, dateOrder })) : [],
  };
}
