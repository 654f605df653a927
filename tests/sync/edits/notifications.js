export const edits = {
  markNotificationsRead: ({ pickDocument }) => {
    const { id, projectId } = pickDocument('notifications');
    return { notifications: [{ id, projectId }] };
  },
};
