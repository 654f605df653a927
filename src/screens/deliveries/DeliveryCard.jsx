import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { formatDueDate, joinParts } from '@postreel/functions/domain/format';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectToday } from '../../store/clock/clockSlice';
import { selectNodePath } from '../../store/deliveries/selectors';
import { selectCanManageProject } from '../../store/projects/nodeSelectors';
import { formatDeliveryTitle, formatRecipient, isOverdue } from './deliveryText';
import { RejectionBox } from './RejectionBox';
import { StatusPill } from './StatusPill';

/** `nodeId` is the node whose list shows the card. While `selection` is active, a tap selects it. */
export const DeliveryCard = ({ delivery, nodeId, selection, onStartVersion }) => {
  const { id, projectId, status } = delivery;
  const navigation = useNavigation();
  const today = useSelector(selectToday);
  const canManage = useSelector(state => selectCanManageProject(state, projectId));
  const nodePath = useSelector(state => selectNodePath(state, delivery, nodeId));
  const isSelected = selection.selectedIds.has(id);
  const openScreen = name => navigation.navigate(name, { projectId, deliveryId: id });
  const toggleSelection = () => selection.toggleDeliveries([delivery]);
  const caption = joinParts(
    nodePath,
    delivery.format,
    formatRecipient(delivery, today),
    status === 'pending' && delivery.dueTime && `by ${delivery.dueTime}`,
  );

  return (
    <Card>
      <Touchable
        role={selection.isActive ? 'checkbox' : 'button'}
        aria-checked={selection.isActive ? isSelected : undefined}
        onPress={selection.isActive ? toggleSelection : () => openScreen('Delivery')}
        onLongPress={canManage ? toggleSelection : undefined}
        className="gap-0.5 p-3"
      >
        <View className="flex-row flex-wrap items-start justify-between gap-x-2 gap-y-1">
          <View className="max-w-full flex-row gap-2">
            {selection.isActive && (
              <Icon
                name={isSelected ? 'check-box' : 'check-box-outline-blank'}
                size={22}
                color={isSelected ? 'primary' : 'muted'}
              />
            )}
            <Text variant="strong" numberOfLines={2} className="shrink">
              {formatDeliveryTitle(delivery)}
            </Text>
          </View>
          <View className="flex-row items-center gap-1.5">
            <SyncMark documentId={id} />
            <StatusPill status={status} />
          </View>
        </View>
        {Boolean(caption) && (
          <Text variant="caption" color="muted" numberOfLines={2}>
            {caption}
          </Text>
        )}
        {isOverdue(delivery, today) && (
          <Text variant="label" color="on-danger">
            {formatDueDate(delivery.dueDate, today)}
          </Text>
        )}
        {status === 'rejected' && <RejectionBox delivery={delivery} />}
      </Touchable>
      {status === 'rejected' && canManage && !selection.isActive && (
        <View className="-mt-3 flex-row flex-wrap gap-x-5 px-3">
          <Button
            variant="link"
            label={`Start v${delivery.version + 1}`}
            onPress={() => onStartVersion(delivery)}
          />
          {delivery.qcNotes.length > 0 && (
            <Button variant="link" label="Make tasks" onPress={() => openScreen('NoteTasks')} />
          )}
        </View>
      )}
    </Card>
  );
};
