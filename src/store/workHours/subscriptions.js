import { useSelector } from 'react-redux';
import { selectHasSection } from '../members/selectors';
import { selectPermittedProjectIds } from '../projects/selectors';
import { selectUid } from '../session/sessionSlice';
import { useSubscription } from '../sync/useSubscription';

/**
 * Syncs all of the user's own entries, a few hundred a year, so that every week opens offline and the
 * phone can check any day's cap. Later launches read only what changed.
 */
export function useOwnHoursStatus() {
  const uid = useSelector(selectUid);
  const hasSection = useSelector(state => selectHasSection(state, 'work_hours'));
  return useSubscription(
    hasSection && { collection: 'workHours', mode: 'delta', filters: [['uid', '==', uid]] },
  );
}

/** For coordinators: syncs everyone's entries in `range`, in one project or in all permitted ones. */
export function useTeamHoursStatus({ from, to }, projectId) {
  const permittedProjectIds = useSelector(selectPermittedProjectIds);
  return useSubscription({
    collection: 'workHours',
    mode: 'snapshot',
    projectIds: projectId ? [projectId] : permittedProjectIds,
    filters: [
      ['date', '>=', from],
      ['date', '<=', to],
    ],
    changeFilters: [],
  });
}
