import { SECTIONS } from '../../functions/domain/permissions.js';
import { listReportQueries } from '../../functions/domain/reports/listReportQueries.js';
import { REPORT_TYPE_LABELS } from '../../functions/domain/reports/schemas.js';
import { buildHistoryRequest } from '../../src/store/chat/requests.js';
import {
  getBookingRequest,
  getWeekBookingsRequest,
  getWeekBusyIntervalsRequest,
} from '../../src/store/schedules/requests.js';
import { getWindowRequest } from '../../src/store/teamLog/feed.js';
import { assertIndexed, indexConfiguration } from '../support/memory/assertIndexed.js';
import { buildReportRequest } from '../support/reportBuilders.js';

// The memory backend and the memory server check every query that a test sends them, which covers
// the mutations and the core subscriptions. This file covers the remaining queries and variants.

const TODAY = '2027-01-11';
const IN_PROJECTS = ['projectId', 'in', ['alpha']];
const SINCE_CURSOR = ['updatedAt', '>', 1];

/** The queries of a subscription request: without a cursor, and with one. */
function listRequestQueries({ collection, mode, projectIds, orderBy, ...request }) {
  const projectFilters = projectIds ? [IN_PROJECTS] : [];
  const filters = [...projectFilters, ...(request.filters ?? [])];
  return [
    { collection, filters, orderBy },
    mode !== 'snapshot' && { collection, filters: [...filters, SINCE_CURSOR], orderBy },
    request.changeFilters && {
      collection,
      filters: [...projectFilters, ...request.changeFilters, SINCE_CURSOR],
    },
  ].filter(Boolean);
}

function listRequests(projectIds) {
  const ownReportFilters = [['createdBy', '==', 'meera']];
  return [
    buildHistoryRequest('alpha'),
    getBookingRequest('alpha', 'booking'),
    getWeekBookingsRequest(TODAY, projectIds),
    getWeekBusyIntervalsRequest(TODAY),
    ...[{}, { authorUid: 'meera' }].map(filter =>
      getWindowRequest({ filter, permittedProjectIds: projectIds, today: TODAY, windowIndex: 0 }),
    ),
    { collection: 'workHours', mode: 'delta', projectIds },
    {
      collection: 'workHours',
      mode: 'snapshot',
      projectIds,
      filters: [['date', '>=', TODAY]],
      changeFilters: [],
    },
    {
      collection: 'activity',
      mode: 'snapshot',
      projectIds: ['alpha'],
      filters: [['section', 'in', ['project']]],
      orderBy: ['occurredAt', 'desc'],
    },
    {
      collection: 'reports',
      mode: 'snapshot',
      filters: ownReportFilters,
      changeFilters: ownReportFilters,
      orderBy: ['createdAt', 'desc'],
    },
  ];
}

function expectIndexed(queries) {
  expect(queries.length).toBeGreaterThan(0);
  queries.forEach(query => expect(() => assertIndexed(query)).not.toThrow());
}

test.each([
  ['all projects', undefined],
  ['some projects', ['alpha']],
])('covers the subscriptions of a member with %s', (description, projectIds) => {
  expectIndexed(listRequests(projectIds).flatMap(listRequestQueries));
});

test.each(Object.keys(REPORT_TYPE_LABELS))('covers the queries of the %s report', type => {
  const queries = [true, false]
    .map(hasTeamHours => ({ hasTeamHours, sections: SECTIONS }))
    .map(scope => listReportQueries({ uid: 'meera' }, buildReportRequest({ type }), scope))
    .flatMap(Object.entries)
    .map(([collection, filters]) => ({ collection, filters: [IN_PROJECTS, ...filters] }));
  expectIndexed(queries);
});

test('covers the mail digest’s query across organizations', () => {
  const filters = [
    ['isRead', '==', false],
    ['isMailed', '==', false],
    ['createdAt', '>', 1],
  ];
  expectIndexed([{ collection: 'notifications', queryScope: 'COLLECTION_GROUP', filters }]);
});

test.each([
  ['a range on another field', { filters: [IN_PROJECTS, ['dueDate', '<', TODAY]] }],
  ['the opposite direction', { filters: [IN_PROJECTS], orderBy: ['updatedAt', 'desc'] }],
  ['an exempt field', { collection: 'notes', filters: [['body', '==', '']] }],
])('rejects a query with %s', (description, query) => {
  expect(() => assertIndexed({ collection: 'tasks', ...query })).toThrow('has no index');
});

test('expires the documents of every collection that has `purgeAt`', () => {
  const policies = indexConfiguration.fieldOverrides.filter(override => override.ttl);
  expect(policies.map(({ collectionGroup, fieldPath }) => [collectionGroup, fieldPath])).toEqual(
    ['invites', 'pushes', 'rateLimits', 'signInCodes', 'triggerRuns'].map(collection => [
      collection,
      'purgeAt',
    ]),
  );
});
