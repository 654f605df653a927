import { useDispatch, useSelector } from 'react-redux';
import { formatCount } from '@postreel/functions/domain/format';
import { Notice } from '../../components/Notice';
import { showError } from '../../components/toasts';
import { retryFailedMessages } from '../../store/chat/thunks';
import { selectFailedEntries } from '../../store/sync/outboxSlice';

export const FailedMessagesNotice = () => {
  const dispatch = useDispatch();
  const failedCount = useSelector(state => selectFailedEntries(state).length);
  if (failedCount === 0) {
    return null;
  }
  return (
    <Notice
      tone="danger"
      icon="error-outline"
      message={`${formatCount(failedCount, 'chat message')} not sent.`}
      action={{
        label: 'Retry all',
        onPress: () => dispatch(retryFailedMessages()).catch(showError),
      }}
    />
  );
};
