import { useCallback } from 'react';
import { useDispatch } from 'react-redux';
import { submitMutation } from '../store/sync/thunks';
import { showError } from './toasts';

/**
 * For edits outside a form, such as a tick. The returned function takes a mutation's name and
 * payload, shows a refusal as a toast, and resolves with whether the edit was accepted.
 */
export function useMutation() {
  const dispatch = useDispatch();
  return useCallback(
    async (name, payload) => {
      try {
        await dispatch(submitMutation(name, payload));
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [dispatch],
  );
}
