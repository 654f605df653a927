import { addMessages } from '../../dev/studio/addMessages.js';
import { addProject, getRelativeDate } from '../../dev/studio/addProject.js';
import { createStudio } from '../../dev/studio/createStudio.js';
import { buildMessage } from '../../dev/studio/messageBuilders.js';
import { HOUR_MS } from '../../functions/domain/dates.js';
import { createId } from '../../functions/domain/ids.js';
import { REPORT_FORMATS, REPORT_TYPE_LABELS } from '../../functions/domain/reports/schemas.js';
import { signInClient } from '../support/client.js';
import { buildReportRequest } from '../support/reportBuilders.js';
import { addTask } from '../support/tasks.js';

let studio;
let client;
let projectId;
let taskKey;

async function exportReport(type, format) {
  const period = { from: getRelativeDate(-1), to: getRelativeDate() };
  const request = buildReportRequest({ type, projectId, ...period });
  const payload = { reportId: createId(), request, format };
  return fetch((await client.runCommand('exportReport', payload)).file.url);
}

describe('after the removal of a lead with a task, a message and a running timer', () => {
  beforeAll(async () => {
    studio = await createStudio();
    const lead = await studio.addMember({ displayName: 'Arun Rao' });
    const project = await addProject(studio, { team: [lead] });
    projectId = project.id;
    await studio.admin.applyMutation('setDepartmentLead', {
      projectId,
      nodeId: projectId,
      department: 'Edit',
      leadUid: lead.uid,
    });
    taskKey = await addTask(studio.admin, project, lead);
    await addMessages(studio, [buildMessage({ projectId, senderUid: lead.uid })]);
    await lead.applyMutation(
      'startTimer',
      { projectId, entryId: 'timer', note: 'Conform' },
      { occurredAt: Date.now() - HOUR_MS },
    );
    client = await signInClient(studio.admin);
    await client.runCommand('removeMember', { uid: lead.uid });
  });

  test.each(
    Object.keys(REPORT_TYPE_LABELS).flatMap(type => REPORT_FORMATS.map(format => [type, format])),
  )('the %s report exports as %s', async (type, format) => {
    expect((await exportReport(type, format)).status).toBe(200);
  });

  test('the hours report includes the stopped timer under the lead’s name', async () => {
    expect(await (await exportReport('hours', 'csv')).text()).toMatch(/Arun Rao.*Conform/);
  });

  test('the task can be reassigned', async () => {
    const fields = { assigneeUid: studio.admin.uid };
    await studio.admin.applyMutation('updateTask', { ...taskKey, fields });
    expect(await studio.readDocument('tasks', taskKey.taskId)).toMatchObject(fields);
  });
});
