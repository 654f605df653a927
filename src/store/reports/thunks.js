import { runCommand } from '../session/callFunction';
import { storeRecords } from '../sync/thunks';

const REPORT_OPTIONS = { timeoutMs: 120000 };

export function previewReport(request) {
  return runCommand('previewReport', { request }, REPORT_OPTIONS);
}

/** Resolves with `{ url, fileName, mimeType }`. `payload` is `{ reportId, request, format }`. */
export function exportReport(payload) {
  return async dispatch => {
    const { file, records } = await dispatch(runCommand('exportReport', payload, REPORT_OPTIONS));
    await dispatch(storeRecords(records));
    return file;
  };
}

/** Resolves with `{ url, fileName, mimeType }`. */
export function downloadReport(reportId) {
  return async dispatch => (await dispatch(runCommand('downloadReport', { reportId }))).file;
}

export function deleteReport(reportId) {
  return async dispatch => {
    const { records } = await dispatch(runCommand('deleteReport', { reportId }));
    await dispatch(storeRecords(records));
  };
}
