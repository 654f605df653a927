import { DEMO_PEOPLE } from '../../../dev/demo/people.js';
import { seedChat } from '../../../dev/demo/seedChat.js';
import { addProject } from '../../../dev/studio/addProject.js';
import { createStudio } from '../../../dev/studio/createStudio.js';
import { tapButton } from '../../e2e/actions.js';
import { getChatPath, getComposer, openMessageActions, sendMessage } from '../../e2e/chat.js';
import { pickPhotos } from '../../e2e/photos.js';
import { setAirplaneMode } from '../../support/devices.js';

const path = getChatPath({ id: 'series' });
let studioPromise = null;

// Opening a chat marks it read, so these scenes use a studio of their own.
async function createChatStudio() {
  const studio = await createStudio();
  const users = { meera: studio.admin };
  for (const [key, { displayName, role }] of Object.entries(DEMO_PEOPLE)) {
    users[key] ??= await studio.addMember({ displayName, role });
  }
  const team = Object.values(users);
  const projects = {};
  for (const projectId of ['series', 'film', 'tvc', 'empty']) {
    projects[projectId] = await addProject(studio, { projectId, team });
  }
  await seedChat({ studio, users, projects });
  return studio;
}

async function getChatUser() {
  studioPromise ??= createChatStudio();
  return (await studioPromise).admin;
}

const waitForPhoto = page =>
  page.getByRole('article').locator('img').first().waitFor({ state: 'attached' });

const chatScenes = [
  { name: 'messages', prepare: waitForPhoto, readyText: 'Sound can start tonight' },
  {
    name: 'photo',
    prepare: page => waitForPhoto(page).then(() => tapButton(page, 'Open photo 1 of 2')),
    readyText: '1 of 2',
  },
  { name: 'empty', path: getChatPath({ id: 'empty' }), readyText: 'No messages yet' },
  {
    name: 'actions',
    prepare: page => openMessageActions(page, 'The cooler one'),
    readyText: 'Make task',
  },
  {
    name: 'composer',
    prepare: async page => {
      await tapButton(await openMessageActions(page, 'Ep 5 is locked'), 'Reply');
      await tapButton(page, 'Add photos');
      await pickPhotos(page, 2);
      await getComposer(page).pressSequentially(
        'These frames need another look before we send them @t',
      );
    },
    readyText: /^Tara Bose$/,
  },
  {
    name: 'failed',
    prepare: async page => {
      await page.getByText('Sound can start tonight').waitFor();
      await page.clock.install();
      await setAirplaneMode(page, true);
      await sendMessage(page, 'Drive HDD-014 is back in the vault.');
      await page.getByText('· Sending').waitFor();
      await page.clock.fastForward('00:31');
    },
    readyText: 'Discard',
  },
];

export const scenes = [
  { name: 'conversations', path: '/chats', readyText: 'Premix starts after lunch' },
  ...chatScenes.map(scene => ({ path, user: getChatUser, ...scene })),
];
