import { groupBy, sortBy } from '../arrays.js';

export function sumSizeGb(assets) {
  return assets.reduce((total, asset) => total + asset.sizeGb, 0);
}

/** A list of `{ id, count, sizeGb }`, largest first, where `id` is a `projectId` or a `status`. */
export function listStorageTotalsBy(assets, field) {
  const totals = [...groupBy(assets, asset => asset[field])].map(([id, group]) => ({
    id,
    count: group.length,
    sizeGb: sumSizeGb(group),
  }));
  return sortBy(totals, total => total.sizeGb, 'desc');
}
