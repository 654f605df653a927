import { z } from 'zod';
import { buildUpdate } from '../changes.js';
import { createForbiddenRefusal } from '../Refusal.js';
import { idSchema } from '../schemas.js';

const MAX_NOTIFICATION_COUNT = 100;

export const markNotificationsRead = {
  schema: z.strictObject({
    notifications: z
      .array(z.strictObject({ id: z.string().regex(/^[\w-]{1,300}$/), projectId: idSchema }))
      .min(1)
      .max(MAX_NOTIFICATION_COUNT)
      .refine(items => new Set(items.map(({ id }) => id)).size === items.length),
  }),
  isSilent: true,
  describe: () => ({ title: 'Read notifications', fields: {} }),
  async getResult({ payload, member, reader }) {
    const results = await Promise.all(
      payload.notifications.map(({ id, projectId }) =>
        reader.findDocument('notifications', id, projectId),
      ),
    );
    // A mention is deleted with its message, which must not keep the others unread.
    const notifications = results.filter(Boolean);
    if (notifications.some(notification => notification.uid !== member.uid)) {
      throw createForbiddenRefusal();
    }
    const changes = notifications
      .filter(notification => !notification.isRead)
      .map(notification => buildUpdate('notifications', notification, { isRead: true }));
    return { changes };
  },
};
