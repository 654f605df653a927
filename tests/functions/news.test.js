import { DEV_NEWS_FEEDS } from '../../dev/news/devNewsFeeds.js';
import { createStudio } from '../../dev/studio/createStudio.js';
import { DAY_MS } from '../../functions/domain/dates.js';
import { createId } from '../../functions/domain/ids.js';
import { DIGEST_ID, getBrief } from '../../functions/domain/news/items.js';
import {
  getDocumentReference,
  queryDocuments,
  readDocument,
} from '../../functions/src/documents.js';
import { firestore } from '../../functions/src/firebase.js';
import { hashKey } from '../../functions/src/hashKey.js';
import { createNewsTriggers } from '../../functions/src/news/triggers.js';
import { signInClient } from '../support/client.js';
import { buildNewsItem } from '../support/news.js';
import { describeMutationAccess } from './describeMutationAccess.js';

const FAILING_FEED = { source: 'Failing', url: new URL('failing', DEV_NEWS_FEEDS[0].url).href };

const getReference = id => getDocumentReference({}, 'newsItems', id);
const readDigest = () => readDocument({}, 'newsItems', DIGEST_ID);
const listFeedItems = () => queryDocuments({}, 'newsItems', [['source', '==', 'South Screen']]);
const runDailyRefresh = newsFeeds => createNewsTriggers({ newsFeeds }).refreshDailyNews.run({});

const addedIds = [];

async function addNewsItem(overrides) {
  const item = buildNewsItem({ id: createId(), projectId: 'none', ...overrides });
  addedIds.push(item.id);
  await getReference(item.id).set(item);
  return item.id;
}

async function addEntry(studio) {
  const entry = await studio.writeDocument('shortlists', { brief: getBrief(buildNewsItem()) });
  return entry.id;
}

// Every studio of the emulator shares `newsItems`.
afterAll(() => Promise.all(addedIds.map(id => getReference(id).delete())));

Object.entries({
  createShortlistEntry: async () => ({ newsId: await addNewsItem(), note: '' }),
  updateShortlistEntry: async ({ studio }) => ({
    newsId: await addEntry(studio),
    fields: { status: 'contacted' },
  }),
  deleteShortlistEntry: async ({ studio }) => ({ newsId: await addEntry(studio) }),
}).forEach(([name, buildPayload]) =>
  describeMutationAccess(name, { buildPayload, minimumRole: 'admin', needsProject: false }),
);

describe('refreshNews', () => {
  let studio;
  let client;
  const getLimitReference = () => firestore.collection('rateLimits').doc(hashKey('refreshNews'));

  beforeAll(async () => {
    studio = await createStudio();
    client = await signInClient(studio.admin);
  });

  beforeEach(() => getReference(DIGEST_ID).delete());

  afterEach(() => getLimitReference().delete());

  test('refuses a coordinator', async () => {
    const coordinator = await signInClient(await studio.addMember({ role: 'coordinator' }));
    await expect(coordinator.runCommand('refreshNews')).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('fetches the first news for an admin', async () => {
    expect(await client.runCommand('refreshNews')).toEqual({ isRefreshed: true });
    expect((await readDigest()).headlines).toHaveLength(3);
  });

  test.each([
    [0, false],
    [2, true],
  ])('with news that is %i days old, refreshes: %s', async (dayCount, isRefreshed) => {
    await getReference(DIGEST_ID).set({ refreshedAt: Date.now() - dayCount * DAY_MS });
    expect(await client.runCommand('refreshNews')).toEqual({ isRefreshed });
  });

  test('refuses a fifth refresh in one window', async () => {
    await getLimitReference().set({ count: 4, purgeAt: new Date(Date.now() + DAY_MS) });
    await expect(client.runCommand('refreshNews')).rejects.toMatchObject({ code: 'rate_limited' });
  });
});

describe('refreshDailyNews', () => {
  test('leaves stored items unchanged', async () => {
    await runDailyRefresh(DEV_NEWS_FEEDS);
    const items = await listFeedItems();
    await runDailyRefresh([FAILING_FEED, ...DEV_NEWS_FEEDS]);
    expect(items).toHaveLength(6);
    expect(await listFeedItems()).toEqual(items);
  });

  test.each([
    [29, true],
    [31, false],
  ])('keeps an item that is %i days old: %s', async (dayCount, isKept) => {
    const id = await addNewsItem({ publishedAt: Date.now() - dayCount * DAY_MS });
    await runDailyRefresh(DEV_NEWS_FEEDS);
    expect((await getReference(id).get()).exists).toBe(isKept);
  });

  test('fails and keeps the last-updated time when every feed fails', async () => {
    await runDailyRefresh(DEV_NEWS_FEEDS);
    const digest = await readDigest();
    await expect(runDailyRefresh([FAILING_FEED])).rejects.toThrow('none of 1 newsFeeds');
    expect(await readDigest()).toEqual(digest);
  });
});
