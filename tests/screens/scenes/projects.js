import { addProject, getRelativeDate } from '../../../dev/studio/addProject.js';
import { createStudio } from '../../../dev/studio/createStudio.js';
import { fillField, openTab, pickDate, pickOption, tapButton } from '../../e2e/actions.js';
import { addRefusedNote } from '../../support/refusedNote.js';

const SERIES_PATH = '/projects/monsoon-tapes';
const EPISODE_PATH = `${SERIES_PATH}?nodeId=monsoon-tapes-ep3`;

async function tapButtons(page, ...names) {
  for (const name of names) {
    await tapButton(page, name);
  }
}

const chooseRadio = (page, name) => page.getByRole('radio', { name }).click();

const LONG_TITLE = 'மழைக்கால நாடாக்கள் ஒரு நீண்ட பயணத்தின் கதை இரண்டாம் பாகம் இயக்குநரின் பதிப்பு';

/** The admin of a new studio whose project `long` has a branch with an episode, all with long names. */
async function createLongTitleAdmin() {
  const studio = await createStudio();
  const { id: projectId } = await addProject(studio, {
    projectId: 'long',
    name: LONG_TITLE,
    departments: ['Edit', 'Titles & Subtitles'],
  });
  const addNode = (type, parentId, fields) =>
    studio.admin.applyMutation('createNodes', {
      projectId,
      type,
      parentId,
      nodes: [{ nodeId: type, title: LONG_TITLE, number: null, dueDate: null, ...fields }],
    });
  await addNode('branch', null);
  await addNode('episode', 'branch', { number: 1, dueDate: getRelativeDate(2) });
  return studio.admin;
}

async function createEmptyArchiveAdmin() {
  const studio = await createStudio();
  await addProject(studio, { projectId: 'empty', departments: [] });
  await studio.admin.applyMutation('archiveProject', { projectId: 'empty' });
  return studio.admin;
}

function buildRefusedNoteScene() {
  let admin;
  return {
    name: 'refused-note',
    path: '/projects/long/Notes?nodeId=episode',
    user: async () => (admin = await createLongTitleAdmin()),
    prepare: async page => {
      await addRefusedNote(page, admin, { id: 'long' });
      await tapButton(page, 'Edit');
    },
    readyText: 'Episode or branch',
  };
}

export const scenes = [
  { name: 'long-title', path: '/projects/long', user: createLongTitleAdmin, readyText: 'No lead' },
  {
    name: 'long-title-episode',
    path: '/projects/long?nodeId=episode',
    user: createLongTitleAdmin,
    readyText: 'No lead',
  },
  {
    name: 'archived',
    path: '/projects/empty',
    user: createEmptyArchiveAdmin,
    readyText: 'No departments yet',
  },
  {
    name: 'team-complete',
    path: '/projects/long/team',
    user: createLongTitleAdmin,
    prepare: page => tapButton(page, 'Add people'),
    readyText: 'Everyone is on this team',
  },
  {
    name: 'list-empty',
    path: '/projects',
    user: async () => (await createStudio()).admin,
    readyText: 'No projects yet',
  },
  { name: 'unavailable', path: '/projects/deleted', readyText: 'Not available' },
  {
    name: 'notes-empty',
    path: '/projects/gilli-golu/Notes?nodeId=gilli-golu-ep9',
    readyText: 'No notes yet',
  },
  {
    name: 'checklist-empty',
    path: '/projects/gilli-golu/Checklists?nodeId=gilli-golu-ep9',
    readyText: 'Nothing to check yet',
  },
  buildRefusedNoteScene(),
  {
    name: 'edit-episode',
    path: EPISODE_PATH,
    prepare: page => tapButtons(page, 'More actions', 'Edit episode'),
    readyText: 'Episode number',
  },
  { name: 'list', path: '/projects', readyText: /8 episodes/ },
  {
    name: 'list-no-match',
    path: '/projects',
    prepare: async page => {
      await tapButton(page, 'Filter by status');
      await chooseRadio(page, 'Delivered');
    },
    readyText: 'No matching projects',
  },
  { name: 'detail', path: SERIES_PATH, readyText: 'Ep 3' },
  { name: 'detail-paged', path: '/projects/gilli-golu', user: 'sameer', readyText: 'Ep 3' },
  { name: 'detail-without-nodes', path: '/projects/chai-masti', readyText: 'Adaptations' },
  { name: 'episode', path: EPISODE_PATH, user: 'tara', readyText: 'Tara Bose' },
  {
    name: 'percent',
    path: SERIES_PATH,
    prepare: page => tapButton(page, /^Episode 4, VFX/),
    readyText: 'Percent done',
  },
  {
    name: 'departments',
    path: '/projects/kaveri-road',
    prepare: page => tapButton(page, 'Edit departments'),
    readyText: 'Another department',
  },
  {
    name: 'menu',
    path: SERIES_PATH,
    prepare: page => tapButton(page, 'More actions'),
    readyText: 'Archive project',
  },
  {
    name: 'notes',
    path: SERIES_PATH,
    user: 'kabir',
    prepare: page => openTab(page, 'Notes'),
    readyText: /Show LUT/,
  },
  { name: 'checklist', path: `${EPISODE_PATH}&tab=Checklists`, readyText: 'Picture lock' },
  { name: 'checklists', path: `${SERIES_PATH}/Checklists`, readyText: '3 of 5 done' },
  { name: 'team', path: `${SERIES_PATH}/team`, readyText: /Leads Edit/ },
  {
    name: 'form',
    path: '/projects',
    prepare: page => tapButton(page, 'New project'),
    readyText: 'Start from',
  },
  {
    name: 'form-template',
    path: '/projects',
    prepare: async page => {
      await tapButton(page, 'New project');
      await chooseRadio(page, 'Series');
      await chooseRadio(page, 'Series template');
      await page.getByRole('checkbox', { name: 'QC' }).scrollIntoViewIfNeeded();
    },
    readyText: 'What’s included',
  },
  {
    name: 'shift-dates',
    path: SERIES_PATH,
    prepare: async page => {
      await tapButtons(page, 'More actions', 'Edit project');
      await pickDate(page, 'Delivery date', getRelativeDate(46));
      await tapButton(page, 'Save');
    },
    readyText: 'Keep their dates',
  },
  {
    name: 'new-episodes',
    path: SERIES_PATH,
    prepare: async page => {
      await tapButtons(page, 'Add episodes or a branch', /^Add episodes One/);
      await chooseRadio(page, 'Several episodes');
      await fillField(page, 'To episode', '12');
      await pickOption(page, 'Copy structure from', 'Episode 3');
    },
    readyText: 'What’s included',
  },
  {
    name: 'first-branch',
    path: '/projects/chai-masti',
    prepare: page => tapButton(page, 'Add a branch'),
    readyText: 'Progress so far',
  },
];
