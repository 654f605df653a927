import iconv from 'iconv-lite';
import { readSheets } from './readSheets.js';

test.each([
  ['Café cut', 'utf8'],
  ['₹ cue sheet', 'utf8'],
  ['Café cut', 'windows-1252'],
  ['Director’s cut – v2', 'windows-1252'],
])('reads %s from a %s file without a byte order mark', async (title, encoding) => {
  const base64 = iconv.encode(`Title,Due date\n${title},2027-02-15`, encoding).toString('base64');
  expect(JSON.stringify(await readSheets({ fileName: 'tracker.csv', base64 }))).toContain(title);
});
