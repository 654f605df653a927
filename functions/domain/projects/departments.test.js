import {
  PROJECT_ID,
  setUpProjectFixture,
} from '../../../tests/support/memory/createProjectFixture.js';
import { sortNodes } from './nodes.js';
import { buildProgressTable } from './progressTable.js';

const fixture = setUpProjectFixture();

beforeEach(async () => {
  await fixture.addNode('episode', 'ep1', { number: 1 });
  await fixture.addNode('episode', 'ep2', { number: 2 });
});

function changeDepartments(nodeId, changes) {
  return fixture.applyMutation('changeDepartments', {
    nodeId,
    idSuffix: 'edit',
    addedNames: [],
    removedNames: [],
    ...changes,
  });
}

function setLead(nodeId, leadUid) {
  return fixture.applyMutation('setDepartmentLead', { nodeId, department: 'Edit', leadUid });
}

test('a department that is added to the project reaches every episode', async () => {
  await changeDepartments(PROJECT_ID, { addedNames: ['QC'] });

  expect(fixture.readProject().departments).toEqual(['Edit', 'Sound', 'QC']);
  expect(fixture.getPercents('ep2')).toEqual({ Edit: 0, Sound: 0, QC: 0 });
});

test('a name that differs only in case is not added again', async () => {
  await changeDepartments('ep1', { addedNames: ['EDIT'] });

  expect(fixture.listProgress('ep1')).toHaveLength(2);
});

test('a department that one episode drops stays in the others', async () => {
  await changeDepartments('ep1', { removedNames: ['Sound'] });

  expect([fixture.getPercents('ep1'), fixture.getPercents('ep2')]).toEqual([
    { Edit: 0 },
    { Edit: 0, Sound: 0 },
  ]);
});

test('removing a department recomputes the percent', async () => {
  await fixture.setPercent('ep1-0', 80);

  await changeDepartments(PROJECT_ID, { removedNames: ['Sound'] });

  expect(fixture.getProjectPercent()).toBe(40);
});

test('refuses a 21st department', async () => {
  const addedNames = Array.from({ length: 19 }, (_, index) => `Unit ${index}`);

  await expect(changeDepartments('ep1', { addedNames })).rejects.toMatchObject({ code: 'invalid' });
});

test('a renamed department keeps its progress', async () => {
  await fixture.setPercent('ep1-0', 80);

  await fixture.applyMutation('renameDepartment', {
    nodeId: PROJECT_ID,
    department: 'Edit',
    name: 'Offline',
  });

  expect(fixture.getPercents('ep1')).toEqual({ Offline: 80, Sound: 0 });
});

test('refuses to rename a department to the name of another', async () => {
  await expect(
    fixture.applyMutation('renameDepartment', { nodeId: 'ep1', department: 'Edit', name: 'sound' }),
  ).rejects.toMatchObject({ details: { field: 'name' } });
});

test('a lead sets the percent of their own department only', async () => {
  const lead = await fixture.addTeamMember();
  await setLead('ep1', lead.uid);

  await fixture.setPercent('ep1-0', 30, lead);

  await expect(fixture.setPercent('ep2-0', 30, lead)).rejects.toMatchObject({ code: 'forbidden' });
});

test('refuses a lead who is not on the team', async () => {
  const { uid } = await fixture.server.addMember();

  await expect(setLead('ep1', uid)).rejects.toMatchObject({ code: 'not_on_team' });
});

test('leaving the team clears the lead everywhere', async () => {
  const { uid } = await fixture.addTeamMember();
  await setLead(PROJECT_ID, uid);

  await fixture.applyMutation('removeTeamMember', { uid });

  expect(fixture.listDocuments('departmentProgress', [['leadUid', '==', uid]])).toEqual([]);
  expect(fixture.listDocuments('nodes', [['leadUids', 'array-contains', uid]])).toEqual([]);
});

test('the table averages a department over the episodes that have it', async () => {
  await fixture.setPercent('ep2-1', 70);
  await changeDepartments('ep1', { removedNames: ['Sound'] });

  const { departments, rows } = buildProgressTable({
    project: fixture.readProject(),
    nodeId: PROJECT_ID,
    nodes: sortNodes(fixture.listDocuments('nodes')),
    progressRecords: fixture.listDocuments('departmentProgress'),
  });

  expect(departments[1]).toMatchObject({ name: 'Sound', percent: 70, record: null });
  expect(rows.map(row => row.cells[1]?.percent)).toEqual([undefined, 70]);
});
