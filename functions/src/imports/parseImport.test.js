import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import iconv from 'iconv-lite';
import writeExcelFile from 'write-excel-file/node';
import { parseImport } from './parseImport.js';

const FIXTURE_DIRECTORY = 'tests/fixtures/imports';
const expected = JSON.parse(
  fs.readFileSync(`${FIXTURE_DIRECTORY}/deliveries.expected.json`, 'utf8'),
);
const cleanText = fs.readFileSync(`${FIXTURE_DIRECTORY}/deliveries.csv`, 'utf8');

function parseFile(fileName, buffer) {
  return parseImport({
    kind: 'deliveries',
    source: { fileName, base64: buffer.toString('base64') },
  });
}

const parseText = (text, options) => parseImport({ kind: 'deliveries', source: { text }, options });
const listValues = ({ rows }) => rows.map(row => row.values ?? row.error);

async function parseDates(dates, options) {
  const result = await parseText(
    ['Title\tDue', ...dates.map(date => `Mix\t${date}`)].join('\n'),
    options,
  );
  return { ...result.layout, dates: listValues(result).map(values => values.dueDate ?? values) };
}

describe('files', () => {
  test.each(['deliveries.csv', 'deliveries-titled.csv', 'deliveries-unicode-text.txt'])(
    'the command prints the expected rows of %s',
    fileName => {
      const output = execFileSync('node', [
        'dev/parseImport.js',
        'deliveries',
        `${FIXTURE_DIRECTORY}/${fileName}`,
      ]);
      expect(JSON.parse(output)).toEqual(expected);
    },
  );

  test.each([
    ['mixed line ends', cleanText.replace('\n', '\r\n')],
    ['empty lines', cleanText.replaceAll('\n', '\n\n')],
    ['a title with a comma', `Tracker, season 1\n\n${cleanText}`],
    ['a repeated header', `${cleanText}${cleanText.split('\n')[0]}`],
    ['a note beside an unused row', `${cleanText},,,,,,checked`],
    ['full-width digits', cleanText.replace('10,', '１０,')],
  ])('reads text with %s', async (description, text) => {
    expect(listValues(await parseText(text))).toEqual(expected.rows);
  });

  test('decodes Windows-1252', async () => {
    const buffer = iconv.encode(cleanText.replace('தமிழ்', 'Tamil'), 'windows-1252');
    expect(listValues(await parseFile('a.csv', buffer))[3]).toEqual(expected.rows[3]);
  });

  test('reads the workbook sheet that has the columns, with Excel dates', async () => {
    const dataRows = expected.rows.map(row =>
      Object.values({ ...row, dueDate: { value: new Date(row.dueDate), format: 'dd/mm/yyyy' } }),
    );
    const buffer = await writeExcelFile([
      { sheet: 'Read me', data: [['Kept by Kabir']] },
      {
        sheet: 'Tracker',
        data: [['Season 1'], [], cleanText.split('\n')[0].split(','), ...dataRows],
      },
    ]).toBuffer();
    const { rows } = await parseFile('Tracker.XLSX', buffer);
    expect(rows).toMatchObject(
      expected.rows.map((values, index) => ({ rowNumber: index + 4, values })),
    );
  });

  test.each([
    [
      'a file that is not a workbook',
      () => parseFile('a.xls', Buffer.from('text')),
      'Save it as Excel',
    ],
    ['an empty file', () => parseFile('a.csv', Buffer.alloc(0)), 'no rows'],
    ['an unclosed quotation mark', () => parseText('Title,Due\n"Mix,2027-02-15'), 'Row 2 opens'],
    ['more than 5 MB', () => parseFile('a.csv', Buffer.alloc(5 * 1024 * 1024 + 1)), '5 MB'],
    ['more than 2,000 rows', () => parseDates(Array(2001).fill('2027-02-15')), 'at most 2000'],
  ])('refuses %s', async (description, parse, message) => {
    await expect(parse()).rejects.toThrow(message);
  });
});

describe('columns', () => {
  test('reports a required column that it cannot find', async () => {
    expect(await parseText('Ep,What,Due\n1,Mix,2027-02-15')).toMatchObject({
      layout: { missingLabels: ['Title'] },
      rows: [],
    });
  });

  test('reads cells without a header by the chosen columns', async () => {
    const result = await parseText('Mix\t2027-02-15', {
      headerRowNumber: 0,
      columns: { title: 0, dueDate: 1 },
    });
    expect(listValues(result)).toEqual([{ title: 'Mix', dueDate: '2027-02-15' }]);
  });

  test('gives a faulty row its number in the file and every cause', async () => {
    const { rows } = await parseText('Title,Due,Status\n\n,31/02/2027,maybe');
    expect(rows).toMatchObject([
      { rowNumber: 3, error: expect.stringMatching(/Title is empty.*31\/02\/2027.*maybe/) },
    ]);
  });
});

describe('dates', () => {
  test.each([
    '15/02/2027',
    '2/15/27',
    '15.02.2027 18:00',
    '15-Feb-27',
    'Feb 15, 2027',
    'Monday, 15th February 2027',
    '2027/02/15',
    '2027-02-15T23:30:00Z',
    '20270215',
    '46433',
  ])('reads %s', async date => {
    expect((await parseDates([date])).dates).toEqual(['2027-02-15']);
  });

  test.each(['15 Feb', 'Feb-27', 'tomorrow', 'by 01/03/2027', '30/02/2027', '15/02/1927'])(
    'refuses %s',
    async date => {
      expect((await parseDates([date])).dates).toEqual([expect.stringContaining('isn’t a date')]);
    },
  );

  test('takes the order of day and month from another row', async () => {
    expect((await parseDates(['01/03/2027', '02/15/2027'])).dates).toEqual([
      '2027-01-03',
      '2027-02-15',
    ]);
  });

  test.each([[['01/03/2027']], [['01/03/2027', '15/02/2027', '02/15/2027']]])(
    'asks for the order of %j',
    async dates => {
      expect(await parseDates(dates)).toMatchObject({ ambiguousDate: '01/03/2027', dates: [] });
    },
  );

  test.each([
    ['day_first', '2027-03-01'],
    ['month_first', '2027-01-03'],
  ])('follows the answer %s', async (dateOrder, date) => {
    expect((await parseDates(['01/03/2027'], { dateOrder })).dates).toEqual([date]);
  });
});

describe('sizes', () => {
  async function parseSize(header, size) {
    const text = `Label\t${header}\tLocation\nHDD-014\t${size}\tShelf 2`;
    const [values] = listValues(await parseImport({ kind: 'drives', source: { text } }));
    return values.sizeGb ?? values;
  }

  test.each([
    ['Size', '4,000', 4000],
    ['Size', '1,00,000 GB', 100000],
    ['Size', '1,5 TB', 1500],
    ['Capacity (TB)', '12', 12000],
    ['size_tb', '500gb', 500],
  ])('reads %s %s', async (header, size, sizeGb) => {
    expect(await parseSize(header, size)).toBe(sizeGb);
  });

  test.each(['4.000', 'large', '-5', '0'])('refuses %s', async size => {
    expect(await parseSize('Size', size)).toMatch(/^Size: /);
  });
});
