import { isAssetOverdue } from '@postreel/functions/domain/dataCentre/custody';
import { DATA_ASSET_STATUS_LABELS } from '@postreel/functions/domain/labels';

export const STATUS_TONES = { active: 'success', archived: 'neutral', lost: 'danger' };

/** The `{ label, tone }` of the one pill that a drive shows. Custody outranks status. */
export function getAssetState(asset, today) {
  if (isAssetOverdue(asset, today)) {
    return { label: 'Overdue', tone: 'danger' };
  }
  if (asset.custody) {
    return { label: 'Checked out', tone: 'review' };
  }
  return { label: DATA_ASSET_STATUS_LABELS[asset.status], tone: STATUS_TONES[asset.status] };
}
