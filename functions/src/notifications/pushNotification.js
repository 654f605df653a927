import { runOnce } from '../runOnce.js';
import { loadNotificationText } from './loadNotificationText.js';

export async function pushNotification({ pushGateway }, notification) {
  const { id, orgId, uid, type, projectId, targetId } = notification;
  const text = await loadNotificationText(notification);
  if (text) {
    const payload = { id, uid, type, projectId, targetId, title: text.title, body: text.body };
    await runOnce(`push/${orgId}/${id}`, () => pushGateway.send(uid, payload));
  }
}
