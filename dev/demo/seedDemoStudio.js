import '../useEmulators.js';
import { DAY_MS } from '../../functions/domain/dates.js';
import { ensureAccount } from '../../functions/src/signIn/sessions.js';
import { addProject, getRelativeDate } from '../studio/addProject.js';
import { createStudio } from '../studio/createStudio.js';
import { DEMO_PEOPLE } from './people.js';
import { seedChat } from './seedChat.js';
import { seedDataCentre } from './seedDataCentre.js';
import { seedDeliveries } from './seedDeliveries.js';
import { seedNews } from './seedNews.js';
import { seedProgress } from './seedProgress.js';
import { seedSchedules } from './seedSchedules.js';
import { seedTasks } from './seedTasks.js';
import { seedTeamLog } from './seedTeamLog.js';
import { seedWorkHours } from './seedWorkHours.js';

async function addUsers(studio) {
  const users = { meera: studio.admin };
  for (const [key, { displayName, email, role }] of Object.entries(DEMO_PEOPLE)) {
    users[key] ??= await studio.addMember({ displayName, email, role });
  }
  return users;
}

/** Adds a project as if the admin had created it on its start date, so that Activity is in order. */
function addDemoProject(studio, { startDayCount, deliveryDayCount, ...fields }) {
  const occurredAt = Date.now() + startDayCount * DAY_MS;
  const applyMutation = (name, payload) =>
    studio.admin.applyMutation(name, payload, { occurredAt });
  return addProject(
    { ...studio, admin: { ...studio.admin, applyMutation } },
    {
      ...fields,
      startDate: getRelativeDate(startDayCount),
      deliveryDate: getRelativeDate(deliveryDayCount),
    },
  );
}

// The ids are fixed, so that links to the demo projects survive a reset.
async function addProjects(studio, { kabir, arun, nila, sameer, tara }) {
  return {
    series: await addDemoProject(studio, {
      projectId: 'monsoon-tapes',
      name: 'Monsoon Tapes',
      kind: 'Series',
      client: 'Harbour Stream',
      startDayCount: -70,
      deliveryDayCount: 39,
      departments: ['Edit', 'VFX', 'Grade', 'Sound', 'QC'],
      team: [kabir, arun, nila, sameer, tara],
    }),
    film: await addDemoProject(studio, {
      projectId: 'kaveri-road',
      name: 'Kaveri Road',
      kind: 'Film',
      client: 'Red Earth Pictures',
      startDayCount: -120,
      deliveryDayCount: 12,
      departments: ['Edit', 'Dubbing', 'VFX', 'DI', 'Sound', 'Mastering'],
      team: [kabir, arun, nila, tara],
    }),
    tvc: await addDemoProject(studio, {
      projectId: 'chai-masti',
      name: 'Chai Masti',
      kind: 'TVC',
      client: 'Northlight Agency',
      startDayCount: -20,
      deliveryDayCount: 1,
      departments: ['Offline', 'Grade', 'Online', 'Mix', 'Adaptations'],
      team: [kabir, arun, nila],
    }),
    animation: await addDemoProject(studio, {
      projectId: 'gilli-golu',
      name: 'Gilli & Golu',
      kind: 'Animation',
      client: 'Kite Kids',
      status: 'planning',
      startDayCount: -10,
      deliveryDayCount: 262,
      departments: ['Storyboard', 'Animatic', 'Animation', 'Compositing', 'Sound'],
      team: [kabir, sameer, tara],
    }),
  };
}

/** Seeds the demo studio unless it exists. Each feature's seed receives `{ studio, users, projects }`. */
export async function seedDemoStudio() {
  if ((await ensureAccount(DEMO_PEOPLE.meera.email)).orgId) {
    return;
  }
  const studio = await createStudio({ name: 'Lantern Post', admin: DEMO_PEOPLE.meera });
  const users = await addUsers(studio);
  const demo = { studio, users, projects: await addProjects(studio, users) };
  await seedProgress(demo);
  await seedDeliveries(demo);
  await seedTasks(demo);
  await seedChat(demo);
  await seedTeamLog(demo);
  await seedSchedules(demo);
  await seedWorkHours(demo);
  await seedDataCentre(demo);
  await seedNews();
}
