import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { submitMutation } from '../../store/sync/thunks';
import { DueDateSheet } from './DueDateSheet';

/** Returns a rejected `delivery` to pending, or creates the redelivery of an accepted one. */
export const NextVersionSheet = ({ delivery, onClose }) => {
  const { id: deliveryId, projectId, title, version } = delivery;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [redeliveryId] = useState(createId);
  const isRedelivery = delivery.status === 'accepted';

  const startVersion = async ({ dueDate }) => {
    const transition = { status: 'pending', dueDate };
    await dispatch(
      submitMutation('setDeliveryStatus', { projectId, deliveryId, version, transition }),
    );
    onClose();
  };

  const createRedelivery = async ({ dueDate }) => {
    const payload = { projectId, deliveryId, redeliveryId, dueDate };
    await dispatch(submitMutation('createRedelivery', payload));
    onClose();
    navigation.push('Delivery', { projectId, deliveryId: redeliveryId });
  };

  return (
    <DueDateSheet
      title={isRedelivery ? `Redeliver ${title}` : `Next version of ${title}`}
      hint={
        isRedelivery
          ? `v${version} stays accepted, and the new version links to it.`
          : `The rejection of v${version} stays in the history.`
      }
      submitLabel={`Start v${version + 1}`}
      onSubmit={isRedelivery ? createRedelivery : startVersion}
      onClose={onClose}
    />
  );
};
