import { createStudio } from '../../../dev/studio/createStudio.js';

/** A support request without a `body` makes its card throw. */
async function createUserWithMalformedTicket() {
  const { admin, writeDocument } = await createStudio();
  await writeDocument('supportTickets', { uid: admin.uid, subject: 'Malformed', status: 'open' });
  return admin;
}

async function relaunchWithFailingStorage(page) {
  await page.getByText('Continue with email').waitFor();
  await page.addInitScript(() => {
    window.IDBDatabase.prototype.transaction = () => {
      throw new Error('disk I/O error');
    };
  });
  await page.reload();
}

export const scenes = [
  {
    name: 'render-failure',
    path: '/support',
    user: createUserWithMalformedTicket,
    readyText: 'Something went wrong',
  },
  {
    name: 'start-failure',
    user: null,
    prepare: relaunchWithFailingStorage,
    readyText: 'Couldn’t open your data',
  },
];
