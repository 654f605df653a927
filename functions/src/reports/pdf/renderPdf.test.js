import { execFileSync } from 'node:child_process';
import {
  buildEpisodeDocuments,
  buildReportDelivery,
  buildSampleReport,
  REPORT_PROJECT,
} from '../../../../tests/support/reportBuilders.js';
import { renderPdf } from './renderPdf.js';
import { splitIntoRuns } from './splitIntoRuns.js';

const SAMPLE_WORDS = ['क्षितिज', 'ஸ்ரீ', 'తెలుగు', 'নির্মাতা', 'സ്ക്രീൻ', 'ಶ್ರೀ', 'દ્વાર', 'ਪ੍ਰੇਮ', '₹'];

async function readPages(options) {
  const input = await renderPdf(buildSampleReport(options));
  return execFileSync('pdftotext', ['-layout', '-', '-'], { input })
    .toString()
    .split('\f')
    .slice(0, -1);
}

/** The pixels of the area that holds the first line of the covering note. */
async function rasterizeNote(note) {
  const input = await renderPdf(buildSampleReport({ note }));
  const area = ['-x', '110', '-y', '330', '-W', '200', '-H', '50'];
  return execFileSync('pdftoppm', ['-r', '144', '-gray', ...area, '-'], { input });
}

function listGlyphIds(text) {
  return splitIntoRuns(text, 'regular').flatMap(run =>
    run.font.layout(run.text).glyphs.map(glyph => glyph.id),
  );
}

function buildDeliveryOptions(...fieldLists) {
  return { type: 'deliveries', documents: { deliveries: fieldLists.map(buildReportDelivery) } };
}

afterEach(() => vi.unstubAllEnvs());

describe('Indian scripts', () => {
  test.each(SAMPLE_WORDS)('%s has a glyph for every letter', word => {
    expect(splitIntoRuns(word, 'regular').map(run => run.text)).toEqual([word]);
    expect(listGlyphIds(word)).not.toContain(0);
  });

  test('can be copied from the file', async () => {
    const [page] = await readPages({ note: SAMPLE_WORDS.join('\n') });
    expect(SAMPLE_WORDS.filter(word => !page.includes(word))).toEqual([]);
  });

  // A zero-width non-joiner after the virama forces the form without a conjunct.
  test.each([
    ['क्षितिज', '्'],
    ['ஸ்ரீ', '்'],
    ['নির্মাতা', '্'],
    ['లక్ష్మి', '్'],
    ['ക്ഷേത്രം', '്'],
    ['ಶ್ರೀ', '್'],
    ['દ્વાર', '્'],
    ['ਪ੍ਰੇਮ', '੍'],
  ])('the rendered page joins the consonants of %s', async (word, virama) => {
    const unjoinedWord = word.replaceAll(virama, `${virama}\u200c`);
    const pixels = await rasterizeNote(word);
    expect(pixels.equals(await rasterizeNote(unjoinedWord))).toBe(false);
    expect(listGlyphIds(word)).not.toContain(listGlyphIds(virama).at(-1));
  });

  test('a vowel sign that is written first is drawn before its consonant', () => {
    expect(listGlyphIds('নি').at(-1)).toBe(listGlyphIds('ন')[0]);
  });
});

test('an empty range has a "No data" line', async () => {
  expect(await readPages({ type: 'hours' })).toEqual([expect.stringContaining('No data')]);
});

test('a long table repeats its header and numbers every page', async () => {
  const pages = await readPages(buildDeliveryOptions(...Array(100).fill({})));
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach((page, index) => {
    expect(page).toMatch(/Delivery +Format +Recipient/);
    expect(page).toContain(`Page ${index + 1} of ${pages.length}`);
  });
});

test('the grid of a 52-episode series has every episode', async () => {
  const documents = buildEpisodeDocuments(Array(52).fill({ Edit: 100, Sound: 50 }));
  const pages = await readPages({ type: 'project_status', documents });
  expect(pages.join('').match(/Episode \d+ +50 +75%/g)).toHaveLength(52);
});

test('a cell that is taller than a page loses no line', async () => {
  const qcNotes = Array.from({ length: 100 }, (_, index) => ({
    timecode: '',
    text: `Fault ${index}`,
  }));
  const options = buildDeliveryOptions({ status: 'rejected', qcNotes });
  const pages = await readPages({ ...options, hasQcReasons: true });
  expect(pages.join('').match(/Fault \d+/g)).toHaveLength(100);
});

test('a long word wraps and loses no letter', async () => {
  const [page] = await readPages(buildDeliveryOptions({ title: 'Z'.repeat(120) }));
  const lines = page.match(/Z+/g);
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.join('')).toHaveLength(120);
});

test('a name made only of emoji does not break the file', async () => {
  const [page] = await readPages({ projects: [{ ...REPORT_PROJECT, name: '🎬👩‍💻' }] });
  expect(page).toContain('Lantern Post');
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])('keeps 1 March in %s', async timeZone => {
  vi.stubEnv('TZ', timeZone);
  const [page] = await readPages({ ...buildDeliveryOptions({ dueDate: '2027-03-01' }), timeZone });
  expect(page).toContain('1 Mar 2027');
});
