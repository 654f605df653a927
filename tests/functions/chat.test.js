import { drawLandscape } from '../../dev/demo/drawLandscape.js';
import { createDiskMediaStore } from '../../dev/media/createDiskMediaStore.js';
import { addMessages } from '../../dev/studio/addMessages.js';
import { addProject } from '../../dev/studio/addProject.js';
import { createStudio } from '../../dev/studio/createStudio.js';
import { buildMessage } from '../../dev/studio/messageBuilders.js';
import { getMediaKeyPrefix } from '../../functions/domain/media/keys.js';

const PALETTE = { sky: [0, 0, 90], horizon: [200, 200, 255], ground: [0, 0, 0] };
const mediaStore = createDiskMediaStore();

async function addProjectMessage(getFields) {
  const studio = await createStudio();
  const nila = await studio.addMember();
  const { id: projectId } = await addProject(studio, { team: [nila] });
  const message = buildMessage({
    projectId,
    senderUid: nila.uid,
    ...getFields({ studio, nila, projectId }),
  });
  await addMessages(studio, [message]);
  return { studio, nila, projectId, message };
}

test('a message with a mention updates its conversation and notifies the member', async () => {
  const { studio, projectId, message } = await addProjectMessage(context => ({
    mentions: [context.studio.admin.uid],
  }));

  await expect
    .poll(() => studio.readDocument('conversations', projectId))
    .toMatchObject({ lastMessage: { id: message.id, preview: message.text } });
  expect(await studio.listDocuments('notifications')).toMatchObject([
    { uid: studio.admin.uid, type: 'mention', targetId: message.id },
  ]);
});

test('deleting a message removes its photos from the media store', async () => {
  const { nila, projectId, message } = await addProjectMessage(context => ({
    photoKeys: [`${getMediaKeyPrefix(context.nila, 'projects', context.projectId)}/still`],
  }));
  const [key] = message.photoKeys;
  await mediaStore.putObject(key, drawLandscape(PALETTE), 'image/png');

  await nila.applyMutation('deleteMessage', { projectId, messageId: message.id });

  await expect
    .poll(async () => (await fetch(await mediaStore.getDownloadUrl(key))).status)
    .toBe(404);
});
