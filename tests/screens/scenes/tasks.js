import { tapButton } from '../../e2e/actions.js';
import { createUserWithLongTitles } from '../../support/createUserWithLongTitles.js';

const TASK_PATH = '/projects/monsoon-tapes/tasks/demo-task-11';

function selectView(name) {
  return page => page.getByRole('radio', { name }).click();
}

export const scenes = [
  { name: 'mine', path: '/tasks', readyText: 'Confirm the CBFC' },
  { name: 'done', path: '/tasks', prepare: selectView('Done'), readyText: 'Share the locked cut' },
  { name: 'team', path: '/tasks', prepare: selectView('Team'), readyText: 'Arun Rao' },
  { name: 'project', path: '/projects/monsoon-tapes/tasks', readyText: 'Arun Rao' },
  { name: 'detail', path: TASK_PATH, readyText: 'Arun Rao' },
  {
    name: 'reassign',
    path: TASK_PATH,
    prepare: page => tapButton(page, 'Reassign'),
    readyText: 'Kabir Shah',
  },
  { name: 'long-titles', path: '/tasks', user: createUserWithLongTitles, readyText: '2 days' },
  { name: 'form', path: '/tasks/new?projectId=monsoon-tapes', readyText: 'Monsoon Tapes' },
];
