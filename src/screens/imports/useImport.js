import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { runCommand } from '../../store/session/callFunction';

// Covers the upload of a 5 MB file on a slow connection, within the function's own 120 s.
const COMMAND_OPTIONS = { timeoutMs: 120000 };

/**
 * The state of one import. `preview` is `{ request, layout, outcomes, counts, fingerprint }` and
 * changes only when the server answers, so that it always describes its own `request`.
 */
export function useImport() {
  const dispatch = useDispatch();
  const [preview, setPreview] = useState(null);
  const [error, setError] = useState(null);
  const [isBusy, setIsBusy] = useState(false);
  const isBusyRef = useRef(false);

  /** Rejects with the server's Refusal. */
  async function loadPreview(request) {
    const result = await dispatch(runCommand('previewImport', request, COMMAND_OPTIONS));
    setPreview({ ...result, request });
  }

  /** Runs one `step` at a time, and keeps what it throws as `error`. */
  async function runStep(step) {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setIsBusy(true);
    setError(null);
    await step().catch(setError);
    isBusyRef.current = false;
    setIsBusy(false);
  }

  /** Resolves with the `counts` of what was written. */
  async function applyPreview() {
    const payload = { ...preview.request, fingerprint: preview.fingerprint };
    try {
      return (await dispatch(runCommand('applyImport', payload, COMMAND_OPTIONS))).counts;
    } catch (refusal) {
      if (refusal.code === 'preview_changed') {
        await loadPreview(preview.request);
      }
      throw refusal;
    }
  }

  function clearPreview() {
    setPreview(null);
    setError(null);
  }

  return { preview, error, isBusy, runStep, loadPreview, applyPreview, clearPreview };
}
