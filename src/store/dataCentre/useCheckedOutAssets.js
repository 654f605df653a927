import { useSelector } from 'react-redux';
import { selectCheckedOutAssets } from './selectors';
import { useDataAssetsStatus } from './subscriptions';

/** The drives that are checked out. Empty for a member without the Data Centre section. */
export function useCheckedOutAssets() {
  useDataAssetsStatus();
  return useSelector(selectCheckedOutAssets);
}
