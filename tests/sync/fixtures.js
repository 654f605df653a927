import { buildProjectPayload } from '../../dev/studio/builders.js';
import { createMemoryServer } from '../support/memory/createMemoryServer.js';

/** A memory server with the project `alpha`, and a coordinator who has only that project. */
export async function createStudioWithProject() {
  const server = createMemoryServer();
  const coordinator = await server.addMember({ uid: 'kabir', role: 'coordinator', projectIds: [] });
  await coordinator.applyMutation('createProject', buildProjectPayload({ projectId: 'alpha' }));
  return { server, coordinator };
}

export function buildNote(overrides) {
  return { noteId: 'note', projectId: 'alpha', nodeId: 'alpha', body: 'Lock reel 4', ...overrides };
}

export function buildPercent(percent) {
  return { projectId: 'alpha', progressId: 'alpha-0', percent };
}
