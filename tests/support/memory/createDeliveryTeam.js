import { isLiveDocument } from '../../../functions/domain/changes.js';
import { createMemoryTeam } from './createMemoryTeam.js';

/** A memory team with a second coordinator, and everyone on the team of project `series`. */
export async function createDeliveryTeam() {
  const team = await createMemoryTeam();
  const { server, coordinator, member } = team;
  const producer = await server.addMember({ displayName: 'Meera Iyer', role: 'coordinator' });
  await coordinator.applyMutation('addTeamMembers', {
    projectId: 'series',
    uids: [member.uid, producer.uid],
  });
  return {
    ...team,
    producer,
    readDelivery: ({ deliveryId }) => server.readDocument('deliveries', deliveryId),
    listDocuments: collection => server.queryDocuments(collection).filter(isLiveDocument),
  };
}
