import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatCount } from '@postreel/functions/domain/format';
import { selectRefusedEntries, selectUnsentEntries } from '../store/sync/outboxSlice';
import { selectIsOnline, selectIsStalled } from '../store/sync/syncSlice';
import { Notice } from './Notice';

export const SyncBanner = () => {
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const isStalled = useSelector(selectIsStalled);
  const unsentCount = useSelector(state => selectUnsentEntries(state).length);
  const refusedCount = useSelector(state => selectRefusedEntries(state).length);
  const isDisconnected = !isOnline || (isStalled && unsentCount > 0);
  if (!isDisconnected && refusedCount === 0) {
    return null;
  }

  const action = { label: 'View', onPress: () => navigation.navigate('UnsavedChanges') };
  const cause = isOnline ? 'Can’t reach Postreel.' : 'Offline.';
  const consequence =
    unsentCount > 0
      ? `${formatCount(unsentCount, 'change')} will sync later.`
      : 'Showing what’s on this phone.';
  return (
    <View className="gap-2 px-4 pb-2">
      {isDisconnected && (
        <Notice
          tone="warning"
          icon="cloud-off"
          message={`${cause} ${consequence}`}
          action={unsentCount > 0 && action}
        />
      )}
      {refusedCount > 0 && (
        <Notice
          tone="danger"
          icon="error-outline"
          message={`${formatCount(refusedCount, 'change')} not saved.`}
          action={action}
        />
      )}
    </View>
  );
};
