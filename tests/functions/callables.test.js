import { addProject } from '../../dev/studio/addProject.js';
import { buildProjectPayload } from '../../dev/studio/builders.js';
import { buildMutationRequest, createStudio } from '../../dev/studio/createStudio.js';
import { MAX_BATCH_SIZE } from '../../functions/domain/mutationBatch.js';
import { mutations } from '../../functions/domain/mutations.js';
import { commands } from '../../functions/src/commands.js';
import { getDocumentReference } from '../../functions/src/documents.js';
import { createClient, signInClient } from '../support/client.js';
import { readStudioDocuments } from './faults/readStudioDocuments.js';

let studio;
const clients = { signedOut: createClient() };

beforeAll(async () => {
  studio = await createStudio();
  const [coordinator, removed] = [
    await studio.addMember({ role: 'coordinator' }),
    await studio.addMember({ role: 'admin' }),
  ];
  clients.admin = await signInClient(studio.admin);
  clients.coordinator = await signInClient(coordinator);
  clients.removed = await signInClient(removed);
  clients.revoked = await signInClient(studio.admin);
  await studio.writeDocument('members', { id: removed.uid, status: 'removed' });
  await getDocumentReference(studio.admin, 'sessions', clients.revoked.sessionId).delete();
});

const applyRequests = requests =>
  clients.admin.callFunction('applyMutations', { orgId: studio.orgId, requests });
const listCommandNames = (...levels) =>
  Object.keys(commands).filter(name => levels.includes(commands[name].access));

const MALFORMED_PAYLOADS = [
  ['a string', 'text'],
  ['a list', []],
  ['null', null],
  ['an unknown field', { unknownField: true }],
];

/** A payload that gives each field of `schema` the same `value`. */
function fillFields(schema, value) {
  return {
    ...Object.fromEntries(Object.keys(schema.shape ?? {}).map(field => [field, value])),
    ...(Object.keys(schema.shape ?? {}).length === 0 && { value }),
  };
}

function listMalformedPayloads(schema) {
  return [
    ...MALFORMED_PAYLOADS.map(([, payload]) => payload),
    fillFields(schema, [{ nested: [1] }]),
    fillFields(schema, 'x'.repeat(100000)),
  ];
}

describe('commands', () => {
  test('only the two sign-in commands are public', () => {
    expect(listCommandNames('public').sort()).toEqual(['requestSignInCode', 'verifySignInCode']);
  });

  describe.each([
    ['signedOut', 'signed_out', ['session', 'member', 'admin']],
    ['revoked', 'signed_out', ['session', 'member', 'admin']],
    ['removed', 'not_a_member', ['member', 'admin']],
    ['coordinator', 'forbidden', ['admin']],
  ])('a caller who is %s gets %s', (caller, code, levels) => {
    test.each(listCommandNames(...levels))('from %s', name =>
      expect(clients[caller].runCommand(name)).rejects.toMatchObject({ code }),
    );
  });

  test.each(Object.keys(commands))(
    '%s refuses malformed payloads and writes nothing',
    async name => {
      const documents = await readStudioDocuments(studio);
      for (const payload of listMalformedPayloads(commands[name].schema)) {
        await expect(clients.admin.runCommand(name, payload)).rejects.toMatchObject({
          code: 'invalid',
        });
      }
      expect(await readStudioDocuments(studio)).toEqual(documents);
    },
  );

  test.each(['unknownCommand', 'constructor'])('refuses the name %s', name =>
    expect(clients.admin.runCommand(name)).rejects.toMatchObject({ code: 'invalid' }),
  );
});

describe('applyMutations', () => {
  test.each(Object.keys(mutations))(
    '%s refuses malformed payloads and writes nothing',
    async name => {
      const documents = await readStudioDocuments(studio);
      const results = await applyRequests(
        listMalformedPayloads(mutations[name].schema).map(payload =>
          buildMutationRequest(name, payload),
        ),
      );
      expect(new Set(results.map(result => result.refusal?.code))).toEqual(new Set(['invalid']));
      expect(await readStudioDocuments(studio)).toEqual(documents);
    },
  );

  test('refuses a batch above the limit', async () => {
    const requests = Array.from({ length: MAX_BATCH_SIZE + 1 }, () =>
      buildMutationRequest('createProject', buildProjectPayload()),
    );
    await expect(applyRequests(requests)).rejects.toMatchObject({ code: 'invalid' });
  });

  test('does not find a project of another organization', async () => {
    const project = await addProject(await createStudio());
    const [result] = await applyRequests([
      buildMutationRequest('setDepartmentPercent', {
        projectId: project.id,
        progressId: `${project.id}-0`,
        percent: 40,
      }),
    ]);
    expect(result.refusal.code).toBe('not_found');
  });

  test('does not let a chosen id overwrite an existing project', async () => {
    const project = await addProject(studio);
    const [result] = await applyRequests([
      buildMutationRequest('createProject', buildProjectPayload({ projectId: project.id })),
    ]);
    expect(result.refusal.code).toBe('already_exists');
  });

  test('applies a request once when it arrives twice at the same time', async () => {
    const request = buildMutationRequest('createProject', buildProjectPayload());
    const results = await Promise.all([applyRequests([request]), applyRequests([request])]);
    expect(results.flat().map(result => result.status)).toEqual(['applied', 'applied']);
    expect(
      await studio.listDocuments('activity', [['projectId', '==', request.payload.projectId]]),
    ).toHaveLength(1);
  });

  test('does not write an owner document', async () => {
    const project = await addProject(studio);
    const [result] = await applyRequests([
      buildMutationRequest('createNote', {
        projectId: project.id,
        nodeId: project.id,
        noteId: 'note',
        body: 'Lock reel 4',
      }),
    ]);
    expect(result.refusal.code).toBe('forbidden');
  });
});
