import { TASK_STATUS_LABELS } from '@postreel/functions/domain/labels';
import { showToast } from '../../components/toasts';
import { useMutation } from '../../components/useMutation';

/** Returns a function that sets the status of `task` and offers Undo. */
export function useSetTaskStatus(task) {
  const applyMutation = useMutation();
  const submitStatus = status =>
    applyMutation('setTaskStatus', { projectId: task.projectId, taskId: task.id, status });

  return async function setStatus(status) {
    if (status !== task.status && (await submitStatus(status))) {
      showToast(`Marked as ${TASK_STATUS_LABELS[status].toLowerCase()}`, {
        label: 'Undo',
        onPress: () => submitStatus(task.status),
      });
    }
  };
}
