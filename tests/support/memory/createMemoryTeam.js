import { buildProjectPayload } from '../../../dev/studio/builders.js';
import { SECTIONS } from '../../../functions/domain/permissions.js';
import { createMemoryServer } from './createMemoryServer.js';

/** A memory server with the projects `film` and `series`, and two users who have both and every section. */
export async function createMemoryTeam() {
  const server = createMemoryServer();
  const coordinator = await server.addMember({ displayName: 'Kabir Shah', role: 'coordinator' });
  const member = await server.addMember({
    displayName: 'Arun Rao',
    sections: SECTIONS,
    projectIds: ['film', 'series'],
  });
  for (const [projectId, name] of Object.entries({
    film: 'Kaveri Road',
    series: 'Monsoon Tapes',
  })) {
    await coordinator.applyMutation('createProject', buildProjectPayload({ projectId, name }));
  }
  const archiveProject = projectId =>
    server.writeDocument('projects', { id: projectId, projectId, status: 'archived' });
  return { server, coordinator, member, archiveProject };
}
