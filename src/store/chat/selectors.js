import { createSelector } from '@reduxjs/toolkit';
import { sortBy } from '@postreel/functions/domain/arrays';
import {
  countUnreadMessages,
  listIncomingTimes,
} from '@postreel/functions/domain/chat/conversations';
import { getReceiptId } from '@postreel/functions/domain/chat/receipts';
import { selectActiveMembers, selectMemberName } from '../members/selectors';
import { selectActiveProjects, selectProject } from '../projects/selectors';
import { selectUid } from '../session/sessionSlice';
import { selectDocument, selectGroup } from '../sync/selectors';

const selectConversationsById = state => selectGroup(state, 'conversations');
const selectReceiptsById = state => selectGroup(state, 'receipts');

/** The `createdAt` of the last message that the user has read in a project, or 0. */
export const selectReadAt = (state, projectId) =>
  selectDocument(state, 'receipts', getReceiptId(selectUid(state), projectId))?.readAt ?? 0;

export const selectSenderName = (state, uid) =>
  uid === selectUid(state) ? 'You' : selectMemberName(state, uid);

/** The members whom the user can mention in a project. */
export const selectMentionableMembers = createSelector(
  [selectActiveMembers, selectProject, selectUid],
  (members, project, uid) =>
    members.filter(member => member.uid !== uid && project?.memberIds.includes(member.uid)),
);

/**
 * The chats of active projects that have a message or have the user on their team, latest first.
 * Each is `{ id, project, lastMessage, unreadCount }`. Only the team has unread counts.
 */
export const selectConversations = createSelector(
  [selectActiveProjects, selectConversationsById, selectReceiptsById, selectUid],
  (projects, conversationsById, receiptsById, uid) => {
    const conversations = projects
      .filter(project => conversationsById[project.id] || project.memberIds.includes(uid))
      .map(project => {
        const conversation = conversationsById[project.id];
        const readAt = receiptsById[getReceiptId(uid, project.id)]?.readAt ?? 0;
        const isCounted = conversation && project.memberIds.includes(uid);
        return {
          id: project.id,
          project,
          lastMessage: conversation?.lastMessage ?? null,
          unreadCount: isCounted ? countUnreadMessages(conversation, uid, readAt) : 0,
        };
      });
    return sortBy(conversations, ({ lastMessage }) => lastMessage?.createdAt ?? 0, 'desc');
  },
);

export const selectUnreadConversationCount = createSelector(
  [selectConversations],
  conversations => conversations.filter(({ unreadCount }) => unreadCount > 0).length,
);

export const selectUnreadMessageCount = (state, projectId) =>
  selectConversations(state).find(({ id }) => id === projectId)?.unreadCount ?? 0;

/** `{ projectId, position }` for each of the user's teams whose latest message has no receipt yet. */
export const selectUnreceivedPositions = createSelector(
  [selectActiveProjects, selectConversationsById, selectReceiptsById, selectUid],
  (projects, conversationsById, receiptsById, uid) =>
    projects
      .filter(project => conversationsById[project.id] && project.memberIds.includes(uid))
      .map(({ id }) => ({
        projectId: id,
        position: Math.max(0, ...listIncomingTimes(conversationsById[id], uid)),
      }))
      .filter(({ projectId, position }) => {
        const { receivedAt = 0, readAt = 0 } = receiptsById[getReceiptId(uid, projectId)] ?? {};
        return position > Math.max(receivedAt, readAt);
      }),
);
