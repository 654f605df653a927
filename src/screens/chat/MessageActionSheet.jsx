import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';
import { getMessagePreview } from '@postreel/functions/domain/chat/conversations';
import { ActionSheet } from '../../components/sheets/ActionSheet';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { showError, showToast } from '../../components/toasts';
import { useMutation } from '../../components/useMutation';
import { useServices } from '../../services/ServicesContext';
import { updateDraft } from '../../store/chat/drafts';
import { selectCanCoordinate } from '../../store/members/selectors';
import { selectUid } from '../../store/session/sessionSlice';

const DELETE_QUESTION = {
  title: 'Delete this message?',
  message: 'Its text and photos will be removed for everyone in this project.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export const MessageActionSheet = ({ message, isArchived, onClose }) => {
  const { id: messageId, projectId, text } = message;
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const applyMutation = useMutation();
  const { clipboard } = useServices();
  const isOwn = useSelector(selectUid) === message.senderUid;
  const canCoordinate = useSelector(selectCanCoordinate);
  const canRefer = !message.entry && !isArchived;
  const preview = getMessagePreview(message);

  const handleReply = () => dispatch(updateDraft(projectId, { replyToId: messageId }));
  const handleCopy = () => clipboard.copyText(text).then(() => showToast('Copied'), showError);
  const handleMakeTask = () =>
    navigation.navigate('TaskForm', {
      projectId,
      initialValues: { title: text ? preview : '', source: { type: 'message', messageId } },
    });
  const handleDelete = async () => {
    if (await confirm(DELETE_QUESTION)) {
      await applyMutation('deleteMessage', { projectId, messageId });
    }
  };

  return (
    <ActionSheet
      title={preview}
      onClose={onClose}
      actions={[
        canRefer && { label: 'Reply', icon: 'reply', onPress: handleReply },
        text !== '' && { label: 'Copy', icon: 'content-copy', onPress: handleCopy },
        canRefer &&
          canCoordinate && { label: 'Make task', icon: 'add-task', onPress: handleMakeTask },
        isOwn &&
          !message.entry && {
            label: 'Delete',
            icon: 'delete-outline',
            isDestructive: true,
            onPress: handleDelete,
          },
      ]}
    />
  );
};
