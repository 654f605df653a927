import { createSearchIndex } from './createSearchIndex';

let searchIndex;

function buildGroup(collection, documents, projectName = 'Monsoon Tapes') {
  return { key: collection, collection, documents, projectName };
}

function buildTaskGroup(...titles) {
  return buildGroup(
    'tasks',
    titles.map(title => ({ id: title, title })),
  );
}

function updateIndex(...groups) {
  searchIndex.startUpdate(groups);
  jest.runAllTimers();
}

function searchIds(query) {
  return searchIndex
    .searchDocuments(query, 10)
    .flatMap(({ entries }) => entries.map(({ id }) => id));
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['Date'] });
  searchIndex = createSearchIndex();
});

afterEach(() => jest.useRealTimers());

test.each([
  ['another case', 'GRADE', 'Grade reel 4'],
  ['a later word’s prefix', 'sub', 'Check the subtitles'],
  ['words in another order', 'reel gra', 'Grade reel 4'],
  ['no accent', 'cafe', 'Café scene'],
  ['an added accent', 'scène', 'Cafe scene'],
  ['a wrong letter', 'monsoin', 'Monsoon recap'],
  ['a missing letter', 'monson', 'Monsoon recap'],
  ['swapped letters', 'mosnoon', 'Monsoon recap'],
  ['no apostrophe', 'directors', 'Director’s cut'],
  ['a Tamil prefix', 'டப்', 'தமிழ் டப்பிங்'],
  ['a Devanagari prefix', 'क्षि', 'क्षितिज'],
])('matches a query with %s', (_, query, title) => {
  updateIndex(buildTaskGroup(title, 'Unrelated'));
  expect(searchIds(query)).toEqual([title]);
});

test.each([
  ['another vowel sign', 'कि', 'काम'],
  ['two typos', 'minsoin', 'Monsoon'],
  ['another number', '2026', 'Archive 2027'],
  ['only punctuation', '(*', 'Grade'],
])('does not match a query with %s', (_, query, title) => {
  updateIndex(buildTaskGroup(title));
  expect(searchIds(query)).toEqual([]);
});

describe('an episode', () => {
  const episodes = [{ id: 'ferry', title: 'The Ferry', type: 'episode', number: 3 }];

  beforeEach(() => updateIndex(buildGroup('nodes', episodes)));

  test('matches its number with its project’s name', () => {
    expect(searchIds('monsoon 3')).toEqual(['ferry']);
  });

  test('does not match its project’s name alone', () => {
    expect(searchIds('monsoon')).toEqual([]);
  });

  test('follows a rename of its project', () => {
    updateIndex(buildGroup('nodes', episodes, 'Winter Tapes'));
    expect(searchIds('winter ferry')).toEqual(['ferry']);
  });
});

describe('an update', () => {
  beforeEach(() => updateIndex(buildTaskGroup('Grade reel', 'Mix reel')));

  test('replaces an edited title', () => {
    updateIndex(buildGroup('tasks', [{ id: 'Grade reel', title: 'Conform' }]));
    expect([searchIds('grade'), searchIds('conform')]).toEqual([[], ['Grade reel']]);
  });

  test('removes a deleted document', () => {
    updateIndex(buildTaskGroup('Mix reel'));
    expect(searchIds('reel')).toEqual(['Mix reel']);
  });

  test('removes a group that is no longer listed', () => {
    updateIndex();
    expect(searchIds('reel')).toEqual([]);
  });

  test('leaves nothing of an update that it interrupts', () => {
    const titles = Array.from({ length: 20000 }, (_, index) => `Shot ${index}`);
    searchIndex.startUpdate([buildTaskGroup(...titles)]);
    jest.advanceTimersToNextTimer();
    updateIndex(buildTaskGroup('Mix reel'));
    expect(searchIds('shot')).toEqual([]);
  });
});
