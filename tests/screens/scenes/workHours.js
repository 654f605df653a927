import { addProject } from '../../../dev/studio/addProject.js';
import { createStudio } from '../../../dev/studio/createStudio.js';
import { HOUR_MS } from '../../../functions/domain/dates.js';
import { fillField, tapButton } from '../../e2e/actions.js';

const TAMIL_TITLE = 'காவேரி சாலையில் ஒரு மழைக்கால இரவு: இயக்குநரின் முழுமையான இறுதிப் பதிப்பு';

async function createUserWithLongTimer() {
  const studio = await createStudio();
  const project = await addProject(studio, { name: TAMIL_TITLE });
  const timerKey = { projectId: project.id, entryId: 'timer' };
  const startTime = { occurredAt: Date.now() - 50 * HOUR_MS };
  await studio.admin.applyMutation('startTimer', { ...timerKey, note: TAMIL_TITLE }, startTime);
  await studio.admin.applyMutation('stopTimer', timerKey);
  return studio.admin;
}

export const scenes = [
  {
    name: 'running',
    path: '/hours',
    user: 'nila',
    prepare: page => tapButton(page, 'Previous week'),
    readyText: 'Last 20 weeks',
  },
  { name: 'idle', path: '/hours', readyText: 'Last 20 weeks' },
  {
    name: 'empty',
    path: '/hours',
    user: async () => (await createStudio()).admin,
    readyText: 'No hours this week',
  },
  {
    name: 'review',
    path: '/hours',
    user: createUserWithLongTimer,
    readyText: 'A timer ran for a long time',
  },
  {
    name: 'edit',
    path: '/hours',
    user: createUserWithLongTimer,
    prepare: page => tapButton(page, 'Review'),
    readyText: 'Edit hours',
  },
  {
    name: 'start',
    path: '/hours',
    prepare: async page => {
      await page.getByText('Last 20 weeks').waitFor();
      await tapButton(page, 'Start timer');
    },
    readyText: 'Start a timer',
  },
  {
    name: 'form-error',
    path: '/hours',
    prepare: async page => {
      await tapButton(page, 'Log hours');
      await fillField(page, 'Time', '1500');
      await tapButton(page, 'Save');
    },
    readyText: 'Enter between 1 minute and 24 hours',
  },
  {
    name: 'team',
    path: '/hours/team',
    prepare: page => page.getByRole('radio', { name: 'Last week' }).click(),
    readyText: 'Arun Rao',
  },
  {
    name: 'person',
    path: '/hours/team',
    prepare: page => tapButton(page, /Nila Prakash/),
    readyText: 'Today',
  },
];
