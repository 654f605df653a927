import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { selectRefusedEntries, selectUnsentEntries } from '../../store/sync/outboxSlice';
import { OutboxEntryCard } from './OutboxEntryCard';

export const UnsavedChangesScreen = () => {
  const refusedEntries = useSelector(selectRefusedEntries);
  const unsentEntries = useSelector(selectUnsentEntries);
  return (
    <Screen
      title={refusedEntries.length > 0 ? 'Not saved' : 'Waiting to sync'}
      hasSyncBanner={false}
    >
      <List
        items={[...refusedEntries, ...unsentEntries]}
        renderItem={({ item }) => <OutboxEntryCard entry={item} />}
        placeholder={
          <EmptyState
            icon="cloud-done"
            title="Everything is saved"
            message="All your changes have reached your studio."
          />
        }
      />
    </Screen>
  );
};
