import { useDispatch } from 'react-redux';
import { formatMinutes } from '@postreel/functions/domain/format';
import { createId } from '@postreel/functions/domain/ids';
import { sumMinutes } from '@postreel/functions/domain/workHours/totals';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { showError, showToast } from '../../components/toasts';
import { useMutation } from '../../components/useMutation';
import { submitMutation } from '../../store/sync/thunks';

const DISCARD_QUESTION = {
  title: 'Discard this timer?',
  message: 'Its time won’t be logged.',
  confirmLabel: 'Discard timer',
  isDestructive: true,
};

export function useTimerActions() {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const applyMutation = useMutation();

  /** Starts a new timer with the project and note of an earlier entry. */
  async function restartTimer({ projectId, note }) {
    if (await applyMutation('startTimer', { projectId, note, entryId: createId() })) {
      showToast('Timer started');
    }
  }

  async function stopTimer({ projectId, id: entryId }) {
    try {
      const { changes } = await dispatch(submitMutation('stopTimer', { projectId, entryId }));
      if (changes.length > 0) {
        showToast(`Logged ${formatMinutes(sumMinutes(changes.map(change => change.fields)))}`);
      }
    } catch (error) {
      showError(error);
    }
  }

  async function discardTimer({ projectId, id: entryId }) {
    if (await confirm(DISCARD_QUESTION)) {
      await applyMutation('deleteHours', { projectId, entryId });
    }
  }

  return { restartTimer, stopTimer, discardTimer };
}
