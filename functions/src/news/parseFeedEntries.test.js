import { cleanLink, getItemId } from './links.js';
import { parseFeedDate, parseFeedEntries } from './parseFeedEntries.js';

function parseItem({
  title = 'Headline',
  link = 'https://news.example/1',
  description = '',
  guid = 'post-1',
}) {
  const fields = Object.entries({ title, link, description, guid })
    .map(([name, value]) => `<${name}><![CDATA[${value}]]></${name}>`)
    .join('');
  return parseFeedEntries(
    `<rss version="2.0"><channel><title>Feed</title><item>${fields}</item></channel></rss>`,
  )[0];
}

test.each([
  'Thu, 02 Feb 2017 14:32:55 +0530',
  'Thu, 02 Feb 2017 09:02:55 GMT',
  'Thu, 02 Feb 2017 14:32:55 IST',
  '2017-02-02T14:32:55+05:30',
  '2017-02-02T09:02:55.000Z',
  '2017-02-02T14:32:55',
  '2017-02-02 14:32:55 IST',
  'Thursday, February 02, 2017 2:32:55 PM IST',
])('parses the date %s', text => {
  expect(parseFeedDate(text)).toBe(Date.UTC(2017, 1, 2, 9, 2, 55));
});

test.each([undefined, '', 'yesterday'])('returns null for the date %j', text => {
  expect(parseFeedDate(text)).toBeNull();
});

test('decodes entities inside CDATA', () => {
  expect(parseItem({ title: '&#8216;Gilli &amp; Golu&#8217;' }).title).toBe('‘Gilli & Golu’');
});

test.each([
  ['<img src="https://news.example/a.jpg" alt="Still">', ''],
  [
    '<h2>Wrap</h2><script>run()</script><p>See <a href="https://a.example">this</a></p>',
    'Wrap See this',
  ],
  ['<p>Done.</p><p>The post Wrap appeared first on Reel Daily.</p>', 'Done.'],
])('reduces %s to plain text', (description, expectedText) => {
  expect(parseItem({ description }).description).toBe(expectedText);
});

test('truncates a whole article at a word boundary', () => {
  expect(parseItem({ description: 'scene '.repeat(9000) }).description).toMatch(
    /^(scene ){58}scene…$/,
  );
});

test.each(['ftp://news.example/1', 'data:text/html,hello', '/relative', ''])(
  'omits an item with the link %j',
  link => {
    expect(parseItem({ link })).toBeUndefined();
  },
);

test('uses a guid that is a URL when the link is missing', () => {
  expect(parseItem({ link: '', guid: 'https://news.example/2' }).url).toBe(
    'https://news.example/2',
  );
});

test.each([
  'https://news.example/story?id=7&amp;utm_source=rss',
  'http://www.news.example/story/?id=7#publisher=newsstand',
])('gives %s the id of the plain link', link => {
  expect(getItemId(cleanLink(link))).toBe(getItemId('https://news.example/story?id=7'));
});

test('gives links with different parameters different ids', () => {
  expect(getItemId('https://news.example/?id=7')).not.toBe(getItemId('https://news.example/?id=8'));
});
