import {
  filterMentionCandidates,
  findMentionQuery,
  findMentions,
  insertMention,
} from './mentions.js';

const MEMBERS = [
  { uid: 'arun', displayName: 'Arun' },
  { uid: 'arunRao', displayName: 'Arun Rao' },
  { uid: 'meera', displayName: 'மீரா ஐயர்' },
  { uid: 'ram', displayName: 'राम' },
];

test.each([
  ['@Arun Rao, is it locked?', ['arunRao']],
  ['ask @arun today', ['arun']],
  ['(@மீரா ஐயர்) and @राम', ['meera', 'ram']],
  ['@Arundhati and @रामू', []],
  ['write to post@Arun', []],
])('finds the members that "%s" mentions', (text, expectedUids) => {
  expect(findMentions(text, MEMBERS).flatMap(({ uids }) => uids)).toEqual(expectedUids);
});

test.each([
  ['', ['arun', 'arunRao', 'meera', 'ram']],
  ['ra', ['arunRao']],
  ['Arun R', ['arunRao']],
  ['மீரா ஐ', ['meera']],
  ['Arun Rao ', []],
])('lists the candidates for the query "%s"', (query, expectedUids) => {
  expect(filterMentionCandidates(MEMBERS, query).map(({ uid }) => uid)).toEqual(expectedUids);
});

test.each(['no mention', 'post@studio', 'meet @ 4'])('finds no mention query in "%s"', text => {
  expect(findMentionQuery(text, text.length)).toBeNull();
});

test('inserts a mention at the caret and keeps the text after it', () => {
  const text = 'ask @ar about it';

  expect(insertMention(text, findMentionQuery(text, 7), MEMBERS[1])).toBe('ask @Arun Rao about it');
});
