import { addProject, getRelativeDate } from '../../../dev/studio/addProject.js';
import { createStudio } from '../../../dev/studio/createStudio.js';
import {
  addResource,
  buildBookingPayload,
  buildInterval,
} from '../../../dev/studio/scheduleBuilders.js';
import { pickDate, pickOption, tapButton } from '../../e2e/actions.js';

const path = '/schedules';
const LONG_TITLE = 'இறுதிக் கலவை மற்றும் இயக்குநர் மதிப்பாய்வு, இரண்டாம் பாகம், தமிழ் டப்பிங் பதிப்பு'.slice(
  0,
  80,
);

const selectView = (page, name) => page.getByRole('radio', { name, exact: true }).click();

async function createRestrictedMember() {
  const studio = await createStudio();
  const member = await studio.addMember({ displayName: 'Arun Rao' });
  const resourceId = await addResource(studio.admin, LONG_TITLE.slice(0, 40));
  for (const [team, startHour] of [
    [[member], 9],
    [[], 14],
  ]) {
    const { id: projectId } = await addProject(studio, { name: LONG_TITLE, team });
    const intervals = [buildInterval(getRelativeDate(), startHour, startHour + 3)];
    const payload = {
      projectId,
      resourceId,
      uid: team[0]?.uid ?? null,
      title: LONG_TITLE,
      intervals,
    };
    await studio.admin.applyMutation('createBooking', buildBookingPayload(payload));
  }
  return member;
}

export const scenes = [
  { name: 'day', path, readyText: 'Mix Room' },
  { name: 'week', path, prepare: page => selectView(page, 'Week'), readyText: 'Suite 1' },
  { name: 'lanes', path, prepare: page => selectView(page, 'Lanes'), readyText: 'VFX Bay' },
  {
    name: 'lane-sheet',
    path,
    prepare: async page => {
      await selectView(page, 'Lanes');
      await tapButton(page, /^DI Theatre, Free/);
    },
    readyText: 'Overnight DCP render',
  },
  {
    name: 'month',
    path,
    prepare: page => tapButton(page, /go to a date/),
    readyText: /^Go to a date$/,
  },
  { name: 'hidden-project', path, user: createRestrictedMember, readyText: 'Busy' },
  {
    name: 'empty',
    path,
    user: async () => (await createStudio()).admin,
    readyText: 'Nothing booked',
  },
  {
    name: 'booking',
    path,
    prepare: page => tapButton(page, /Ep 6 offline/),
    readyText: 'Booked by',
  },
  {
    name: 'form',
    path,
    prepare: async page => {
      await tapButton(page, 'New booking');
      await pickOption(page, 'Project', 'Gilli & Golu');
    },
    readyText: 'Someone missing?',
  },
  {
    name: 'conflict',
    path,
    prepare: async page => {
      await tapButton(page, 'New booking');
      await pickOption(page, 'Project', 'Monsoon Tapes');
      await pickOption(page, 'Room', 'Suite 2');
      await pickDate(page, 'Start date', getRelativeDate());
      await pickDate(page, 'End date', getRelativeDate());
      await pickDate(page, 'Start time', '11:00');
      await pickDate(page, 'End time', '13:00');
      await tapButton(page, 'Book');
    },
    readyText: 'Resource already booked',
  },
  { name: 'rooms', path: '/rooms', readyText: 'Dubbing Booth' },
  {
    name: 'room-form',
    path: '/rooms',
    prepare: page => tapButton(page, 'New room'),
    readyText: 'Save room',
  },
];
