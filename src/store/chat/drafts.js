import { findMentions } from '@postreel/functions/domain/chat/mentions';
import { MAX_PHOTO_COUNT } from '@postreel/functions/domain/chat/schemas';
import { createId } from '@postreel/functions/domain/ids';
import { selectLocalValue } from '../sync/syncSlice';
import { storeLocalValue, submitMutation } from '../sync/thunks';
import { selectMentionableMembers } from './selectors';

const EMPTY_DRAFT = { text: '', photoKeys: [], replyToId: null };

function getDraftKey(projectId) {
  return `chatDraft/${projectId}`;
}

export const selectDraft = (state, projectId) =>
  selectLocalValue(state, getDraftKey(projectId)) ?? EMPTY_DRAFT;

export function hasDraftContent({ text, photoKeys }) {
  return text.trim() !== '' || photoKeys.length > 0;
}

/** Never rejects: with full storage the draft stays in memory, and sending reports the error. */
export function updateDraft(projectId, fields) {
  return async (dispatch, getState) => {
    const draft = { ...selectDraft(getState(), projectId), ...fields };
    const isEmpty = draft.text === '' && draft.photoKeys.length === 0 && !draft.replyToId;
    await dispatch(storeLocalValue(getDraftKey(projectId), isEmpty ? null : draft)).catch(() => {});
  };
}

export function addDraftPhotos(projectId, addedKeys) {
  return (dispatch, getState) => {
    const photoKeys = [...selectDraft(getState(), projectId).photoKeys, ...addedKeys];
    return dispatch(updateDraft(projectId, { photoKeys: photoKeys.slice(0, MAX_PHOTO_COUNT) }));
  };
}

/** Clears the draft only once the outbox has stored it. Rejects with a Refusal. */
export function sendDraft(projectId) {
  return async (dispatch, getState) => {
    const draft = selectDraft(getState(), projectId);
    const members = selectMentionableMembers(getState(), projectId);
    const mentions = [...new Set(findMentions(draft.text, members).flatMap(({ uids }) => uids))];
    await dispatch(
      submitMutation('sendMessage', { ...draft, projectId, messageId: createId(), mentions }),
    );
    // The user may have continued typing during the write.
    const { text } = selectDraft(getState(), projectId);
    const remainingText = text.startsWith(draft.text) ? text.slice(draft.text.length) : text;
    await dispatch(updateDraft(projectId, { ...EMPTY_DRAFT, text: remainingText }));
  };
}
