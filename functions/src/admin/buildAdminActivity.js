import { createId } from '../../domain/ids.js';
import { buildActivityChange } from '../mutations/writeChanges.js';

export function buildAdminActivity({ action, actorUid, summary, details }) {
  return buildActivityChange(
    { section: 'admin', summary, details },
    { id: createId(), action, actorUid, occurredAt: Date.now() },
  );
}
