import { buildCreate } from '../changes.js';

/**
 * The changes that notify each of `recipientUids` except the acting member.
 * A notification stores ids only: its text is built on display, from what the recipient may read.
 * `index` separates several calls of one mutation.
 */
export function buildNotifications(
  { mutationId, member },
  { type, projectId, targetId, recipientUids, index = 0 },
) {
  return [...new Set(recipientUids)]
    .filter(uid => uid && uid !== member.uid)
    .map(uid =>
      buildCreate('notifications', {
        id: `${mutationId}-${index}-${uid}`,
        projectId,
        uid,
        type,
        targetId,
        actorUid: member.uid,
        isRead: false,
        isMailed: false,
      }),
    );
}
