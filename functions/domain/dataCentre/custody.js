// The history is part of the asset's document, so it is bounded. Activity keeps every move.
export const MAX_CUSTODY_EVENT_COUNT = 100;

export function isAssetOverdue(asset, today) {
  return Boolean(asset.custody) && asset.custody.dueBackDate < today;
}

/**
 * The asset's `custodyHistory`, oldest first, with one more event. `event` is a custody record with
 * a `type` of `checked_out`, `checked_in` or `lost`; `checked_in` adds `location`.
 */
export function appendCustodyEvent({ member, occurredAt }, asset, event) {
  const history = [...asset.custodyHistory, { ...event, uid: member.uid, at: occurredAt }];
  return history.slice(-MAX_CUSTODY_EVENT_COUNT);
}
