import { addDays, getDateAt } from '../../functions/domain/dates.js';
import { buildAccessGrant } from '../../functions/domain/projects/access.js';
import { buildProjectPayload } from './builders.js';

/** The date in India, `dayCount` days from now. */
export function getRelativeDate(dayCount = 0) {
  return addDays(getDateAt(Date.now(), 330), dayCount);
}

/** Creates a project as the studio's admin, with the users of `team` on its team. Returns it. */
export async function addProject(studio, { team = [], status = 'in_post', ...overrides } = {}) {
  const payload = buildProjectPayload({
    startDate: getRelativeDate(-70),
    deliveryDate: getRelativeDate(39),
    ...overrides,
  });
  const { projectId } = payload;
  await studio.admin.applyMutation('createProject', payload);
  for (const { uid } of team) {
    for (const grant of buildAccessGrant(await studio.readDocument('members', uid), projectId)) {
      await studio.writeDocument('members', { id: uid, ...grant.fields });
    }
  }
  const memberIds = [...new Set([studio.admin, ...team].map(user => user.uid))];
  return studio.writeDocument('projects', { id: projectId, projectId, memberIds, status });
}
