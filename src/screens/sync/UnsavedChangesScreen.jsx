import { useSelector } from 'react-redux';
import { EmptyState } from '../../components/EmptyState';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import {
  selectFailedEntries,
  selectRefusedEntries,
  selectUnsentEntries,
} from '../../store/sync/outboxSlice';
import { OutboxEntryCard } from './OutboxEntryCard';

function getTitle(unsavedCount, unsentCount) {
  if (unsavedCount > 0) {
    return 'Not saved';
  }
  return unsentCount > 0 ? 'Waiting to sync' : 'Your changes';
}

export const UnsavedChangesScreen = () => {
  const refusedEntries = useSelector(selectRefusedEntries);
  const failedEntries = useSelector(selectFailedEntries);
  const unsavedEntries = [...refusedEntries, ...failedEntries];
  const unsentEntries = useSelector(selectUnsentEntries);
  return (
    <Screen title={getTitle(unsavedEntries.length, unsentEntries.length)} hasSyncBanner={false}>
      <List
        items={[...unsavedEntries, ...unsentEntries]}
        renderItem={({ item }) => <OutboxEntryCard entry={item} />}
        placeholder={
          <EmptyState
            icon="cloud-done"
            tone="success"
            title="Everything is saved"
            message="All your changes have reached your studio."
          />
        }
      />
    </Screen>
  );
};
