/** Firestore stores these fields as Timestamps. All code outside the adapters sees milliseconds. */
const TIMESTAMP_FIELDS = ['createdAt', 'updatedAt', 'purgeAt'];

/** Returns a copy of `fields` with `convertValue` applied to each timestamp field. */
export function convertTimestamps(fields, convertValue) {
  const converted = { ...fields };
  TIMESTAMP_FIELDS.filter(field => field in fields).forEach(field => {
    converted[field] = convertValue(fields[field]);
  });
  return converted;
}

/** Converts a document snapshot of the client SDK or the Admin SDK to a plain document. */
export function readSnapshot(snapshot) {
  const fields = snapshot.data();
  if (!fields) {
    return null;
  }
  return { ...convertTimestamps(fields, timestamp => timestamp.toMillis()), id: snapshot.id };
}

/** Date operands make both SDKs compare timestamp fields as Timestamps. */
export function convertFilter([field, operator, operand]) {
  return [field, operator, TIMESTAMP_FIELDS.includes(field) ? new Date(operand) : operand];
}
