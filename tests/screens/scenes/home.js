import { createStudio } from '../../../dev/studio/createStudio.js';
import { createUserWithLongTitles } from '../../support/createUserWithLongTitles.js';

export const scenes = [
  { name: 'admin', readyText: 'was rejected' },
  { name: 'member', user: 'nila', readyText: '% · Due' },
  {
    name: 'first-project',
    user: async () => (await createStudio()).admin,
    readyText: 'Create first project',
  },
  {
    name: 'no-projects',
    user: async () => (await createStudio()).addMember(),
    readyText: 'No projects yet',
  },
  { name: 'long-titles', user: createUserWithLongTitles, readyText: 'Task 2 days overdue' },
  { name: 'attention', path: '/attention', readyText: 'was rejected' },
  { name: 'activity', path: '/projects/monsoon-tapes/activity', readyText: 'Kabir Shah' },
];
