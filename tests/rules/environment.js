import fs from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { HOST, PORTS } from '../../dev/environment.js';
import { SECTIONS } from '../../functions/domain/permissions.js';

export const ORG = 'organizations/studio';

function buildMember(role, projectIds, overrides) {
  return { role, projectIds, sections: SECTIONS, status: 'active', ...overrides };
}

/** The members of the organization by uid. The project under test is `alpha`. */
export const MEMBERS = {
  admin: buildMember('admin', [], { sections: [] }),
  coordinator: buildMember('coordinator', ['alpha']),
  coordinatorOfAll: buildMember('coordinator', 'all'),
  coordinatorWithoutProject: buildMember('coordinator', ['beta']),
  coordinatorWithoutSections: buildMember('coordinator', ['alpha'], { sections: [] }),
  member: buildMember('member', ['alpha']),
  memberWithoutProject: buildMember('member', ['beta']),
  memberWithoutSections: buildMember('member', ['alpha'], { sections: [] }),
  removed: buildMember('admin', 'all', { status: 'removed' }),
  revoked: buildMember('admin', 'all'),
};

const STRANGERS = ['signedOut', 'outsider', 'removed', 'revoked'];
export const CALLERS = [...new Set([...Object.keys(MEMBERS), ...STRANGERS])];

function buildBaseDocuments() {
  const documents = {
    [ORG]: { name: 'Lantern Post' },
    [`${ORG}/projects/alpha`]: {
      projectId: 'alpha',
      status: 'in_post',
      memberIds: ['member', 'coordinator'],
    },
    'organizations/other/members/outsider': buildMember('admin', 'all'),
    'accounts/outsider': { orgId: 'other' },
    'accounts/outsider/sessions/session': {},
  };
  Object.entries(MEMBERS).forEach(([uid, member]) => {
    documents[`${ORG}/members/${uid}`] = member;
    documents[`accounts/${uid}`] = { orgId: 'studio' };
    documents[`accounts/${uid}/sessions/${uid === 'revoked' ? 'otherSession' : 'session'}`] = {};
  });
  return documents;
}

/** Loads the rules into a project of the emulator that only this test file uses. */
export async function createRulesEnvironment(name) {
  setLogLevel('silent');
  const firestore = {
    host: HOST,
    port: PORTS.firestore,
    rules: fs.readFileSync('firestore.rules', 'utf8'),
  };
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${name}`,
    firestore,
  });
  const databases = Object.fromEntries(
    CALLERS.map(uid => [
      uid,
      (uid === 'signedOut'
        ? environment.unauthenticatedContext()
        : environment.authenticatedContext(uid, { sessionId: 'session' })
      ).firestore(),
    ]),
  );

  function seedDocuments(documentsByPath) {
    return environment.withSecurityRulesDisabled(context => {
      const database = context.firestore();
      const batch = writeBatch(database);
      Object.entries(documentsByPath).forEach(([path, fields]) =>
        batch.set(doc(database, path), fields),
      );
      return batch.commit();
    });
  }

  /** The callers for whom `operation(database, uid)` is allowed. */
  async function listAllowedCallers(operation) {
    const outcomes = await Promise.all(
      CALLERS.map(uid => isAllowed(operation(databases[uid], uid))),
    );
    return CALLERS.filter((uid, index) => outcomes[index]);
  }

  await environment.clearFirestore();
  await seedDocuments(buildBaseDocuments());
  return {
    databases,
    seedDocuments,
    listAllowedCallers,
    closeEnvironment: () => environment.cleanup(),
  };
}

/** Any error other than a denial is a fault of the test, and is thrown. */
export function isAllowed(request) {
  return request.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

export function omitCallers(callers, ...omitted) {
  return callers.filter(uid => !omitted.includes(uid));
}

export const ACTIVE = omitCallers(CALLERS, ...STRANGERS);
export const IN_PROJECT = omitCallers(ACTIVE, 'coordinatorWithoutProject', 'memberWithoutProject');
export const IN_SECTION = omitCallers(
  ACTIVE,
  'coordinatorWithoutSections',
  'memberWithoutSections',
);
export const IN_PROJECT_AND_SECTION = IN_PROJECT.filter(uid => IN_SECTION.includes(uid));
