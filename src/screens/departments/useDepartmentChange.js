import { useDispatch } from 'react-redux';
import { createId } from '@postreel/functions/domain/ids';
import { subtractNames } from '@postreel/functions/domain/projects/departments';
import { useConfirm } from '../../components/sheets/SheetProvider';
import { submitMutation } from '../../store/sync/thunks';

/**
 * Returns a function that changes the departments of `scope`, `{ projectId, nodeId }`, from
 * `oldNames` to `newNames`. It resolves with false if the user declines a removal.
 */
export function useDepartmentChange(scope) {
  const dispatch = useDispatch();
  const confirm = useConfirm();
  return async (oldNames, newNames) => {
    const addedNames = subtractNames(newNames, oldNames);
    const removedNames = subtractNames(oldNames, newNames);
    const question = {
      title: `Remove ${removedNames.join(', ')}?`,
      message:
        'The progress recorded for it is deleted here and in any episodes or branches below.',
      confirmLabel: 'Remove',
      isDestructive: true,
    };
    if (removedNames.length > 0 && !(await confirm(question))) {
      return false;
    }
    if (addedNames.length + removedNames.length > 0) {
      const payload = { ...scope, idSuffix: createId(), addedNames, removedNames };
      await dispatch(submitMutation('changeDepartments', payload));
    }
    return true;
  };
}
