import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectSyncStatus } from '../store/sync/outboxSlice';
import { Icon } from './Icon';

/** Marks the row of a document that has a pending or refused change. */
export const SyncMark = ({ documentId }) => {
  const status = useSelector(state => selectSyncStatus(state, documentId));
  if (!status) {
    return null;
  }
  const isRefused = status === 'refused';
  return (
    <View accessible role="img" aria-label={isRefused ? 'Not saved' : 'Waiting to sync'}>
      <Icon
        name={isRefused ? 'error-outline' : 'schedule'}
        size={16}
        color={isRefused ? 'on-danger' : 'muted'}
      />
    </View>
  );
};
