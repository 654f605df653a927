import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { useMutation } from '../../components/useMutation';

export const DeliveryMenu = ({ delivery }) => {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const applyMutation = useMutation();
  const [isOpen, setIsOpen] = useState(false);
  const key = { projectId: delivery.projectId, deliveryId: delivery.id };

  const handleDelete = async () => {
    const isConfirmed = await confirm({
      title: `Delete ${delivery.title}?`,
      message: 'It is deleted for everyone, with its history. Tasks made from its notes stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await applyMutation('deleteDelivery', key))) {
      navigation.goBack();
    }
  };

  const actions = [
    {
      label: 'Edit delivery',
      icon: 'edit',
      onPress: () => navigation.navigate('DeliveryForm', key),
    },
    delivery.status === 'rejected' && {
      label: 'Edit reason and notes',
      icon: 'notes',
      onPress: () => navigation.navigate('DeliveryRejection', key),
    },
    {
      label: 'Delete delivery',
      icon: 'delete-outline',
      isDestructive: true,
      onPress: handleDelete,
    },
  ];

  return (
    <>
      <IconButton icon="more-vert" label="Delivery options" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet title={delivery.title} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
};
