// The cache stores and updates documents in groups: one per project, or one for a small collection.
export const WHOLE_COLLECTION = 'all';

const PROJECT_GROUPED_COLLECTIONS = [
  'activity',
  'checklistItems',
  'deliveries',
  'departmentProgress',
  'messages',
  'nodes',
  'notes',
  'tasks',
  'workHours',
];

export function isGroupedByProject(collection) {
  return PROJECT_GROUPED_COLLECTIONS.includes(collection);
}

export function getGroupId(collection, projectId) {
  return isGroupedByProject(collection) ? projectId : WHOLE_COLLECTION;
}

export function getGroupKey(collection, projectId) {
  return `${collection}/${getGroupId(collection, projectId)}`;
}

export function parseGroupKey(groupKey) {
  const [collection, groupId] = groupKey.split('/');
  return { collection, groupId };
}
