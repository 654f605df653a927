import { deleteField, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';
import { OWNER_FIELDS } from '../../functions/domain/collections.js';
import { createId } from '../../functions/domain/ids.js';
import {
  ACTIVE,
  CALLERS,
  createRulesEnvironment,
  IN_PROJECT,
  IN_PROJECT_AND_SECTION,
  isAllowed,
  ORG,
} from './environment.js';

const getPerProjectId = uid => `${uid}_alpha`;

// `content` is a valid document, `edit` a valid update, and `invalidContents` must each be denied.
const COLLECTIONS = {
  notes: {
    writers: IN_PROJECT,
    content: { nodeId: 'alpha', body: 'Lock reel 4' },
    edit: { body: 'Lock reel 5' },
    isDeletable: true,
    invalidContents: [
      { body: '' },
      { body: 'x'.repeat(4001) },
      { body: 4 },
      { nodeId: 'missing' },
      { projectId: 'archived', nodeId: 'archived' },
    ],
  },
  logEntries: {
    writers: IN_PROJECT_AND_SECTION,
    content: { text: 'Graded reel 2', date: '2027-01-11' },
    edit: { text: 'Graded reel 3' },
    isDeletable: true,
    invalidContents: [{ text: '' }, { text: 'x'.repeat(2001) }, { date: '11/01/2027' }],
  },
  messages: {
    path: 'projects/alpha/messages',
    writers: IN_PROJECT,
    content: { text: 'Ep 5 is locked', photoKeys: [], replyToId: null, mentions: ['coordinator'] },
    isDeletable: true,
    invalidContents: [
      { text: '' },
      { text: 'x'.repeat(4001) },
      { mentions: ['outsider'] },
      { photoKeys: ['studio/projects/alpha/coordinator/photo'] },
      { photoKeys: ['a', 'b', 'c', 'd', 'e'].map(id => `studio/projects/alpha/member/${id}`) },
      { projectId: 'beta' },
      { clientId: 'other' },
    ],
  },
  receipts: {
    getId: getPerProjectId,
    writers: IN_PROJECT,
    content: { receivedAt: 2000, readAt: 1000 },
    edit: { readAt: 2000 },
    invalidContents: [{ readAt: 'now' }, { readAt: Date.UTC(2099, 0) }],
  },
  recentProjects: {
    getId: getPerProjectId,
    writers: IN_PROJECT,
    content: { openedAt: 1000 },
    edit: { openedAt: 2000 },
    invalidContents: [{ openedAt: 'now' }],
  },
  supportTickets: {
    writers: ACTIVE,
    content: {
      projectId: 'none',
      subject: 'Export',
      body: 'It failed',
      screenshotKey: null,
      status: 'open',
    },
    edit: { status: 'closed' },
    invalidContents: [
      { subject: '' },
      { body: 'x'.repeat(4001) },
      { status: 'closed' },
      { screenshotKey: 'studio/support/admin/photo' },
    ],
  },
};

describe.each(Object.entries(COLLECTIONS))(
  '%s',
  (
    name,
    { path = name, getId = createId, writers, content, edit, isDeletable, invalidContents },
  ) => {
    const ownerField = OWNER_FIELDS[name];
    const tombstone = {
      ...Object.fromEntries(
        [...Object.keys(content), 'clientId'].map(field => [field, deleteField()]),
      ),
      projectId: content.projectId ?? 'alpha',
      deletedAt: 1000,
    };
    const validChange = edit ?? tombstone;
    let rules;

    function buildDocument(uid, overrides) {
      const id = getId(uid);
      const metadata = {
        id,
        orgId: 'studio',
        projectId: 'alpha',
        revision: 1,
        mutationId: createId(),
        createdAt: serverTimestamp(),
        updatedAt: serverTimestamp(),
      };
      return {
        ...metadata,
        ...(name === 'messages' && { clientId: id }),
        [ownerField]: uid,
        ...content,
        ...overrides,
      };
    }

    const getPath = document => `${ORG}/${path}/${document.id}`;
    const createDocument = (database, document) =>
      setDoc(doc(database, getPath(document)), document);
    const updateDocument = (database, document, fields) =>
      updateDoc(doc(database, getPath(document)), {
        revision: 2,
        mutationId: createId(),
        updatedAt: serverTimestamp(),
        ...fields,
      });

    async function seedDocument(uid, overrides) {
      const document = buildDocument(uid, overrides);
      await rules.seedDocuments({ [getPath(document)]: document });
      return document;
    }

    beforeAll(async () => {
      rules = await createRulesEnvironment(name.toLowerCase());
      await rules.seedDocuments({
        [`${ORG}/projects/archived`]: { status: 'archived' },
        [`${ORG}/members/member`]: {
          role: 'member',
          status: 'active',
          projectIds: ['alpha', 'archived'],
          sections: ['team_log'],
        },
      });
    });
    afterAll(() => rules.closeEnvironment());

    // The denied creations come first: two of the collections hold one document per user and project.
    test.each([
      ...invalidContents.map(fields => [JSON.stringify(fields).slice(0, 60), fields]),
      ['another owner', { [ownerField]: 'coordinator' }],
      ['an unknown field', { isPinned: true }],
      ['another organization', { orgId: 'other' }],
      ['a revision above 1', { revision: 2 }],
      ['the phone’s own time', { updatedAt: new Date(0) }],
      ['a backdated creation', { createdAt: new Date(0) }],
    ])('denies a creation with %s', async (description, fields) => {
      expect(
        await isAllowed(createDocument(rules.databases.member, buildDocument('member', fields))),
      ).toBe(false);
    });

    test('allows the permitted callers to create their own', async () => {
      expect(
        await rules.listAllowedCallers((database, uid) =>
          createDocument(database, buildDocument(uid)),
        ),
      ).toEqual(writers);
    });

    test('allows the permitted callers to update their own', async () => {
      const documents = Object.fromEntries(CALLERS.map(uid => [uid, buildDocument(uid)]));
      await rules.seedDocuments(
        Object.fromEntries(Object.values(documents).map(document => [getPath(document), document])),
      );
      expect(
        await rules.listAllowedCallers((database, uid) =>
          updateDocument(database, documents[uid], validChange),
        ),
      ).toEqual(writers);
    });

    test('denies everyone, admins included, an update of someone else’s', async () => {
      const document = await seedDocument('someone');
      expect(
        await rules.listAllowedCallers(database => updateDocument(database, document, validChange)),
      ).toEqual([]);
    });

    test.each([
      ['the owner', { [ownerField]: 'coordinator' }],
      ['the project', { projectId: 'archived' }],
      ['a stale revision', { revision: 1 }],
      ['the phone’s own time', { updatedAt: new Date(0) }],
      ['an unknown field', { isPinned: true }],
    ])('denies an update that sets %s', async (description, fields) => {
      const document = await seedDocument('member');
      expect(
        await isAllowed(
          updateDocument(rules.databases.member, document, { ...validChange, ...fields }),
        ),
      ).toBe(false);
    });

    test(`${isDeletable ? 'allows' : 'denies'} a tombstone`, async () => {
      const document = await seedDocument('member');
      expect(await isAllowed(updateDocument(rules.databases.member, document, tombstone))).toBe(
        Boolean(isDeletable),
      );
    });

    test('denies a tombstone that keeps its content', async () => {
      const document = await seedDocument('member');
      expect(
        await isAllowed(updateDocument(rules.databases.member, document, { deletedAt: 1000 })),
      ).toBe(false);
    });

    test('denies an update of a tombstone', async () => {
      const document = await seedDocument('member', { deletedAt: 1000 });
      expect(await isAllowed(updateDocument(rules.databases.member, document, validChange))).toBe(
        false,
      );
    });

    if (getId === getPerProjectId) {
      test('denies a creation in a project that does not exist', async () => {
        const document = buildDocument('admin', { id: 'admin_missing', projectId: 'missing' });
        expect(await isAllowed(createDocument(rules.databases.admin, document))).toBe(false);
      });
    }

    if (name === 'receipts') {
      test('denies a position that moves back', async () => {
        const document = await seedDocument('member');
        expect(
          await isAllowed(updateDocument(rules.databases.member, document, { readAt: 999 })),
        ).toBe(false);
      });
    }
  },
);
