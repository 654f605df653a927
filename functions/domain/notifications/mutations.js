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
      .max(MAX_NOTIFICATION_COUNT),
  }),
  isSilent: true,
  describe: () => ({ title: 'Read notifications', fields: {} }),
  async getResult({ payload, member, reader }) {
    const notifications = await Promise.all(
      payload.notifications.map(({ id, projectId }) =>
        reader.getDocument('notifications', id, projectId),
      ),
    );
    if (notifications.some(notification => notification.uid !== member.uid)) {
      throw createForbiddenRefusal();
    }
    const changes = [...new Set(notifications)]
      .filter(notification => !notification.isRead)
      .map(notification => buildUpdate('notifications', notification, { isRead: true }));
    return { changes };
  },
};
