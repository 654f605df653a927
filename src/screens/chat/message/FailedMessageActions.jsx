import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/sheets/SheetProvider';
import { Text } from '../../../components/Text';
import { showError } from '../../../components/toasts';
import { discardMessage } from '../../../store/chat/thunks';
import { retryEntry } from '../../../store/sync/thunks';

const DISCARD_QUESTION = {
  title: 'Discard this message?',
  message: 'It won’t be sent, and will be removed from this phone.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

export const FailedMessageActions = ({ entry }) => {
  const dispatch = useDispatch();
  const confirm = useConfirm();

  const handleDiscard = async () => {
    if (await confirm(DISCARD_QUESTION)) {
      dispatch(discardMessage(entry)).catch(showError);
    }
  };

  return (
    <View className="items-end">
      {entry.refusal && (
        <Text variant="caption" color="on-danger" className="pt-1 text-right">
          {entry.refusal.message}
        </Text>
      )}
      <View className="flex-row gap-4">
        <Button variant="link" label="Discard" onPress={handleDiscard} />
        <Button
          variant="link"
          label="Retry"
          icon="refresh"
          onPress={() => dispatch(retryEntry(entry.id)).catch(showError)}
        />
      </View>
    </View>
  );
};
