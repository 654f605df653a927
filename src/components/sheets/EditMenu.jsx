import { ActionSheet } from './ActionSheet';
import { useConfirm } from './SheetProvider';

/** Edit and Delete for one record. `noun` names its kind, and `onDelete` runs once confirmed. */
export const EditMenu = ({ title, noun, onEdit, onDelete, onClose }) => {
  const confirm = useConfirm();

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      title: `Delete this ${noun}?`,
      message: 'It is deleted for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      onDelete();
    }
  };

  const actions = [
    { label: `Edit ${noun}`, icon: 'edit', onPress: onEdit },
    {
      label: `Delete ${noun}`,
      icon: 'delete-outline',
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
};
