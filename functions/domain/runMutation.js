import { mutations } from './mutations.js';
import { Refusal } from './Refusal.js';
import { parseOrRefuse } from './schemas.js';

// The outcome of a mutation lists its documents, and has to fit Firestore's 1 MiB document limit.
export const MAX_CHANGE_COUNT = 5000;

export function getMutation(name) {
  if (!Object.keys(mutations).includes(name)) {
    throw new Refusal('unknown_mutation', 'Update Postreel to save this change.');
  }
  return mutations[name];
}

/**
 * Validates `request.payload` and computes the mutation's result without writing anything.
 * `request` is `{ mutationId, name, payload, occurredAt, utcOffsetMinutes }`.
 * Returns `{ changes, activity }`, or throws a Refusal.
 */
export async function runMutation(request, { member, reader }) {
  const { schema, getResult } = getMutation(request.name);
  const payload = parseOrRefuse(schema, request.payload);
  const result = await getResult({ ...request, payload, member, reader });
  if (result.changes.length > MAX_CHANGE_COUNT) {
    throw new Refusal('limit', 'That changes too many records at once. Do it in smaller steps.');
  }
  return result;
}
