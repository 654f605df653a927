import '../useEmulators.js';
import { ensureAccount } from '../../functions/src/signIn/sessions.js';
import { addProject, getRelativeDate } from '../studio/addProject.js';
import { createStudio } from '../studio/createStudio.js';
import { DEMO_PEOPLE } from './people.js';
import { seedChat } from './seedChat.js';
import { seedDataCentre } from './seedDataCentre.js';
import { seedDeliveries } from './seedDeliveries.js';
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

function buildDates(startDayCount, deliveryDayCount) {
  return {
    startDate: getRelativeDate(startDayCount),
    deliveryDate: getRelativeDate(deliveryDayCount),
  };
}

// The ids are fixed, so that links to the demo projects survive a reset.
async function addProjects(studio, { kabir, arun, nila, sameer, tara }) {
  return {
    series: await addProject(studio, {
      projectId: 'monsoon-tapes',
      name: 'Monsoon Tapes',
      kind: 'Series',
      client: 'Harbour Stream',
      ...buildDates(-70, 39),
      departments: ['Edit', 'VFX', 'Grade', 'Sound', 'QC'],
      team: [kabir, arun, nila, sameer, tara],
    }),
    film: await addProject(studio, {
      projectId: 'kaveri-road',
      name: 'Kaveri Road',
      kind: 'Film',
      client: 'Red Earth Pictures',
      ...buildDates(-120, 12),
      departments: ['Edit', 'Dubbing', 'VFX', 'DI', 'Sound', 'Mastering'],
      team: [kabir, arun, nila, tara],
    }),
    tvc: await addProject(studio, {
      projectId: 'chai-masti',
      name: 'Chai Masti',
      kind: 'TVC',
      client: 'Northlight Agency',
      ...buildDates(-20, 1),
      departments: ['Offline', 'Grade', 'Online', 'Mix', 'Adaptations'],
      team: [kabir, arun, nila],
    }),
    animation: await addProject(studio, {
      projectId: 'gilli-golu',
      name: 'Gilli & Golu',
      kind: 'Animation',
      client: 'Kite Kids',
      status: 'planning',
      ...buildDates(-10, 262),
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
}
