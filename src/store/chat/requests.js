export const PAGE_SIZE = 100;

export function buildHistoryRequest(projectId) {
  return {
    collection: 'messages',
    mode: 'history',
    projectIds: [projectId],
    orderBy: ['updatedAt', 'desc'],
    limit: PAGE_SIZE,
  };
}
