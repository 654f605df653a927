export function sumSizeGb(assets) {
  return assets.reduce((total, asset) => total + asset.sizeGb, 0);
}

/** A list of `{ id, count, sizeGb }`, largest first, where `id` is a `projectId` or a `status`. */
export function listStorageTotalsBy(assets, field) {
  const totals = new Map();
  assets.forEach(({ [field]: id, sizeGb }) => {
    const total = totals.get(id) ?? { count: 0, sizeGb: 0 };
    totals.set(id, { id, count: total.count + 1, sizeGb: total.sizeGb + sizeGb });
  });
  return [...totals.values()].sort((left, right) => right.sizeGb - left.sizeGb);
}
