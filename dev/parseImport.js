// Prints what the import reads from a file, and exits with 1 if any of it is faulty.
import fs from 'node:fs';
import { parseArgs } from 'node:util';
import { IMPORT_KINDS } from '../functions/domain/imports/schemas.js';
import { parseImport } from '../functions/src/imports/parseImport.js';

const USAGE = `Usage: node dev/parseImport.js ${IMPORT_KINDS.join('|')} FILE [--date-order day_first|month_first]`;

function listLayoutErrors({ headerRowNumber: row, missingLabels, ambiguousDate }, dateOrder) {
  const errors = missingLabels.map(label => ({ row, message: `No column for ${label}` }));
  const message = `Date ${ambiguousDate} has an ambiguous day and month; pass --date-order`;
  return ambiguousDate && !dateOrder ? [...errors, { row: null, message }] : errors;
}

async function printImport() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { 'date-order': { type: 'string' } },
  });
  const [kind, fileName] = positionals;
  const dateOrder = values['date-order'];
  if (
    !IMPORT_KINDS.includes(kind) ||
    !fileName ||
    ![undefined, 'day_first', 'month_first'].includes(dateOrder)
  ) {
    throw new RangeError(USAGE);
  }
  const source = { fileName, base64: fs.readFileSync(fileName, 'base64') };
  const { layout, rows } = await parseImport({ kind, source, options: { dateOrder } });
  const errors = [
    ...listLayoutErrors(layout, dateOrder),
    ...rows.filter(row => row.error).map(row => ({ row: row.rowNumber, message: row.error })),
  ];
  const validRows = rows.filter(row => !row.error).map(row => row.values);
  console.log(JSON.stringify({ rows: validRows, errors }, null, 2));
  process.exitCode = errors.length > 0 ? 1 : 0;
}

await printImport().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
