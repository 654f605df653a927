import { chooseImportFile, pasteCells } from '../../e2e/imports.js';

const PATH = '/import/deliveries?projectId=monsoon-tapes';

export const scenes = [
  { name: 'source', path: '/import/drives', readyText: 'Bring in your spreadsheet' },
  {
    name: 'preview',
    path: PATH,
    prepare: page => chooseImportFile(page, 'tests/fixtures/imports/deliveries-titled.csv'),
    readyText: 'Import 2 rows',
  },
  {
    name: 'rows',
    path: PATH,
    prepare: page =>
      pasteCells(page, [
        ['Title', 'Due'],
        ['Trailer', 'soon'],
        ['Teaser', '15-Feb-27'],
      ]),
    readyText: 'Import 1 row',
  },
  {
    name: 'questions',
    path: PATH,
    prepare: page =>
      pasteCells(page, [
        ['Ep', 'What', 'Due'],
        ['1', 'Trailer', '01/03/2027'],
      ]),
    readyText: 'Which day is 01/03/2027?',
  },
];
