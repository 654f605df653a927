import { addProject } from '../../dev/studio/addProject.js';
import { buildProjectPayload } from '../../dev/studio/builders.js';
import { buildMutationRequest, createStudio } from '../../dev/studio/createStudio.js';
import { createId } from '../../functions/domain/ids.js';
import { getProjectPercent } from '../../functions/domain/projects/progress.js';
import { buildTemplateStructure } from '../../functions/domain/templates/buildStructure.js';
import { signInClient } from '../support/client.js';
import { buildNewNode } from '../support/memory/createProjectFixture.js';
import { describeMutationAccess } from './describeMutationAccess.js';

/** `buildFields({ studio, project })` returns the payload without its `projectId`. */
function describeProjectMutation(name, buildFields, minimumRole = 'coordinator') {
  describeMutationAccess(name, {
    minimumRole,
    buildPayload: async context => ({
      projectId: context.project.id,
      ...(await buildFields(context)),
    }),
  });
}

async function addNode({ studio, project }, { type = 'episode', parentId = null, ...fields } = {}) {
  const nodeId = createId();
  const nodes = [buildNewNode(nodeId, fields)];
  await studio.admin.applyMutation('createNodes', { projectId: project.id, parentId, type, nodes });
  return { nodeId };
}

async function addItem({ studio, project: { id } }) {
  const payload = { projectId: id, nodeId: id, idPrefix: id, texts: ['Picture lock'] };
  const [{ document }] = await studio.admin.applyMutation('createChecklistItems', payload);
  return { itemId: document.id };
}

describeMutationAccess('createProject', {
  minimumRole: 'coordinator',
  needsProject: false,
  buildPayload: () => buildProjectPayload(),
});

describeMutationAccess('createProjectFromTemplate', {
  minimumRole: 'coordinator',
  needsProject: false,
  buildPayload: () => {
    const payload = buildProjectPayload();
    return { ...payload, structure: buildTemplateStructure('Series', 1, payload) };
  },
});

describeProjectMutation('updateProject', () => ({
  fields: { deliveryDate: '2099-01-01' },
  shouldShiftDates: true,
}));
describeProjectMutation('setProjectStatus', () => ({ status: 'delivered' }));
describeProjectMutation('archiveProject', () => ({}));
describeProjectMutation('restoreProject', async ({ studio, project }) => {
  await studio.admin.applyMutation('archiveProject', { projectId: project.id });
  return {};
});
describeProjectMutation('addTeamMembers', ({ studio }) => ({ uids: [studio.admin.uid] }));
describeProjectMutation('removeTeamMember', ({ studio }) => ({ uid: studio.admin.uid }));

describeProjectMutation('createNodes', () => ({
  parentId: null,
  type: 'episode',
  nodes: [buildNewNode(createId())],
}));
describeProjectMutation('updateNode', async context => ({
  ...(await addNode(context)),
  fields: { title: 'Pilot' },
}));
describeProjectMutation('deleteNode', addNode);

describeProjectMutation('setDepartmentPercent', ({ project }) => ({
  progressId: `${project.id}-0`,
  percent: 40,
}));
describeProjectMutation('changeDepartments', ({ project }) => ({
  nodeId: project.id,
  idSuffix: 'edit',
  addedNames: ['QC'],
  removedNames: ['Edit'],
}));
describeProjectMutation('setDepartmentLead', ({ studio, project }) => ({
  nodeId: project.id,
  department: 'Edit',
  leadUid: studio.admin.uid,
}));
describeProjectMutation('renameDepartment', ({ project }) => ({
  nodeId: project.id,
  department: 'Edit',
  name: 'Offline',
}));

describeProjectMutation('createChecklistItems', ({ project }) => ({
  nodeId: project.id,
  idPrefix: createId(),
  texts: ['Conform'],
}));
describeProjectMutation('updateChecklistItem', async context => ({
  ...(await addItem(context)),
  text: 'Conform',
}));
describeProjectMutation(
  'setChecklistItemDone',
  async context => ({ ...(await addItem(context)), done: true }),
  'member',
);
describeProjectMutation('deleteChecklistItem', addItem);

describe('deleting a branch with episodes, retried after a lost acknowledgement', () => {
  let studio;
  let project;
  let keptNodeId;
  let results;

  async function addFilledNode(fields) {
    const delivery = {
      title: 'Master',
      format: '',
      recipient: '',
      recipientType: 'client',
      dueDate: project.deliveryDate,
    };
    const { nodeId } = await addNode(
      { studio, project },
      { ...fields, deliveries: [delivery], checklistTexts: ['Conform'] },
    );
    await studio.writeDocument('notes', {
      projectId: project.id,
      nodeId,
      authorUid: studio.admin.uid,
      body: 'Locked',
    });
    return nodeId;
  }

  beforeAll(async () => {
    studio = await createStudio();
    project = await addProject(studio);
    const projectId = project.id;
    const branchId = await addFilledNode({ type: 'branch' });
    await addFilledNode({ parentId: branchId });
    await addFilledNode({ parentId: branchId });
    keptNodeId = await addFilledNode({ type: 'branch' });
    await studio.admin.applyMutation('setDepartmentPercent', {
      projectId,
      progressId: `${keptNodeId}-0`,
      percent: 60,
    });

    const client = await signInClient(studio.admin);
    const batch = {
      orgId: studio.orgId,
      requests: [buildMutationRequest('deleteNode', { projectId, nodeId: branchId })],
    };
    await client.callFunction('applyMutations', batch);
    results = await client.callFunction('applyMutations', batch);
  });

  test('reports the retry as applied', () => {
    expect(results).toMatchObject([{ status: 'applied' }]);
  });

  test.each(['departmentProgress', 'deliveries', 'notes', 'checklistItems'])(
    'leaves no orphan in %s',
    async collection => {
      const nodeIds = (await studio.listDocuments(collection, [])).map(record => record.nodeId);

      expect(new Set(nodeIds.filter(nodeId => nodeId !== project.id))).toEqual(
        new Set([keptNodeId]),
      );
    },
  );

  test('recomputes the progress from the remaining branch', async () => {
    expect(getProjectPercent(project, await studio.listDocuments('nodes', []))).toBe(30);
  });
});
