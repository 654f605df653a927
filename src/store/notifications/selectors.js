import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import {
  canOpenNotification,
  describeNotification,
  getTargetCollection,
} from '@postreel/functions/domain/notifications/describeNotification';
import { selectMember, selectMemberName } from '../members/selectors';
import { selectProject } from '../projects/selectors';
import { selectDocument, selectDocuments } from '../sync/selectors';

/** The notifications whose target the user may open, newest first. */
export const selectNotifications = createSelector(
  [state => selectDocuments(state, 'notifications'), selectMember],
  (notifications, member) =>
    sortBy(
      notifications.filter(notification => canOpenNotification(member, notification)),
      notification => notification.createdAt,
      'desc',
    ),
);

export const selectUnreadNotifications = createSelector([selectNotifications], notifications =>
  notifications.filter(notification => !notification.isRead),
);

/** Returns a new `{ title, body }` on each call. A target that is not on the phone is left out. */
export function selectNotificationText(state, notification) {
  const { actorUid, projectId, targetId } = notification;
  return describeNotification(notification, {
    actorName: selectMemberName(state, actorUid),
    project: selectProject(state, projectId),
    target: selectDocument(state, getTargetCollection(notification), targetId, projectId),
  });
}
