import { buildProjectPayload } from '../../../dev/studio/builders.js';
import { isLiveDocument } from '../../../functions/domain/changes.js';
import { getProjectPercent } from '../../../functions/domain/projects/progress.js';
import { createMemoryServer } from './createMemoryServer.js';

export const PROJECT_ID = 'series';

/** A `nodes` item of a `createNodes` payload. */
export function buildNewNode(nodeId, overrides = {}) {
  return { nodeId, title: nodeId, number: null, dueDate: null, ...overrides };
}

/** A memory server with a coordinator's project, whose departments are Edit and Sound. */
export async function createProjectFixture() {
  const server = createMemoryServer();
  const coordinator = await server.addMember({ role: 'coordinator', displayName: 'Kabir Shah' });
  await coordinator.applyMutation('createProject', buildProjectPayload({ projectId: PROJECT_ID }));

  const applyMutation = (name, payload, user = coordinator) =>
    user.applyMutation(name, { projectId: PROJECT_ID, ...payload });
  const listDocuments = (collection, filters) =>
    server.queryDocuments(collection, filters).filter(isLiveDocument);
  const listProgress = nodeId => listDocuments('departmentProgress', [['nodeId', '==', nodeId]]);
  const readProject = () => server.readDocument('projects', PROJECT_ID);

  async function addTeamMember(details) {
    const member = await server.addMember(details);
    await applyMutation('addTeamMembers', { uids: [member.uid] });
    return member;
  }

  return {
    server,
    coordinator,
    applyMutation,
    listDocuments,
    listProgress,
    readProject,
    addTeamMember,
    addNode: (type, nodeId, { parentId = null, progressDestination, ...fields } = {}) =>
      applyMutation('createNodes', {
        type,
        parentId,
        progressDestination,
        nodes: [buildNewNode(nodeId, fields)],
      }),
    addRecord: (collection, fields) =>
      server.writeDocument(collection, { projectId: PROJECT_ID, ...fields }),
    setPercent: (progressId, percent, user) =>
      applyMutation('setDepartmentPercent', { progressId, percent }, user),
    getPercents: nodeId =>
      Object.fromEntries(listProgress(nodeId).map(record => [record.department, record.percent])),
    getProjectPercent: () => getProjectPercent(readProject(), listDocuments('nodes')),
  };
}

/** Returns an object that holds a new project fixture during each test of the calling file. */
export function setUpProjectFixture() {
  const fixture = {};
  beforeEach(async () => {
    Object.assign(fixture, await createProjectFixture());
  });
  return fixture;
}
