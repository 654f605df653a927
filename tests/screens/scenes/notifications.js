import { createStudio } from '../../../dev/studio/createStudio.js';
import { tapButton } from '../../e2e/actions.js';
import { addRecipient, addTaskNotification } from '../../support/notifications.js';

const HOUR_MS = 3600000;
const TYPES = [
  'task_assigned',
  'mention',
  'delivery_rejected',
  'booking_created',
  'booking_moved',
  'booking_cancelled',
];

async function createRecipientOfEveryType() {
  const studio = await createStudio();
  const context = await addRecipient(studio);
  await Promise.all(
    TYPES.map((type, index) =>
      addTaskNotification(studio, context, {
        type,
        isRead: index > 2,
        createdAt: Date.now() - index * 9 * HOUR_MS,
      }),
    ),
  );
  return context.recipient;
}

export const scenes = [
  { name: 'list', path: '/notifications', user: 'arun', readyText: 'assigned you a task' },
  {
    name: 'every-type',
    path: '/notifications',
    user: createRecipientOfEveryType,
    readyText: 'Conform reel 2',
  },
  {
    name: 'empty-denied',
    user: async () => (await createStudio()).admin,
    prepare: async page => {
      await page.evaluate(() => localStorage.setItem('notificationAccess', 'denied'));
      await tapButton(page, 'Notifications');
    },
    readyText: 'Turn on',
  },
];
