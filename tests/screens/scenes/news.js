import { createStudio } from '../../../dev/studio/createStudio.js';
import { openTab, tapButton } from '../../e2e/actions.js';
import { openBrief, selectChip, shortlistStory, STORY_TITLE } from '../../e2e/news.js';

const path = '/news';
const createAdmin = async () => (await createStudio()).admin;
const addEntry = page =>
  shortlistStory(page, 'Ira’s line producer is Dev. Offer dailies and the grade.');

export const scenes = [
  { name: 'feed', path, readyText: /stories · Last updated/ },
  { name: 'tamil', path, prepare: page => selectChip(page, 'Tamil'), readyText: /^2 stories/ },
  {
    name: 'no-match',
    path,
    prepare: page => selectChip(page, 'Odia'),
    readyText: 'No stories match',
  },
  { name: 'brief', path, prepare: openBrief, readyText: 'Usually bought at this stage' },
  {
    name: 'shortlist-empty',
    path,
    user: createAdmin,
    prepare: page => openTab(page, 'Shortlist'),
    readyText: 'Nothing shortlisted',
  },
  { name: 'shortlist', path, user: createAdmin, prepare: addEntry, readyText: 'Start a project' },
  {
    name: 'edit',
    path,
    user: createAdmin,
    prepare: async page => {
      await addEntry(page);
      await tapButton(page, 'Edit Aakhri Local');
    },
    readyText: 'Edit opportunity',
  },
  {
    name: 'home-card',
    path,
    user: createAdmin,
    prepare: async page => {
      await page.getByText(/stories · Last updated/).waitFor();
      await tapButton(page, 'Back');
      await page.getByRole('button', { name: STORY_TITLE }).scrollIntoViewIfNeeded();
    },
    readyText: 'All news',
  },
];
