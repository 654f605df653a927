import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { canSetDeliveryStatus } from '@postreel/functions/domain/deliveries/transitions';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { useMutation } from '../../components/useMutation';
import { selectRedelivery } from '../../store/deliveries/selectors';
import { selectMember } from '../../store/members/selectors';
import { selectCanManageProject, selectIsProjectActive } from '../../store/projects/nodeSelectors';
import { NextVersionSheet } from './NextVersionSheet';

/** The buttons for the next status that the user may give `delivery`. */
export const DeliveryActions = ({ delivery }) => {
  const { id: deliveryId, projectId, status, version } = delivery;
  const navigation = useNavigation();
  const confirm = useConfirm();
  const applyMutation = useMutation();
  const member = useSelector(selectMember);
  const isActive = useSelector(state => selectIsProjectActive(state, projectId));
  const canManage = useSelector(state => selectCanManageProject(state, projectId));
  const redelivery = useSelector(state => selectRedelivery(state, projectId, deliveryId));
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const setStatus = nextStatus =>
    applyMutation('setDeliveryStatus', {
      projectId,
      deliveryId,
      version,
      transition: { status: nextStatus },
    });

  // Acceptance is final, and its button appears where a second tap on "Mark as sent" would land.
  const handleAccept = async () => {
    const question = {
      title: `Mark ${delivery.title} as accepted?`,
      message: 'After this, a change needs a redelivery.',
      confirmLabel: 'Mark as accepted',
    };
    if (await confirm(question)) {
      setStatus('accepted');
    }
  };

  if (status === 'pending' && isActive && canSetDeliveryStatus(member, delivery, 'sent')) {
    return <Button label="Mark as sent" icon="send" onPress={() => setStatus('sent')} />;
  }
  if (!canManage || (redelivery && !isSheetOpen)) {
    return null;
  }
  if (status === 'sent') {
    const openRejection = () => navigation.navigate('DeliveryRejection', { projectId, deliveryId });
    return (
      <View className="flex-row flex-wrap gap-3">
        <Button
          label="Rejected"
          icon="close"
          variant="secondary"
          className="grow"
          onPress={openRejection}
        />
        <Button label="Accepted" icon="check" className="grow" onPress={handleAccept} />
      </View>
    );
  }
  return (
    <>
      <Button
        label={status === 'accepted' ? 'Redeliver' : `Start v${version + 1}`}
        icon="replay"
        variant={status === 'accepted' ? 'secondary' : 'primary'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <NextVersionSheet delivery={delivery} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};
