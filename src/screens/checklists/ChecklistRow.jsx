import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { joinParts } from '@postreel/functions/domain/format';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useMutation } from '../../components/useMutation';
import { selectToday } from '../../store/clock/clockSlice';
import { selectMemberName } from '../../store/members/selectors';
import { selectIsProjectActive } from '../../store/projects/nodeSelectors';
import { formatInstant } from '../../utils/formatInstant';

export const ChecklistRow = ({ item, onOpenMenu }) => {
  const { id: itemId, projectId, text, done, doneBy, doneAt } = item;
  const applyMutation = useMutation();
  const today = useSelector(selectToday);
  const canTick = useSelector(state => selectIsProjectActive(state, projectId));
  const doneByName = useSelector(state => selectMemberName(state, doneBy));
  return (
    <Card className="mb-2 flex-row items-center">
      <Touchable
        role="checkbox"
        aria-checked={done}
        isDisabled={!canTick}
        onPress={() => applyMutation('setChecklistItemDone', { projectId, itemId, done: !done })}
        className="min-h-[60px] flex-1 flex-row items-center gap-3 px-3.5 py-2"
      >
        <Icon
          name={done ? 'check-circle' : 'radio-button-unchecked'}
          color={done ? 'on-success' : 'muted'}
        />
        <View className="flex-1">
          <Text variant="strong">{text}</Text>
          {done && (
            <Text variant="caption" color="muted">
              {joinParts(doneByName, doneAt && formatInstant(doneAt, today))}
            </Text>
          )}
        </View>
        <SyncMark documentId={itemId} />
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon="more-vert"
          color="muted"
          label={`Options for ${text}`}
          onPress={onOpenMenu}
        />
      )}
    </Card>
  );
};
