import { once } from 'node:events';
import express from 'express';
import { createFeedRouter } from '../../../dev/news/createFeedRouter.js';
import { renderFeed } from '../../../dev/news/renderFeed.js';
import { PUBLISHERS } from '../../../dev/news/stories.js';
import { collectNewsItems } from './collectNewsItems.js';

let server;
let servedStories;

function collectFeeds(names, limits) {
  const origin = `http://127.0.0.1:${server.address().port}`;
  const feeds = names.map(name => ({ source: name, url: `${origin}/${name}`, language: null }));
  return collectNewsItems(feeds, Date.now(), limits);
}

async function collectTitles(stories) {
  servedStories = stories;
  return (await collectFeeds(['custom'])).items.map(item => item.title);
}

beforeAll(async () => {
  server = express()
    .use(createFeedRouter())
    .get('/custom', (request, response) =>
      response.send(
        renderFeed(
          { source: 'Custom', format: 'rss', stories: servedStories },
          'https://news.example',
        ),
      ),
    )
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
});

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

test.each([
  ['reel-daily', { filmTitle: 'Aakhri Local', stage: 'production', language: 'Hindi' }],
  ['south-screen', { filmTitle: 'Kadal Paadhai', stage: 'post_production', language: 'Tamil' }],
])('reads and classifies the feed %s', async (name, expectedItem) => {
  const { items } = await collectFeeds([name]);
  expect(items).toHaveLength(PUBLISHERS[name].stories.length);
  expect(items[0]).toMatchObject(expectedItem);
});

test.each([
  ['failing', /503/],
  ['malformed', /format/i],
  ['slow', /timeout/, { timeoutMs: 5000 }],
  ['oversized', /maxByteCount/],
])('keeps the other items when a feed is %s', async (name, expectedMessage, limits) => {
  const { items, failures } = await collectFeeds([name, 'trade-slate'], limits);
  expect(items).toHaveLength(PUBLISHERS['trade-slate'].stories.length);
  expect(failures).toEqual([{ source: name, message: expect.stringMatching(expectedMessage) }]);
});

test('keeps one of two items with the same link', async () => {
  const { items } = await collectFeeds(['trade-slate', 'trade-slate']);
  expect(items).toHaveLength(PUBLISHERS['trade-slate'].stories.length);
});

test('keeps one of two items with the same headline', async () => {
  expect(
    await collectTitles([
      [1, '‘Ooru’ wraps'],
      [2, "'Ooru' Wraps"],
    ]),
  ).toEqual(['‘Ooru’ wraps']);
});

test('omits an item that is older than 30 days', async () => {
  expect(
    await collectTitles([
      [29 * 24, 'Recent'],
      [31 * 24, 'Expired'],
    ]),
  ).toEqual(['Recent']);
});

test('keeps only the latest three unclassified items of a feed', async () => {
  const stories = [4, 3, 2, 1].map(age => [age, `Gossip ${age}`]);
  expect(await collectTitles(stories)).toEqual(['Gossip 1', 'Gossip 2', 'Gossip 3']);
});

test('dates an item from the future at the time of the refresh', async () => {
  servedStories = [[-48, 'Early']];
  expect((await collectFeeds(['custom'])).items[0].publishedAt).toBeLessThanOrEqual(Date.now());
});
