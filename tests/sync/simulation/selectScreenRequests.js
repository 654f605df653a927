import { createSelector } from '@reduxjs/toolkit';
import { getActivitySections } from '../../../functions/domain/collections.js';
import {
  canCoordinate,
  hasAllProjects,
  hasSection,
  isAdmin,
  NO_PROJECT,
} from '../../../functions/domain/permissions.js';
import { selectServerMember } from '../../../src/store/session/sessionSlice.js';
import { selectDocuments } from '../../../src/store/sync/selectors.js';

const PROJECT_COLLECTIONS = [
  'nodes',
  'tasks',
  'deliveries',
  'departmentProgress',
  'checklistItems',
  'notes',
  'receipts',
];

function listScreenRequests(member, projects) {
  const projectIds = projects.map(project => project.id);
  const permittedIds = hasAllProjects(member) ? undefined : [NO_PROJECT, ...member.projectIds];
  const ownFilters = [['uid', '==', member.uid]];
  const hasSchedules = hasSection(member, 'schedules');
  const hasHours = hasSection(member, 'work_hours');
  return [
    ...PROJECT_COLLECTIONS.map(collection => ({ collection, mode: 'delta', projectIds })),
    {
      collection: 'messages',
      mode: 'history',
      projectIds,
      orderBy: ['updatedAt', 'desc'],
      limit: 100,
    },
    {
      collection: 'activity',
      mode: 'snapshot',
      projectIds: permittedIds,
      filters: [['section', 'in', getActivitySections(member)]],
    },
    { collection: 'supportTickets', mode: 'snapshot', filters: ownFilters },
    hasSchedules && { collection: 'resources', mode: 'delta' },
    hasSchedules && { collection: 'busyIntervals', mode: 'snapshot', changeFilters: [] },
    hasSchedules && {
      collection: 'bookings',
      mode: 'snapshot',
      projectIds: permittedIds,
      changeFilters: [],
    },
    hasHours && { collection: 'workHours', mode: 'delta', filters: ownFilters },
    hasHours &&
      canCoordinate(member) && {
        collection: 'workHours',
        mode: 'snapshot',
        projectIds: permittedIds,
      },
    hasSection(member, 'data_centre') && {
      collection: 'dataAssets',
      mode: 'delta',
      projectIds: permittedIds,
    },
    hasSection(member, 'team_log') && {
      collection: 'logEntries',
      mode: 'snapshot',
      changeFilters: [],
      projectIds: permittedIds,
    },
    isAdmin(member) && { collection: 'shortlists', mode: 'delta' },
    isAdmin(member) && { collection: 'newsItems', mode: 'delta' },
  ].filter(Boolean);
}

/** Requests for everything that some screen shows to the user. */
export const selectScreenRequests = createSelector(
  [selectServerMember, state => selectDocuments(state, 'projects')],
  listScreenRequests,
);
