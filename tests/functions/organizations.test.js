import { createAccount } from '../../dev/studio/createStudio.js';
import { signInClient } from '../support/client.js';

test('refuses an account’s fourth new studio in a day', async () => {
  const client = await signInClient(await createAccount());
  for (const name of ['First Post', 'Second Post', 'Third Post']) {
    await client.runCommand('createOrganization', { name });
    await client.runCommand('leaveOrganization');
  }

  await expect(
    client.runCommand('createOrganization', { name: 'Fourth Post' }),
  ).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a refused attempt does not count towards the daily limit of new studios', async () => {
  const client = await signInClient(await createAccount());
  const createStudio = () => client.runCommand('createOrganization', { name: 'Lantern Post' });
  await createStudio();
  await Promise.allSettled([createStudio(), createStudio(), createStudio()]);
  await client.runCommand('leaveOrganization');

  expect((await createStudio()).member.role).toBe('admin');
});
