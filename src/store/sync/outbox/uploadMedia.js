import { Refusal } from '@postreel/functions/domain/Refusal';
import { getMutation } from '@postreel/functions/domain/runMutation';
import { selectIsEntryPending, uploadProgressed } from '../outboxSlice';

const STALL_TIMEOUT_MS = 30000;
const PERCENT_STEP = 5;

export function getMediaKeys({ name, payload }) {
  return getMutation(name).getMediaKeys?.(payload) ?? [];
}

async function uploadFile({ files, mediaStore }, key, options) {
  const file = await files.getFile(key);
  if (!file) {
    throw new Refusal('file_missing', 'The photo is no longer on this phone.');
  }
  await mediaStore.put(key, file, options);
}

/**
 * Uploads the files of `entry` that are not in the Set `uploadedKeys`, and adds them to it.
 * Aborts when the transfer stalls or the entry stops being pending.
 */
export async function uploadMedia(context, entry, { uploadedKeys, onProgress }) {
  const keys = getMediaKeys(entry);
  if (keys.every(key => uploadedKeys.has(key))) {
    return;
  }
  const controller = new AbortController();
  let stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  const stopWatching = context.watchState(
    state => selectIsEntryPending(state, entry.id),
    isPending => !isPending && controller.abort(),
  );

  function reportProgress(fraction) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
    const uploadPercent = Math.floor((fraction * 100) / PERCENT_STEP) * PERCENT_STEP;
    context.store.dispatch(uploadProgressed({ entryId: entry.id, uploadPercent }));
    onProgress(fraction);
  }

  try {
    for (const [index, key] of keys.entries()) {
      if (!uploadedKeys.has(key)) {
        await uploadFile(context.services, key, {
          signal: controller.signal,
          onProgress: fraction => reportProgress((index + fraction) / keys.length),
        });
        uploadedKeys.add(key);
        reportProgress((index + 1) / keys.length);
      }
    }
  } finally {
    clearTimeout(stallTimer);
    stopWatching();
  }
}
