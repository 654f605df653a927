import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { List } from '../../components/List';
import { PagingFooter } from '../../components/PagingFooter';
import { Placeholder } from '../../components/Placeholder';
import { EditMenu } from '../../components/sheets/EditMenu';
import { useMutation } from '../../components/useMutation';
import { useLogFeed } from '../../store/teamLog/useLogFeed';
import { LogEntryRow } from './LogEntryRow';

/** `emptyState` is the props of the placeholder for a feed with no entries. */
export const LogFeed = ({ filter, emptyState }) => {
  const navigation = useNavigation();
  const applyMutation = useMutation();
  const { rows, status, loadMore } = useLogFeed(filter);
  const [entryKey, setEntryKey] = useState(null);

  const openActions = ({ id, projectId }) => setEntryKey({ projectId, entryId: id });

  return (
    <>
      <List
        items={rows}
        hasGaps={false}
        renderItem={({ item: { entry, isFirstOfDay } }) => (
          <LogEntryRow entry={entry} isFirstOfDay={isFirstOfDay} onOpenActions={openActions} />
        )}
        footer={<PagingFooter status={status} offlineMessage="Connect to see earlier entries." />}
        placeholder={<Placeholder status={status} {...emptyState} />}
        onEndReached={loadMore}
        onEndReachedThreshold={1}
      />
      {entryKey && (
        <EditMenu
          title="Your entry"
          noun="entry"
          onEdit={() => navigation.navigate('LogEntryForm', entryKey)}
          onDelete={() => applyMutation('deleteLogEntry', entryKey)}
          onClose={() => setEntryKey(null)}
        />
      )}
    </>
  );
};
