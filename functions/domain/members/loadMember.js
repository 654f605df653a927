import { NO_PROJECT } from '../permissions.js';
import { Refusal } from '../Refusal.js';

export function loadMember(reader, uid) {
  return reader.getDocument('members', uid, NO_PROJECT);
}

/** Refuses a member who has left or was removed. `field` is the form field that chose them. */
export async function loadActiveMember(reader, uid, field) {
  const member = await loadMember(reader, uid);
  if (member.status !== 'active') {
    throw new Refusal('not_active', 'This person has left the studio.', field && { field });
  }
  return member;
}
