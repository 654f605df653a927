import { createSelector } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { sortBy } from '@postreel/functions/domain/arrays';
import { canOpenReport, canUseReports } from '@postreel/functions/domain/reports/access';
import { selectMember } from '../members/selectors';
import { selectDocuments } from '../sync/selectors';
import { useSubscription } from '../sync/useSubscription';

const HISTORY_LENGTH = 100;

const selectOpenableReports = createSelector(
  [state => selectDocuments(state, 'reports'), selectMember],
  (reports, member) =>
    sortBy(
      reports.filter(report => canOpenReport(member, report)),
      report => report.createdAt,
      'desc',
    ),
);

/** The user's latest exports, newest first, without those that hold something now hidden from them. */
export function useReportHistory() {
  const member = useSelector(selectMember);
  const status = useSubscription(
    canUseReports(member) && {
      collection: 'reports',
      mode: 'snapshot',
      filters: [['createdBy', '==', member.uid]],
      changeFilters: [['createdBy', '==', member.uid]],
      orderBy: ['createdAt', 'desc'],
      limit: HISTORY_LENGTH,
    },
  );
  return { reports: useSelector(selectOpenableReports), status };
}
