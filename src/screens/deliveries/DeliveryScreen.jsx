import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SyncMark } from '../../components/SyncMark';
import { Text } from '../../components/Text';
import { UnavailableScreen } from '../../components/UnavailableScreen';
import { selectToday } from '../../store/clock/clockSlice';
import { selectNodePath } from '../../store/deliveries/selectors';
import { useDelivery } from '../../store/deliveries/useDelivery';
import { selectCanManageProject } from '../../store/projects/nodeSelectors';
import { selectProject } from '../../store/projects/selectors';
import { DeliveryActions } from './DeliveryActions';
import { DeliveryFacts } from './DeliveryFacts';
import { DeliveryHistory } from './DeliveryHistory';
import { DeliveryMenu } from './DeliveryMenu';
import { formatRecipient } from './deliveryText';
import { QcNotesSection } from './QcNotesSection';
import { StatusPill } from './StatusPill';

export const DeliveryScreen = ({ route: { params } }) => {
  const { projectId } = params;
  const { delivery, status } = useDelivery(params);
  const today = useSelector(selectToday);
  const project = useSelector(state => selectProject(state, projectId));
  const nodePath = useSelector(state => delivery && selectNodePath(state, delivery));
  const canManage = useSelector(state => selectCanManageProject(state, projectId));
  if (!delivery) {
    return <UnavailableScreen status={status} />;
  }

  return (
    <Screen
      title={[project?.name, nodePath].filter(Boolean).join(' › ')}
      actions={canManage && <DeliveryMenu delivery={delivery} />}
    >
      <ScrollContent>
        <View className="gap-2 pb-1">
          <Text variant="title" role="heading" selectable>
            {delivery.title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-2">
            <StatusPill status={delivery.status} />
            <Pill label={`v${delivery.version}`} />
            <SyncMark documentId={delivery.id} />
            {delivery.status === 'sent' && (
              <Text variant="caption" color="muted">
                {formatRecipient(delivery, today)}
              </Text>
            )}
          </View>
        </View>
        {Boolean(delivery.rejectionReason) && (
          <Notice tone="danger" icon="error-outline" message={delivery.rejectionReason} />
        )}
        <DeliveryActions delivery={delivery} />
        {delivery.qcNotes.length > 0 && <QcNotesSection delivery={delivery} />}
        <DeliveryFacts delivery={delivery} />
        <DeliveryHistory delivery={delivery} />
      </ScrollContent>
    </Screen>
  );
};
