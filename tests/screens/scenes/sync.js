import { addProject } from '../../../dev/studio/addProject.js';
import { createStudio } from '../../../dev/studio/createStudio.js';
import { openTab, tapButton } from '../../e2e/actions.js';
import { setAirplaneMode, setNetworkConditions } from '../../support/devices.js';
import { addOfflineNote, addRefusedNote } from '../../support/refusedNote.js';

/** A scene on the Notes tab of a new studio. `prepare` receives the page, its admin and the project. */
function buildNotesScene({ prepare, ...scene }) {
  const projectId = 'kaveri-road';
  let studio;
  return {
    ...scene,
    changesDevice: true,
    path: `/projects/${projectId}?tab=Notes`,
    async user() {
      studio = await createStudio();
      await addProject(studio, { projectId, name: 'Kaveri Road' });
      return studio.admin;
    },
    prepare: page => prepare(page, studio.admin, { id: projectId }),
  };
}

/** A scene on Support, which no other screen loads, opened after `breakConnection(page)`. */
function buildUnloadedScene({ breakConnection, ...scene }) {
  return {
    ...scene,
    changesDevice: true,
    async prepare(page) {
      await openTab(page, 'Profile');
      await breakConnection(page);
      await tapButton(page, /^Contact support/);
    },
  };
}

export const scenes = [
  { name: 'saved', path: '/unsaved', readyText: 'Everything is saved' },
  buildNotesScene({ name: 'offline-banner', prepare: addOfflineNote, readyText: 'Reel 4' }),
  buildNotesScene({
    name: 'waiting',
    prepare: page => addOfflineNote(page).then(() => tapButton(page, 'View')),
    readyText: 'New note',
  }),
  buildNotesScene({ name: 'not-saved', prepare: addRefusedNote, readyText: 'Discard' }),
  buildUnloadedScene({
    name: 'offline',
    breakConnection: page => setAirplaneMode(page, true),
    readyText: 'Not on this phone yet',
  }),
  buildUnloadedScene({
    name: 'loading',
    breakConnection: page => setNetworkConditions(page, { mode: 'hung' }),
    readyText: 'Contact support',
  }),
  buildUnloadedScene({
    name: 'error',
    // The rules deny every query on `locks`.
    breakConnection: page =>
      page.route(/Firestore\/Listen/, route =>
        route.continue({
          postData: route.request().postData()?.replace('supportTickets', 'locks'),
        }),
      ),
    readyText: 'Couldn’t load this',
  }),
];
