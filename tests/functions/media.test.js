import { createStudio } from '../../dev/studio/createStudio.js';
import { HOUR_MS } from '../../functions/domain/dates.js';
import { createId } from '../../functions/domain/ids.js';
import { getMediaKeyPrefix } from '../../functions/domain/media/keys.js';
import {
  buildUploadHeaders,
  MAX_HOURLY_UPLOAD_COUNT,
  MAX_PHOTO_BYTES,
} from '../../functions/domain/media/uploads.js';
import { consumeRateLimit } from '../../functions/src/consumeRateLimit.js';
import { createClient, signInClient } from '../support/client.js';

const FILE = { size: 5, contentType: 'image/jpeg' };
const FORBIDDEN = { code: 'forbidden' };

let sender;
let teammate;
let memberWithoutProject;
let outsider;

async function addCaller(studio, access) {
  const user = await studio.addMember(access);
  return { ...user, ...(await signInClient(user)) };
}

function createKey(user) {
  return `${getMediaKeyPrefix(user, 'projects', 'monsoon-tapes')}/${createId()}`;
}

async function uploadPhoto(user) {
  const key = createKey(user);
  const { url } = await user.runCommand('getMediaUploadUrl', { key, ...FILE });
  await fetch(url, { method: 'PUT', headers: buildUploadHeaders('image/jpeg'), body: 'photo' });
  return key;
}

async function downloadPhoto(user, key) {
  return fetch((await user.runCommand('getMediaDownloadUrl', { key })).url);
}

beforeAll(async () => {
  const studio = await createStudio();
  sender = await addCaller(studio, { projectIds: ['monsoon-tapes'] });
  teammate = await addCaller(studio, { projectIds: ['monsoon-tapes'] });
  memberWithoutProject = await addCaller(studio, {});
  outsider = await addCaller(await createStudio(), { role: 'admin' });
});

test('a member with the project gets a teammate’s photo', async () => {
  const response = await downloadPhoto(teammate, await uploadPhoto(sender));
  expect(await response.text()).toBe('photo');
});

test('a member without the project cannot get its photo', () =>
  expect(downloadPhoto(memberWithoutProject, createKey(sender))).rejects.toMatchObject(FORBIDDEN));

test('a member without the project cannot put a photo', () =>
  expect(uploadPhoto(memberWithoutProject)).rejects.toMatchObject(FORBIDDEN));

test('an admin of another studio cannot get a photo', () =>
  expect(downloadPhoto(outsider, createKey(sender))).rejects.toMatchObject(FORBIDDEN));

test('a caller who is signed out cannot get a photo', () =>
  expect(downloadPhoto(createClient(), createKey(sender))).rejects.toMatchObject({
    code: 'signed_out',
  }));

test('a report is not served, even to its creator', () =>
  expect(
    downloadPhoto(sender, `${sender.orgId}/reports/${sender.uid}/${createId()}`),
  ).rejects.toMatchObject(FORBIDDEN));

test.each([
  ['size', MAX_PHOTO_BYTES + 1],
  ['size', 0],
  ['contentType', 'text/html'],
])('refuses an upload whose %s is %s', (field, value) =>
  expect(
    sender.runCommand('getMediaUploadUrl', { key: createKey(sender), ...FILE, [field]: value }),
  ).rejects.toMatchObject({ code: 'invalid', details: { field } }),
);

test('the uploader removes a photo', async () => {
  const key = await uploadPhoto(sender);
  await sender.runCommand('removeMedia', { key });
  expect((await downloadPhoto(sender, key)).status).toBe(404);
});

test('a teammate cannot remove a photo', () =>
  expect(teammate.runCommand('removeMedia', { key: createKey(sender) })).rejects.toMatchObject(
    FORBIDDEN,
  ));

test('refuses an upload past the hourly limit', async () => {
  const uploader = await addCaller(await createStudio(), { projectIds: ['monsoon-tapes'] });
  const limit = MAX_HOURLY_UPLOAD_COUNT;
  await consumeRateLimit({ key: `uploads/${uploader.uid}`, limit, cost: limit, windowMs: HOUR_MS });
  await expect(uploadPhoto(uploader)).rejects.toMatchObject({ code: 'rate_limited' });
});
