import { addProject } from '../../dev/studio/addProject.js';
import { buildMutationRequest, createStudio } from '../../dev/studio/createStudio.js';
import { ROLES, SECTIONS } from '../../functions/domain/permissions.js';
import { getDocumentReference } from '../../functions/src/documents.js';
import { createClient, signInClient } from '../support/client.js';

let callersPromise = null;

async function addCaller(studio, access) {
  const user = await studio.addMember({ sections: SECTIONS, projectIds: [], ...access });
  return { ...user, client: await signInClient(user) };
}

async function createCallers() {
  const studio = await createStudio();
  const callers = {
    studio,
    admin: await addCaller(studio, { role: 'admin' }),
    coordinator: await addCaller(studio, { role: 'coordinator' }),
    member: await addCaller(studio, { role: 'member' }),
    coordinatorWithoutProject: await addCaller(studio, { role: 'coordinator' }),
    memberWithoutProject: await addCaller(studio, { role: 'member' }),
    withoutSections: await addCaller(studio, {
      role: 'coordinator',
      projectIds: 'all',
      sections: [],
    }),
    removed: await addCaller(studio, { role: 'admin' }),
    revoked: await addCaller(studio, { role: 'admin' }),
    outsider: await addCaller(await createStudio(), { role: 'admin' }),
  };
  await studio.writeDocument('members', { id: callers.removed.uid, status: 'removed' });
  await getDocumentReference(
    callers.revoked,
    'sessions',
    callers.revoked.client.sessionId,
  ).delete();
  return callers;
}

/**
 * Tests who may apply mutation `name` through the `applyMutations` function.
 * `buildPayload({ studio, project, user })` creates the records that it needs and returns a valid
 * payload for `user`. `minimumRole` is the lowest role that succeeds, `needsSection` says that the
 * mutation belongs to a section, and `needsProject` that it belongs to a project.
 */
export function describeMutationAccess(
  name,
  { buildPayload, minimumRole, needsSection = false, needsProject = true },
) {
  describe(`access to ${name}`, () => {
    let callers;

    beforeAll(async () => {
      callersPromise ??= createCallers();
      callers = await callersPromise;
    });

    async function applyAs(user) {
      const { studio, admin, coordinator, member } = callers;
      const project = await addProject(studio, { team: [admin, coordinator, member] });
      const requests = [buildMutationRequest(name, await buildPayload({ studio, project, user }))];
      const [result] = await user.client.callFunction('applyMutations', {
        orgId: studio.orgId,
        requests,
      });
      return result.refusal?.code ?? result.status;
    }

    function callWithoutPayload(client) {
      return client.callFunction('applyMutations', {
        orgId: callers.studio.orgId,
        requests: [buildMutationRequest(name, {})],
      });
    }

    test('refuses a caller who is signed out', () =>
      expect(callWithoutPayload(createClient())).rejects.toMatchObject({ code: 'signed_out' }));

    test('refuses a revoked session', () =>
      expect(callWithoutPayload(callers.revoked.client)).rejects.toMatchObject({
        code: 'signed_out',
      }));

    test('refuses a removed member', () =>
      expect(callWithoutPayload(callers.removed.client)).rejects.toMatchObject({
        code: 'not_a_member',
      }));

    test('refuses an admin of another organization', () =>
      expect(callWithoutPayload(callers.outsider.client)).rejects.toMatchObject({
        code: 'not_a_member',
      }));

    test.each(
      ROLES.map(role => [
        role,
        ROLES.indexOf(role) >= ROLES.indexOf(minimumRole) ? 'applied' : 'forbidden',
      ]),
    )('role %s: %s', async (role, expectedOutcome) => {
      expect(await applyAs(callers[role])).toBe(expectedOutcome);
    });

    if (needsProject) {
      test.each(['member', 'coordinator'])('refuses a %s without the project', async role => {
        expect(await applyAs(callers[`${role}WithoutProject`])).toBe('forbidden');
      });
    }

    if (needsSection) {
      test('refuses a coordinator without the section', async () => {
        expect(await applyAs(callers.withoutSections)).toBe('forbidden');
      });
    }
  });
}
