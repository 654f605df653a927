import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { List } from '../../components/List';
import { Notice } from '../../components/Notice';
import { Placeholder } from '../../components/Placeholder';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { Skeleton } from '../../components/Skeleton';
import { useMutation } from '../../components/useMutation';
import { useLogFeed } from '../../store/teamLog/useLogFeed';
import { LogEntryRow } from './LogEntryRow';

const DELETE_QUESTION = {
  title: 'Delete this entry?',
  message: 'It will be removed from the Team Log for everyone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

const FOOTERS = {
  loading: <Skeleton rowCount={1} />,
  offline: <Notice tone="neutral" icon="cloud-off" message="Connect to load earlier entries." />,
  failed: <Placeholder status="failed" />,
};

/** `emptyState` is the props of the placeholder for a feed with no entries. */
export const LogFeed = ({ filter, emptyState }) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const mutate = useMutation();
  const { rows, status, loadMore } = useLogFeed(filter);
  const [entryKey, setEntryKey] = useState(null);

  const openActions = ({ id, projectId }) => setEntryKey({ projectId, entryId: id });
  const editEntry = () => navigation.navigate('LogEntryForm', entryKey);
  const deleteEntry = async () => {
    if (await confirm(DELETE_QUESTION)) {
      await mutate('deleteLogEntry', entryKey);
    }
  };
  const entryActions = [
    { label: 'Edit entry', icon: 'edit', onPress: editEntry },
    { label: 'Delete entry', icon: 'delete-outline', isDestructive: true, onPress: deleteEntry },
  ];

  return (
    <>
      <List
        items={rows}
        hasGaps={false}
        renderItem={({ item: { entry, isFirstOfDay } }) => (
          <LogEntryRow entry={entry} isFirstOfDay={isFirstOfDay} onOpenActions={openActions} />
        )}
        footer={FOOTERS[status]}
        placeholder={<Placeholder status={status} {...emptyState} />}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
      />
      {entryKey && (
        <ActionSheet title="Your entry" actions={entryActions} onClose={() => setEntryKey(null)} />
      )}
    </>
  );
};
