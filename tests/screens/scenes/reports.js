import { addProject } from '../../../dev/studio/addProject.js';
import { createStudio } from '../../../dev/studio/createStudio.js';
import { fillField, pickDate, tapButton } from '../../e2e/actions.js';
import { signInClient } from '../../support/client.js';
import { setAirplaneMode } from '../../support/devices.js';
import { buildReportRequest } from '../../support/reportBuilders.js';

const SERIES_PATH = '/reports?projectId=monsoon-tapes';
const TAMIL_TITLE = 'ஸ்ரீ தமிழ் டப்பிங் '.repeat(5).slice(0, 80);

async function createUserWithHistory() {
  const studio = await createStudio();
  const project = await addProject(studio, { name: TAMIL_TITLE });
  const client = await signInClient(studio.admin);
  const exports = [
    { format: 'csv', request: buildReportRequest({ type: 'hours' }) },
    {
      format: 'pdf',
      request: buildReportRequest({ type: 'project_status', projectId: project.id }),
    },
  ];
  for (const payload of exports) {
    await client.runCommand('exportReport', { reportId: `${payload.format}1`, ...payload });
  }
  return studio.admin;
}

function buildPreviewScene(name, typeName, readyText, prepareForm) {
  async function prepareScene(page) {
    await tapButton(page, typeName);
    await prepareForm?.(page);
    await tapButton(page, 'Preview');
  }
  return { name, path: SERIES_PATH, prepare: prepareScene, readyText };
}

export const scenes = [
  { name: 'start', path: '/reports', readyText: 'No exports yet' },
  { name: 'history', path: '/reports', user: createUserWithHistory, readyText: 'Hours · CSV' },
  {
    name: 'form',
    path: SERIES_PATH,
    prepare: page => tapButton(page, /^Project status/),
    readyText: 'Include QC reasons',
  },
  buildPreviewScene('status', /^Project status/, 'Overall progress', page =>
    fillField(page, 'Covering note', 'Episodes 1 and 2 are through QC.'),
  ),
  {
    name: 'episodes',
    path: SERIES_PATH,
    prepare: async page => {
      await tapButton(page, /^Project status/);
      await tapButton(page, 'Preview');
      await page.getByText('Progress by episode').evaluate(node => node.scrollIntoView());
    },
    readyText: 'Episode 3',
  },
  {
    ...buildPreviewScene('offline', /^Hours/, 'Couldn’t prepare the report', page =>
      setAirplaneMode(page, true),
    ),
    changesDevice: true,
  },
  buildPreviewScene('deliveries', /^Deliveries/, 'awaiting a reply'),
  buildPreviewScene('hours', /^Hours/, 'Total time'),
  buildPreviewScene('no-data', /^Hours/, 'No data', page => pickDate(page, 'To', '2020-01-31')),
];
