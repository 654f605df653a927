import * as chat from './chat/mutations.js';
import * as checklists from './checklists/mutations.js';
import * as dataCentre from './dataCentre/mutations.js';
import * as deliveries from './deliveries/mutations.js';
import * as news from './news/mutations.js';
import * as notes from './notes/mutations.js';
import * as notifications from './notifications/mutations.js';
import * as projects from './projects/mutations.js';
import * as schedules from './schedules/mutations.js';
import * as support from './support/mutations.js';
import * as tasks from './tasks/mutations.js';
import * as teamLog from './teamLog/mutations.js';
import * as templates from './templates/mutations.js';
import * as workHours from './workHours/mutations.js';

/** Every mutation by name. Stored outbox entries hold these names, so a rename needs a migration. */
export const mutations = {
  ...chat,
  ...checklists,
  ...dataCentre,
  ...deliveries,
  ...news,
  ...notes,
  ...notifications,
  ...projects,
  ...schedules,
  ...support,
  ...tasks,
  ...teamLog,
  ...templates,
  ...workHours,
};
