import { createStudio } from '../../../dev/studio/createStudio.js';
import { fillField, tapButton } from '../../e2e/actions.js';

const REGISTER_PATH = '/data-centre';
const OVERDUE_DRIVE_PATH = '/data-centre/kaveri-road/hdd-011';
const SHELVED_DRIVE_PATH = '/data-centre/kaveri-road/hdd-009';

export const scenes = [
  { name: 'register', path: REGISTER_PATH, readyText: 'HDD-011' },
  {
    name: 'empty',
    path: REGISTER_PATH,
    user: async () => (await createStudio()).admin,
    readyText: 'No drives yet',
  },
  {
    name: 'no-match',
    path: REGISTER_PATH,
    prepare: page => fillField(page, 'Search drives', 'LTO-99'),
    readyText: 'No drives match',
  },
  { name: 'overdue', path: OVERDUE_DRIVE_PATH, readyText: 'Custody history' },
  {
    name: 'check-in',
    path: OVERDUE_DRIVE_PATH,
    prepare: page => tapButton(page, 'Check in'),
    readyText: 'Check in HDD-011',
  },
  { name: 'drive', path: SHELVED_DRIVE_PATH, readyText: 'Custody history' },
  {
    name: 'check-out',
    path: SHELVED_DRIVE_PATH,
    prepare: async page => {
      await tapButton(page, 'Check out');
      await page.getByRole('radio', { name: 'Outside vendor' }).click();
    },
    readyText: 'Docket number',
  },
  {
    name: 'form',
    path: SHELVED_DRIVE_PATH,
    prepare: page => tapButton(page, 'Edit drive'),
    readyText: 'Size in GB',
  },
];
