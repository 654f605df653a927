import { useSelector } from 'react-redux';
import { selectHasSection } from '../members/selectors';
import { selectPermittedProjectIds } from '../projects/selectors';
import { useSubscription } from '../sync/useSubscription';

/** Syncs the register of all permitted projects, archived ones included. */
export function useDataAssetsStatus() {
  const hasSection = useSelector(state => selectHasSection(state, 'data_centre'));
  const projectIds = useSelector(selectPermittedProjectIds);
  return useSubscription(hasSection && { collection: 'dataAssets', mode: 'delta', projectIds });
}
