import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { listDriveItems } from '@postreel/functions/domain/attention/items';
import { selectToday } from '../clock/clockSlice';
import { useCheckedOutAssets } from '../dataCentre/useCheckedOutAssets';
import { selectMember } from '../members/selectors';
import { useCoreStatus } from '../sync/useSubscription';
import { mergeAttentionItems, selectAttentionItems } from './selectors';

/** Returns `{ items, status }`, most urgent first. `items` is empty while `status` is `loading`. */
export function useAttentionItems() {
  const status = useCoreStatus('nodes', 'tasks', 'deliveries');
  const member = useSelector(selectMember);
  const today = useSelector(selectToday);
  const assets = useCheckedOutAssets();
  const projectItems = useSelector(state =>
    status === 'loading' ? null : selectAttentionItems(state),
  );
  const items = useMemo(
    () =>
      projectItems ? mergeAttentionItems(projectItems, listDriveItems(assets, member, today)) : [],
    [projectItems, assets, member, today],
  );
  return { items, status };
}
