import { addMessages } from '../../dev/studio/addMessages.js';
import { createStudio } from '../../dev/studio/createStudio.js';
import { buildMessage } from '../../dev/studio/messageBuilders.js';
import { createId } from '../../functions/domain/ids.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { getDocumentReference } from '../../functions/src/documents.js';
import { sendMailDigests } from '../../functions/src/notifications/sendMailDigests.js';
import { addRecipient, addTaskNotification } from '../support/notifications.js';

// A real run would mail the notifications of the tests that run beside this file.
vi.mock('../../functions/src/notifications/sendMailDigests.js');

const gateways = {
  mailer: { sendMail: vi.fn() },
  pushGateway: { send: vi.fn() },
  supportAddress: 'help@postreel.example',
};
const triggers = createFunctions(gateways);

let studio;
let team;

beforeAll(async () => {
  studio = await createStudio();
  team = await addRecipient(studio);
});

/** Delivers `event` twice at once, and then again for each delivery that failed, as `retry` does. */
async function deliverTwice(trigger, event) {
  const outcomes = await Promise.allSettled([trigger.run(event), trigger.run(event)]);
  await Promise.all(outcomes.filter(({ reason }) => reason).map(() => trigger.run(event)));
}

/** The event of a document that is not stored, so that the emulator delivers no third copy. */
function buildCreationEvent({ id, createdAt, updatedAt, ...fields }) {
  return { data: { id, data: () => fields } };
}

test('this file covers every Firestore trigger', () => {
  const names = Object.keys(triggers).filter(name => triggers[name].__endpoint.eventTrigger);
  expect(names.sort()).toEqual(['mailSupportTicket', 'onMessageWritten', 'pushNotification']);
});

test('a message event that is delivered twice changes each record once', async () => {
  const { orgId } = studio;
  const projectId = team.project.id;
  const mentions = [team.recipient.uid];
  const message = buildMessage({ projectId, senderUid: studio.admin.uid, mentions });
  await addMessages(studio, [message]);
  const after = await getDocumentReference({ orgId, projectId }, 'messages', message.id).get();

  await deliverTwice(triggers.onMessageWritten, {
    params: { orgId, projectId, messageId: message.id },
    data: { after },
  });

  expect([
    ...(await studio.listDocuments('conversations')),
    ...(await studio.listDocuments('notifications', [['type', '==', 'mention']])),
  ]).toMatchObject([{ revision: 1 }, { revision: 1 }]);
});

test('a notification event that is delivered twice sends one push', async () => {
  const notification = await addTaskNotification(studio, team);

  await deliverTwice(
    triggers.pushNotification,
    buildCreationEvent({ ...notification, id: createId() }),
  );

  expect(gateways.pushGateway.send).toHaveBeenCalledOnce();
});

test('a ticket event that is delivered twice sends one mail', async () => {
  const { orgId, uid } = studio.admin;
  const ticket = { id: createId(), orgId, uid, subject: 'Export fails', body: 'It does not open.' };

  await deliverTwice(triggers.mailSupportTicket, buildCreationEvent(ticket));

  expect(gateways.mailer.sendMail).toHaveBeenCalledOnce();
});

test('a digest schedule event that is delivered twice starts one run', async () => {
  await deliverTwice(triggers.sendMailDigests, { scheduleTime: new Date().toISOString() });

  expect(sendMailDigests).toHaveBeenCalledOnce();
});
