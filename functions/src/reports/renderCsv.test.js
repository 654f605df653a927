import Papa from 'papaparse';
import {
  buildEpisodeDocuments,
  buildReportDelivery,
  buildSampleReport,
} from '../../../tests/support/reportBuilders.js';
import { renderCsv } from './renderCsv.js';

function renderDelivery(fields, options) {
  const documents = { ...buildEpisodeDocuments([{}]), deliveries: [buildReportDelivery(fields)] };
  return renderCsv(buildSampleReport({ type: 'deliveries', documents, ...options }));
}

function parseFirstRecord(file) {
  return Papa.parse(file.toString(), { header: true }).data[0];
}

afterEach(() => vi.unstubAllEnvs());

test('starts with a UTF-8 BOM', () => {
  expect([...renderDelivery({}).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
});

test('writes deliveries in the columns that the import reads', () => {
  const file = renderDelivery({
    nodeId: 'episode-1',
    format: 'IMF',
    recipient: 'Harbour',
    status: 'sent',
    version: 2,
    sentAt: Date.parse('2027-01-07T00:10+05:30'),
  });
  expect(file.toString().slice(1).split('\r\n')).toEqual([
    'Project,Episode,Title,Format,Recipient,Due date,Status,Version,Sent',
    'Monsoon Tapes,Episode 1,IMF master,IMF,Harbour,2027-01-08,Sent,2,2027-01-07',
    '',
  ]);
});

test.each(['தமிழ் டப்பிங்', 'Mix, "final"\nsecond line'])('round-trips the text %j', title => {
  expect(parseFirstRecord(renderDelivery({ title })).Title).toBe(title);
});

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)'])('keeps %s as text', title => {
  expect(parseFirstRecord(renderDelivery({ title })).Title).toBe(`'${title}`);
});

test('keeps a negative number as a number', () => {
  const file = renderCsv({ csv: { columns: ['Change'], rows: [[-5]] } });
  expect(file.toString()).toContain('\r\n-5\r\n');
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('keeps 1 March in %s', timeZone => {
  vi.stubEnv('TZ', timeZone);
  const record = parseFirstRecord(renderDelivery({ dueDate: '2027-03-01' }, { timeZone }));
  expect(record['Due date']).toBe('2027-03-01');
});
