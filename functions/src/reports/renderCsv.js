import { stringify } from 'csv-stringify/sync';

/** Excel needs the BOM to read UTF-8, and treats a cell that starts with an apostrophe as text. */
export function renderCsv({ csv }) {
  const text = stringify([csv.columns, ...csv.rows], {
    bom: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
  });
  return Buffer.from(text);
}
