import { canReadMedia, canWriteMedia, getMediaKeyPrefix } from './keys.js';

const member = { orgId: 'org', uid: 'asha', role: 'member', projectIds: ['monsoon-tapes'] };

test.each([
  ['org/projects/monsoon-tapes/asha/a1', true, true],
  ['org/projects/monsoon-tapes/ravi/a1', true, false],
  ['org/projects/kaveri-road/asha/a1', false, false],
  ['other/projects/monsoon-tapes/asha/a1', false, false],
  ['org/avatars/asha/a1', true, true],
  ['org/avatars/ravi/a1', true, false],
  ['org/support/asha/a1', true, true],
  ['org/support/ravi/a1', false, false],
  ['org/reports/asha/a1', false, false],
  ['org/avatars/asha/a1/../../../reports/ravi/a1', false, false],
  ['org/avatars/asha/a1?acl', false, false],
  ['', false, false],
])('key "%s": readable %s, writable %s', (key, isReadable, isWritable) => {
  expect([canReadMedia(member, key), canWriteMedia(member, key)]).toEqual([isReadable, isWritable]);
});

test('builds the prefix of a project and of an area without projects', () => {
  expect(getMediaKeyPrefix(member, 'projects', 'p1')).toBe('org/projects/p1/asha');
  expect(getMediaKeyPrefix(member, 'support')).toBe('org/support/asha');
});
