import { addProject } from '../../../dev/studio/addProject.js';
import { createStudio } from '../../../dev/studio/createStudio.js';
import { fillField, getSheet, tapButton } from '../../e2e/actions.js';
import { addDelivery } from '../../support/deliveries.js';

const EPISODE_PATH = '/projects/monsoon-tapes/Deliveries?nodeId=monsoon-tapes-ep3';
const TVC_PATH = '/projects/chai-masti/Deliveries';
const REJECTED_PATH = '/projects/monsoon-tapes/deliveries/monsoon-tapes-ep3-imf';
const SENT_PATH = '/projects/monsoon-tapes/deliveries/monsoon-tapes-ep3-subtitles';

function tapButtons(...names) {
  return async page => {
    for (const name of names) {
      await tapButton(page, name);
    }
  };
}

async function selectLanguageGroup(page) {
  await tapButton(page, 'Group and filter');
  await page.getByRole('radio', { name: 'Language' }).click();
  await tapButton(getSheet(page, 'Group and filter'), /^Show/);
  await tapButton(page, 'Select all Bengali');
}

async function createAdminWithLongTitles() {
  const studio = await createStudio();
  const { id: projectId } = await addProject(studio, { projectId: 'long-titles' });
  const title = 'காவேரி சாலை தமிழ் டப்பிங் இறுதிக் கலவை '.repeat(2).trim();
  await addDelivery(studio.admin, projectId, { title, recipient: title, dueDate: '2024-03-01' });
  await addDelivery(studio.admin, projectId, { title, status: 'rejected' });
  return studio.admin;
}

export const scenes = [
  {
    name: 'long-titles',
    path: '/projects/long-titles/Deliveries',
    user: createAdminWithLongTitles,
    readyText: '0 of 2 accepted',
  },
  { name: 'timeline', path: EPISODE_PATH, readyText: '2 of 5 accepted' },
  {
    name: 'project',
    path: '/projects/monsoon-tapes/Deliveries',
    user: 'nila',
    readyText: 'Locked cut',
  },
  {
    name: 'filters',
    path: TVC_PATH,
    prepare: tapButtons('Group and filter'),
    readyText: 'Group by',
  },
  { name: 'selection', path: TVC_PATH, prepare: selectLanguageGroup, readyText: '12 selected' },
  {
    name: 'bulk-edits',
    path: TVC_PATH,
    prepare: tapButtons('Select deliveries', 'Select all', 'Change'),
    readyText: 'Set due date',
  },
  { name: 'rejected', path: REJECTED_PATH, readyText: 'Failed platform QC' },
  { name: 'sent', path: SENT_PATH, readyText: 'with the client' },
  {
    name: 'next-version',
    path: REJECTED_PATH,
    prepare: tapButtons('Start v3'),
    readyText: 'New due date',
  },
  {
    name: 'rejection',
    path: SENT_PATH,
    prepare: async page => {
      await tapButton(page, 'Rejected');
      await fillField(page, 'QC notes', '00:04:10:02 Line runs to 3 rows\n12:41 - தலைப்பு தவறு');
    },
    readyText: '2 notes',
  },
  {
    name: 'note-tasks',
    path: REJECTED_PATH,
    prepare: tapButtons('Make tasks'),
    readyText: 'Priority',
  },
  {
    name: 'form',
    path: EPISODE_PATH,
    prepare: tapButtons('Add deliveries', /^New delivery/),
    readyText: 'Due time',
  },
  {
    name: 'matrix',
    path: TVC_PATH,
    prepare: async page => {
      await tapButtons('Add deliveries', /^Delivery matrix/)(page);
      for (const name of ['Tamil', 'Marathi', '30 s', '10 s', '16:9', '4:5']) {
        await page.getByRole('checkbox', { name, exact: true }).click();
      }
    },
    readyText: '7 deliveries to create',
  },
  {
    name: 'no-match',
    path: TVC_PATH,
    prepare: async page => {
      await page.getByRole('radio', { name: 'Open' }).click();
      await tapButton(page, 'Group and filter');
      await page.getByRole('checkbox', { name: 'Accepted', exact: true }).click();
      await tapButton(page, 'Show 0 deliveries');
    },
    readyText: 'No deliveries match',
  },
  {
    name: 'add',
    path: TVC_PATH,
    prepare: tapButtons('Add deliveries'),
    readyText: 'One file or package',
  },
  { name: 'empty', path: '/projects/gilli-golu/Deliveries', readyText: 'No deliveries yet' },
];
