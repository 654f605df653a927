import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { canReadDocument } from '../../functions/domain/collections.js';
import {
  ACTIVE,
  createRulesEnvironment,
  IN_PROJECT,
  IN_PROJECT_AND_SECTION,
  IN_SECTION,
  isAllowed,
  MEMBERS,
  omitCallers,
  ORG,
} from './environment.js';

const alpha = { projectId: 'alpha' };
const COORDINATORS = omitCallers(IN_PROJECT_AND_SECTION, 'member');

// Each row is a collection, the fields of a document in it, and the callers who may read that.
const ORGANIZATION_CASES = [
  ['members', {}, ACTIVE],
  ...[
    'projects',
    'nodes',
    'departmentProgress',
    'deliveries',
    'checklistItems',
    'tasks',
    'conversations',
    'notes',
    'projects/alpha/messages',
  ].map(path => [path, alpha, IN_PROJECT]),
  ['receipts', { ...alpha, uid: 'member' }, IN_PROJECT],
  ['activity', { ...alpha, section: 'project' }, IN_PROJECT],
  ['activity', { ...alpha, section: 'schedules' }, IN_PROJECT_AND_SECTION],
  ['activity', { ...alpha, section: 'data_centre' }, IN_PROJECT_AND_SECTION],
  ['activity', { ...alpha, section: 'work_hours' }, COORDINATORS],
  ['activity', { projectId: 'none', section: 'admin' }, ['admin']],
  ...['resources', 'busyIntervals'].map(path => [path, {}, IN_SECTION]),
  ...['bookings', 'logEntries', 'dataAssets'].map(path => [path, alpha, IN_PROJECT_AND_SECTION]),
  ...['bookings', 'logEntries'].map(path => [path, { projectId: 'none' }, IN_SECTION]),
  ['workHours', { ...alpha, uid: 'someone' }, COORDINATORS],
  ['workHours', { ...alpha, uid: 'member' }, IN_PROJECT_AND_SECTION],
  ['workHours', { ...alpha, uid: 'memberWithoutSections' }, COORDINATORS],
  ['reports', { createdBy: 'member' }, ['member']],
  ...['notifications', 'recentProjects', 'supportTickets'].map(path => [
    path,
    { uid: 'member' },
    ['member'],
  ]),
  ...['notifications', 'recentProjects', 'supportTickets'].flatMap(path =>
    ['removed', 'revoked'].map(uid => [path, { uid }, []]),
  ),
  ['shortlists', {}, ['admin']],
];

const CASES = [
  ...ORGANIZATION_CASES.map(([path, ...rest]) => [`${ORG}/${path}`, ...rest]),
  ['newsItems', {}, ['admin', 'outsider']],
  ['accounts/member/sessions', {}, ['member']],
  ['accounts/revoked/sessions', {}, []],
  ...[
    'invites',
    'accountEmails',
    'pushes',
    'triggerRuns',
    'signInCodes',
    'rateLimits',
    `${ORG}/mutationOutcomes`,
    `${ORG}/locks`,
  ].map(path => [path, {}, []]),
];

let rules;

beforeAll(async () => {
  rules = await createRulesEnvironment('access');
});
afterAll(() => rules.closeEnvironment());

describe.each(CASES)('%s with %j', (path, fields, readers) => {
  const documentPath = `${path}/record`;
  const filters = Object.entries(fields).map(([field, value]) => where(field, '==', value));

  beforeAll(() => rules.seedDocuments({ [documentPath]: fields }));

  test('get', async () => {
    expect(await rules.listAllowedCallers(database => getDoc(doc(database, documentPath)))).toEqual(
      readers,
    );
  });

  test('list is as strict as get', async () => {
    expect(
      await rules.listAllowedCallers(database =>
        getDocs(query(collection(database, path), ...filters)),
      ),
    ).toEqual(readers);
  });

  test('nobody creates a record without the fields of an owner write', async () => {
    expect(
      await rules.listAllowedCallers(database => setDoc(doc(database, `${path}/created`), fields)),
    ).toEqual([]);
  });

  test('nobody updates a record without the fields of an owner write', async () => {
    expect(
      await rules.listAllowedCallers(database =>
        updateDoc(doc(database, documentPath), { title: 'Changed' }),
      ),
    ).toEqual([]);
  });

  test('nobody deletes', async () => {
    expect(
      await rules.listAllowedCallers(database => deleteDoc(doc(database, documentPath))),
    ).toEqual([]);
  });
});

test.each(ORGANIZATION_CASES)(
  'canReadDocument agrees with the rules on %s with %j',
  (path, fields, readers) => {
    const document = { projectId: 'none', ...fields };
    expect(
      ACTIVE.filter(uid =>
        canReadDocument({ ...MEMBERS[uid], uid }, path.split('/').at(-1), document),
      ),
    ).toEqual(readers);
  },
);

describe.each([
  [ORG, ACTIVE],
  ['accounts/member', ['member']],
  ['accounts/revoked', []],
])('%s', (path, readers) => {
  const collectionPath = path.split('/')[0];

  test('get', async () => {
    expect(await rules.listAllowedCallers(database => getDoc(doc(database, path)))).toEqual(
      readers,
    );
  });

  test.each([
    ['lists', database => getDocs(collection(database, collectionPath))],
    ['creates', database => setDoc(doc(database, `${collectionPath}/created`), {})],
    ['updates', database => updateDoc(doc(database, path), { orgId: 'other' })],
    ['deletes', database => deleteDoc(doc(database, path))],
  ])('nobody %s', async (verb, operation) => {
    expect(await rules.listAllowedCallers(operation)).toEqual([]);
  });
});

test('nobody writes their own role or access', async () => {
  const promoteSelf = (database, uid) =>
    setDoc(
      doc(database, `${ORG}/members/${uid}`),
      { role: 'admin', status: 'active' },
      { merge: true },
    );
  expect(await rules.listAllowedCallers(promoteSelf)).toEqual([]);
});

test('only members with every project list tasks without naming projects', async () => {
  expect(
    await rules.listAllowedCallers(database => getDocs(collection(database, `${ORG}/tasks`))),
  ).toEqual(['admin', 'coordinatorOfAll']);
});

test('a list that names one hidden project is denied', async () => {
  const listTasks = database =>
    getDocs(
      query(collection(database, `${ORG}/tasks`), where('projectId', 'in', ['alpha', 'beta'])),
    );
  expect(await rules.listAllowedCallers(listTasks)).toEqual(['admin', 'coordinatorOfAll']);
});

test('a revoked phone can see that its own session is deleted', async () => {
  expect(
    await isAllowed(getDoc(doc(rules.databases.revoked, 'accounts/revoked/sessions/session'))),
  ).toBe(true);
});
