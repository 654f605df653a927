import { buildProjectPayload } from '../../../dev/studio/builders.js';
import { isLiveDocument } from '../../../functions/domain/changes.js';
import { summarizeProgress } from '../../../functions/domain/projects/progress.js';
import { ACTIVE_STATUSES } from '../../../functions/domain/projects/status.js';
import { buildTemplateStructure } from '../../../functions/domain/templates/buildStructure.js';

const DEPARTMENTS = ['Edit', 'Sound', 'QC'];
const NODE_COLLECTIONS = ['departmentProgress', 'deliveries', 'checklistItems', 'notes', 'tasks'];

function pickProjectKey({ pickDocument }) {
  return { projectId: pickDocument('projects').id };
}

function pickKey({ pickDocument }, collection, idField) {
  const { id, projectId } = pickDocument(collection);
  return { projectId, [idField]: id };
}

/** `{ projectId, nodeId }` of a node or of a project itself. */
function pickScope(context) {
  return pickKey(context, context.pickOne(['projects', 'nodes']), 'nodeId');
}

function buildNodesPayload(context) {
  const { projectId, nodeId } = pickScope(context);
  const parentId = nodeId === projectId ? null : nodeId;
  const node = {
    nodeId: context.createId(),
    title: 'Pilot',
    number: context.pickInteger(1, 4),
    dueDate: '2027-02-01',
  };
  return {
    projectId,
    parentId,
    type: parentId ? 'episode' : context.pickOne(['branch', 'episode']),
    nodes: [node],
  };
}

export const edits = {
  createProject: ({ createId }) => buildProjectPayload({ projectId: createId() }),
  createProjectFromTemplate: ({ createId }) => {
    const payload = buildProjectPayload({ projectId: createId() });
    return { ...payload, structure: buildTemplateStructure('Animation', 1, payload) };
  },
  openProject: pickProjectKey,
  updateProject: context => ({
    ...pickProjectKey(context),
    fields: context.pickOne([
      { name: 'Kaveri Road' },
      { deliveryDate: '2027-03-08' },
      { deliveryDate: '2027-02-22' },
    ]),
    shouldShiftDates: context.pickOne([true, false]),
  }),
  setProjectStatus: context => ({
    ...pickProjectKey(context),
    status: context.pickOne(ACTIVE_STATUSES),
  }),
  archiveProject: pickProjectKey,
  restoreProject: pickProjectKey,
  addTeamMembers: context => ({
    ...pickProjectKey(context),
    uids: [context.pickDocument('members').uid],
  }),
  removeTeamMember: ({ pickDocument, pickOne }) => {
    const project = pickDocument('projects');
    return { projectId: project.id, uid: pickOne(project.memberIds) };
  },

  createNodes: buildNodesPayload,
  updateNode: context => ({
    ...pickKey(context, 'nodes', 'nodeId'),
    fields: context.pickOne([
      { title: 'Finale' },
      { number: context.pickInteger(1, 4) },
      { dueDate: null },
    ]),
  }),
  deleteNode: context => pickKey(context, 'nodes', 'nodeId'),

  setDepartmentPercent: context => ({
    ...pickKey(context, 'departmentProgress', 'progressId'),
    percent: context.pickInteger(0, 100),
  }),
  changeDepartments: context => ({
    ...pickScope(context),
    idSuffix: context.createId(),
    addedNames: [context.pickOne(DEPARTMENTS)],
    removedNames: context.pickOne([[], [context.pickOne(DEPARTMENTS)]]),
  }),
  setDepartmentLead: context => ({
    ...pickScope(context),
    department: context.pickOne(DEPARTMENTS),
    leadUid: context.pickDocument('members').uid,
  }),
  renameDepartment: context => ({
    ...pickScope(context),
    department: context.pickOne(DEPARTMENTS),
    name: context.pickOne(DEPARTMENTS),
  }),

  createNote: context => ({
    ...pickScope(context),
    noteId: context.createId(),
    body: 'Picture is locked.',
  }),
  updateNote: context => ({
    ...pickKey(context, 'notes', 'noteId'),
    body: `Cut ${context.pickInteger(1, 9)} is locked.`,
  }),
  deleteNote: context => pickKey(context, 'notes', 'noteId'),

  createChecklistItems: context => ({
    ...pickScope(context),
    idPrefix: context.createId(),
    texts: ['Conform', 'Loudness'],
  }),
  updateChecklistItem: context => ({
    ...pickKey(context, 'checklistItems', 'itemId'),
    text: 'Picture lock',
  }),
  setChecklistItemDone: context => ({
    ...pickKey(context, 'checklistItems', 'itemId'),
    done: context.pickOne([true, false]),
  }),
  deleteChecklistItem: context => pickKey(context, 'checklistItems', 'itemId'),
};

function listLiveDocuments(server, collection, filters) {
  return server.queryDocuments(collection, filters).filter(isLiveDocument);
}

export const invariants = {
  'no record belongs to a deleted node': server => {
    const orphans = NODE_COLLECTIONS.flatMap(collection =>
      listLiveDocuments(server, collection),
    ).filter(
      ({ nodeId, projectId }) =>
        nodeId !== projectId && !isLiveDocument(server.readDocument('nodes', nodeId)),
    );
    expect(orphans).toEqual([]);
  },
  'a node stores the mean of its departments': server => {
    listLiveDocuments(server, 'nodes').forEach(node => {
      const records = listLiveDocuments(server, 'departmentProgress', [['nodeId', '==', node.id]]);
      expect(node.percent).toBe(summarizeProgress(records).percent);
    });
  },
};
