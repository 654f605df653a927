import http from 'node:http';
import net from 'node:net';
import { createDevGateways } from '../../dev/functions/createDevGateways.js';
import { addProject } from '../../dev/studio/addProject.js';
import { createStudio } from '../../dev/studio/createStudio.js';
import { createId } from '../../functions/domain/ids.js';
import { getDefaultAccess } from '../../functions/domain/members/schemas.js';
import { commands } from '../../functions/src/commands.js';
import { createSmtpMailer } from '../../functions/src/mail/createSmtpMailer.js';
import { createSignedUrlStore } from '../../functions/src/media/createSignedUrlStore.js';
import { mailSupportTicket } from '../../functions/src/support/mailSupportTicket.js';
import { listMails } from '../support/mail.js';
import { buildReportRequest } from '../support/reportBuilders.js';
import { startLoopbackServer } from './faults/startLoopbackServer.js';

const PHONE_TIMEOUT_MS = 30000;
const workingGateways = createDevGateways();
const closeConnection = socket => socket.destroy();
const ignoreRequest = () => {};

let studio;

beforeEach(async () => {
  studio = await createStudio();
});

afterEach(() => vi.restoreAllMocks());

async function runCommand(name, payload, gateways) {
  const { orgId, uid } = studio.admin;
  const caller = { orgId, uid, member: await studio.readDocument('members', uid) };
  return commands[name].run({
    payload,
    caller,
    gateways: { ...workingGateways, ...gateways },
    clientAddress: createId(),
  });
}

async function startMailer(handleConnection, context) {
  const address = await startLoopbackServer(net.createServer(handleConnection), context);
  return createSmtpMailer({ url: `smtp://${address}`, from: 'hello@postreel.example' });
}

async function startMediaStore(handleRequest, context) {
  const address = await startLoopbackServer(http.createServer(handleRequest), context);
  return createSignedUrlStore((method, key) => `http://${address}/${key}`);
}

function buildTicket(fields) {
  const { orgId, uid } = studio.admin;
  const content = { subject: 'Export fails', body: 'It does not open.', screenshotKey: null };
  return { id: createId(), orgId, uid, ...content, ...fields };
}

async function expectTicketMailedOnRedelivery(ticket, failingGateways) {
  const gateways = { ...workingGateways, supportAddress: `${ticket.id}@postreel.example` };
  await expect(mailSupportTicket({ ...gateways, ...failingGateways }, ticket)).rejects.toThrow();
  await mailSupportTicket(gateways, ticket);
  expect(await listMails(gateways.supportAddress)).toHaveLength(1);
}

describe('the mail server', () => {
  test('is down: a sign-in code is not reported as sent', async context => {
    const mailer = await startMailer(closeConnection, context);
    const payload = { email: studio.admin.email };
    await expect(runCommand('requestSignInCode', payload, { mailer })).rejects.toThrow(
      'Couldn’t send the email',
    );
  });

  test('is down: a ticket is mailed once when its event is redelivered', async context => {
    const mailer = await startMailer(closeConnection, context);
    await expectTicketMailedOnRedelivery(buildTicket(), { mailer });
  });

  test('never answers: invites return, unmailed, before the phone times out', async context => {
    const mailer = await startMailer(ignoreRequest, context);
    const emails = ['a', 'b', 'c', 'd'].map(name => `${name}@studio.example`);
    const payload = { access: getDefaultAccess('member'), emails };
    const startedAt = Date.now();

    const invites = await runCommand('createInvites', payload, { mailer });

    expect(invites).toMatchObject(emails.map(email => ({ email, isMailed: false })));
    expect(Date.now() - startedAt).toBeLessThan(PHONE_TIMEOUT_MS);
  });
});

describe.each([
  ['closes the connection', request => closeConnection(request.socket)],
  ['answers 503', (request, response) => response.writeHead(503).end()],
  ['never answers', ignoreRequest],
])('a media server that %s', (description, handleRequest) => {
  let mediaStore;

  beforeEach(async context => {
    const createTimeoutSignal = AbortSignal.timeout.bind(AbortSignal);
    vi.spyOn(AbortSignal, 'timeout').mockImplementationOnce(() => createTimeoutSignal(300));
    mediaStore = await startMediaStore(handleRequest, context);
  });

  test('leaves a failed export out of the history, so that its retry adds one record', async () => {
    await addProject(studio);
    const payload = { reportId: createId(), request: buildReportRequest(), format: 'csv' };
    await expect(runCommand('exportReport', payload, { mediaStore })).rejects.toThrow();
    expect(await studio.listDocuments('reports')).toEqual([]);

    await runCommand('exportReport', payload);

    expect(await studio.listDocuments('reports')).toHaveLength(1);
  });

  test('delays a ticket with a screenshot until its event is redelivered', () => {
    const screenshotKey = `${studio.orgId}/support/${studio.admin.uid}/${createId()}`;
    return expectTicketMailedOnRedelivery(buildTicket({ screenshotKey }), { mediaStore });
  });
});
