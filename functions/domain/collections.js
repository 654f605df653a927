import { canCoordinate, hasProject, hasSection, isAdmin } from './permissions.js';

/** The field that names the user whom a document belongs to. A tombstone keeps it. */
export const OWNER_FIELDS = {
  messages: 'senderUid',
  notes: 'authorUid',
  logEntries: 'authorUid',
  receipts: 'uid',
  recentProjects: 'uid',
  supportTickets: 'uid',
  notifications: 'uid',
  workHours: 'uid',
  reports: 'createdBy',
};

/** The collections that their owner's phone writes directly. The server writes all others. */
export const OWNER_WRITTEN_COLLECTIONS = [
  'messages',
  'notes',
  'logEntries',
  'receipts',
  'recentProjects',
  'supportTickets',
];

export function getCollectionPath(collection, { orgId, uid, projectId }) {
  switch (collection) {
    case 'accounts':
    case 'organizations':
    case 'newsItems':
      return collection;
    case 'sessions':
      return `accounts/${uid}/sessions`;
    case 'messages':
      return `organizations/${orgId}/projects/${projectId}/messages`;
    default:
      return `organizations/${orgId}/${collection}`;
  }
}

/** The read rules of `firestore.rules`, for mutation results and for purging the phone's cache. */
export function canReadDocument(member, collection, document) {
  const isOwner = document[OWNER_FIELDS[collection]] === member.uid;
  const isInProject = hasProject(member, document.projectId);
  switch (collection) {
    case 'organizations':
    case 'members':
    case 'sessions':
      return true;
    case 'projects':
    case 'nodes':
    case 'departmentProgress':
    case 'deliveries':
    case 'checklistItems':
    case 'notes':
    case 'tasks':
    case 'messages':
    case 'conversations':
      return isInProject;
    case 'receipts':
      return isOwner || isInProject;
    case 'activity':
      return isInProject && getActivitySections(member).includes(document.section);
    case 'logEntries':
      return isInProject && hasSection(member, 'team_log');
    case 'resources':
    case 'busyIntervals':
      return hasSection(member, 'schedules');
    case 'bookings':
      return isInProject && hasSection(member, 'schedules');
    case 'workHours':
      return (
        hasSection(member, 'work_hours') && (isOwner || (canCoordinate(member) && isInProject))
      );
    case 'dataAssets':
      return isInProject && hasSection(member, 'data_centre');
    case 'notifications':
    case 'recentProjects':
    case 'supportTickets':
    case 'reports':
      return isOwner;
    case 'newsItems':
    case 'shortlists':
      return isAdmin(member);
    default:
      throw new RangeError(`collection has no read rule, received ${collection}`);
  }
}

/** The `section` values of the activity records that `member` may read. */
export function getActivitySections(member) {
  return [
    'project',
    ...['schedules', 'data_centre'].filter(section => hasSection(member, section)),
    ...(canCoordinate(member) && hasSection(member, 'work_hours') ? ['work_hours'] : []),
    ...(isAdmin(member) ? ['admin'] : []),
  ];
}
