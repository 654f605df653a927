import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { matchesFilters } from '@postreel/functions/domain/filters';
import { getReportScope } from '@postreel/functions/domain/reports/access';
import { calculatePostReport } from '@postreel/functions/domain/reports/calculatePostReport';
import { buildOwnHoursFilters } from '@postreel/functions/domain/reports/listReportQueries';
import { selectToday } from '../clock/clockSlice';
import { useDataAssetsStatus } from '../dataCentre/subscriptions';
import { selectMember } from '../members/selectors';
import { selectProject } from '../projects/selectors';
import { selectDocuments } from '../sync/selectors';
import { buildProjectRequest } from '../sync/subscriptions/coreRequests';
import { useCoreStatus, useSubscription } from '../sync/useSubscription';
import { useOwnHoursStatus } from '../workHours/subscriptions';

const CORE_COLLECTIONS = ['nodes', 'deliveries', 'tasks'];
const COLLECTIONS = [
  ...CORE_COLLECTIONS,
  'departmentProgress',
  'checklistItems',
  'workHours',
  'dataAssets',
];

const selectScope = createSelector([selectMember], member => getReportScope(member, 'post_report'));

const selectNamesByUid = createSelector(
  [state => selectDocuments(state, 'members')],
  members => new Map(members.map(member => [member.uid, member.displayName])),
);

const selectRecords = createSelector(
  COLLECTIONS.map(
    collection => (state, projectId) => selectDocuments(state, collection, projectId),
  ),
  (...lists) =>
    Object.fromEntries(COLLECTIONS.map((collection, index) => [collection, lists[index]])),
);

const selectPostReport = createSelector(
  [selectProject, selectRecords, selectMember, selectScope, selectNamesByUid, selectToday],
  (project, records, member, scope, namesByUid, today) => {
    const hoursFilters = buildOwnHoursFilters(member, scope);
    const workHours = records.workHours.filter(entry => matchesFilters(entry, hoursFilters));
    return (
      project &&
      calculatePostReport({ ...records, project, workHours }, { scope, namesByUid, today })
    );
  },
);

function useDetailStatuses(projectId) {
  const { hasTeamHours } = useSelector(selectScope);
  const ownHoursStatus = useOwnHoursStatus();
  const teamHoursStatus = useSubscription(
    hasTeamHours && buildProjectRequest('workHours', projectId),
  );
  return {
    departments: useSubscription(buildProjectRequest('departmentProgress', projectId)),
    checklist: useSubscription(buildProjectRequest('checklistItems', projectId)),
    hours: hasTeamHours ? teamHoursStatus : ownHoursStatus,
    storage: useDataAssetsStatus(),
  };
}

/**
 * One project's figures from the cache. A part that has never been stored is null rather than zero,
 * and makes `isPartial` true. `summary` is null unless `status` is `ready` and the project exists.
 */
export function usePostReport(projectId) {
  const projectStatus = useCoreStatus('projects');
  const recordStatus = useSubscription(
    ...CORE_COLLECTIONS.map(collection => buildProjectRequest(collection, projectId)),
  );
  const detailStatuses = useDetailStatuses(projectId);
  const summary = useSelector(state => selectPostReport(state, projectId));
  if (!summary) {
    return { status: projectStatus, summary: null };
  }
  const status = Object.values(detailStatuses).includes('loading') ? 'loading' : recordStatus;
  if (status !== 'ready') {
    return { status, summary: null };
  }
  const missingParts = Object.keys(detailStatuses).filter(part => detailStatuses[part] !== 'ready');
  return {
    status,
    summary: {
      ...summary,
      departments: summary.progress.departments,
      ...Object.fromEntries(missingParts.map(part => [part, null])),
    },
    isPartial: missingParts.length > 0,
  };
}
