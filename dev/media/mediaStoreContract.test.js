import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import express from 'express';
import { createId } from '../../functions/domain/ids.js';
import { buildUploadHeaders } from '../../functions/domain/media/uploads.js';
import { createS3MediaStore } from '../../functions/src/media/createS3MediaStore.js';
import { createDiskMediaStore } from './createDiskMediaStore.js';
import { createMediaRouter } from './createMediaRouter.js';

const CONTENT = Buffer.from('first photo');
const FILE = { size: CONTENT.length, contentType: 'image/jpeg' };

async function uploadContent(
  url,
  { body = CONTENT, headers = buildUploadHeaders('image/jpeg') } = {},
) {
  return (await fetch(url, { method: 'PUT', headers, body })).status;
}

function defineContractTests(createStore) {
  let store;
  let key;

  beforeEach(() => {
    store = createStore();
    key = `org/projects/monsoon-tapes/uid/${createId()}`;
  });

  test('serves an upload with its content type', async () => {
    await uploadContent(await store.getUploadUrl(key, FILE));
    const response = await fetch(await store.getDownloadUrl(key));
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(await response.text()).toBe('first photo');
  });

  test('answers a second upload with 412 and keeps the first', async () => {
    await uploadContent(await store.getUploadUrl(key, FILE));
    const body = Buffer.from('other photo');
    expect(await uploadContent(await store.getUploadUrl(key, FILE), { body })).toBe(412);
    expect(await store.readObject(key)).toEqual(CONTENT);
  });

  test.each([
    ['another size', { body: Buffer.from('a photo that is longer') }],
    ['another content type', { headers: buildUploadHeaders('text/html') }],
    ['no overwrite guard', { headers: { 'Content-Type': 'image/jpeg' } }],
  ])('refuses an upload with %s', async (description, request) => {
    expect(await uploadContent(await store.getUploadUrl(key, FILE), request)).toBe(403);
    expect(await store.readObject(key)).toBeNull();
  });

  test('refuses an upload to a download URL', async () => {
    expect(await uploadContent(await store.getDownloadUrl(key))).toBe(403);
  });

  test('refuses a URL that was signed for another key', async () => {
    await store.putObject(key, CONTENT, 'image/jpeg');
    const url = (await store.getDownloadUrl(`${key}x`)).replace(`${key}x`, key);
    expect((await fetch(url)).status).toBe(403);
  });

  test('refuses a URL without a signature', async () => {
    await store.putObject(key, CONTENT, 'image/jpeg');
    const [url] = (await store.getDownloadUrl(key)).split('?');
    expect((await fetch(url)).status).toBe(403);
  });

  test('refuses a URL after its lifetime', async () => {
    await store.putObject(key, CONTENT, 'image/jpeg');
    const url = await createStore({ urlLifetimeSeconds: 1 }).getDownloadUrl(key);
    await expect.poll(async () => (await fetch(url)).status).toBe(403);
  });

  test('reads what the server put', async () => {
    await store.putObject(key, CONTENT, 'application/pdf');
    expect(await store.readObject(key)).toEqual(CONTENT);
  });

  test('removes an object, and accepts a repeated removal', async () => {
    await store.putObject(key, CONTENT, 'image/jpeg');
    await store.removeObject(key);
    await store.removeObject(key);
    expect(await store.readObject(key)).toBeNull();
  });
}

describe('disk media store', () => {
  let baseUrl;

  beforeAll(async () => {
    const mediaDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'postreel-media-'));
    const server = express().use(createMediaRouter(mediaDirectory)).listen(0, '127.0.0.1');
    await once(server, 'listening');
    baseUrl = `http://127.0.0.1:${server.address().port}`;
    return () => {
      server.close();
      fs.rmSync(mediaDirectory, { recursive: true });
    };
  });

  defineContractTests(options => createDiskMediaStore({ baseUrl, ...options }));
});

// `source .ci/start-s3-server` starts a server and sets these variables.
describe.skipIf(!process.env.TEST_S3_BUCKET_URL)('S3 media store', () => {
  defineContractTests(options =>
    createS3MediaStore({
      bucketUrl: process.env.TEST_S3_BUCKET_URL,
      region: process.env.TEST_S3_REGION,
      accessKeyId: process.env.TEST_S3_ACCESS_KEY_ID,
      secretAccessKey: process.env.TEST_S3_SECRET_ACCESS_KEY,
      ...options,
    }),
  );
});
