import { tapButton } from '../../e2e/actions.js';

const path = '/team-log';

export const scenes = [
  { name: 'feed', path, user: 'kabir', readyText: 'Ep 5 is locked' },
  {
    name: 'form',
    path,
    prepare: page => tapButton(page, 'New log entry'),
    readyText: 'Save entry',
  },
  {
    name: 'no-match',
    path,
    prepare: async page => {
      await tapButton(page, 'Person');
      await page.getByRole('radio', { name: 'Tara Bose' }).click();
      await tapButton(page, 'All projects');
      await page.getByRole('radio', { name: 'Chai Masti' }).click();
    },
    readyText: 'No entries match',
  },
];
