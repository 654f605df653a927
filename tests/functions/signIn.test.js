import { createStudio } from '../../dev/studio/createStudio.js';
import { createId } from '../../functions/domain/ids.js';
import { getCodeReference } from '../../functions/src/signIn/signInCodes.js';
import { createClient, exchangeCustomToken } from '../support/client.js';
import { readSignInCode } from '../support/mail.js';

const client = createClient();
const createAddress = () => `${createId().toLowerCase()}@studio.example`;
const verifyCode = (email, code) =>
  client.runCommand('verifySignInCode', { email, code, deviceName: 'Pixel 9' });
const getOtherCode = code => (code === '000000' ? '000001' : '000000');

async function requestCode(email = createAddress()) {
  await client.runCommand('requestSignInCode', { email });
  return { email, code: await readSignInCode(email.toLowerCase()) };
}

test('exchanges the mailed code for a working session', async () => {
  const { email, code } = await requestCode();
  const { customToken } = await verifyCode(email, code);
  await expect(
    createClient(await exchangeCustomToken(customToken)).runCommand('touchSession'),
  ).resolves.toMatchObject({ account: { email } });
});

test('finds the same account whatever the letter case of the address', async () => {
  const { admin } = await createStudio();
  const { code } = await requestCode(admin.email.toUpperCase());
  expect(await verifyCode(admin.email, code)).toMatchObject({
    uid: admin.uid,
    member: { role: 'admin' },
  });
});

test('answers known and unknown addresses alike', async () => {
  const { admin } = await createStudio();
  const knownResponse = await client.runCommand('requestSignInCode', { email: admin.email });
  expect(await client.runCommand('requestSignInCode', { email: createAddress() })).toEqual(
    knownResponse,
  );
});

test('stores the code only as a salted hash', async () => {
  const { email } = await requestCode();
  expect(Object.keys((await getCodeReference(email).get()).data()).sort()).toEqual([
    'attemptCount',
    'hash',
    'purgeAt',
    'salt',
  ]);
});

test('refuses a code that was used', async () => {
  const { email, code } = await requestCode();
  await verifyCode(email, code);
  await expect(verifyCode(email, code)).rejects.toMatchObject({ code: 'invalid_code' });
});

test('refuses an expired code', async () => {
  const { email, code } = await requestCode();
  await getCodeReference(email).update({ purgeAt: new Date(Date.now() - 1) });
  await expect(verifyCode(email, code)).rejects.toThrow('expired');
});

test.each([
  [4, 'accepts'],
  [5, 'refuses'],
])('after %i wrong codes it %s the right one', async (wrongCount, expectedOutcome) => {
  const { email, code } = await requestCode();
  for (let attemptIndex = 0; attemptIndex < wrongCount; attemptIndex += 1) {
    await expect(verifyCode(email, getOtherCode(code))).rejects.toThrow('isn’t right');
  }
  expect(
    await verifyCode(email, code).then(
      () => 'accepts',
      () => 'refuses',
    ),
  ).toBe(expectedOutcome);
});

test('refuses a sixth code for one address within an hour', async () => {
  const email = createAddress();
  for (let requestIndex = 0; requestIndex < 5; requestIndex += 1) {
    await requestCode(email);
  }
  await expect(requestCode(email)).rejects.toMatchObject({ code: 'rate_limited' });
});
