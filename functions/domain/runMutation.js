import { mutations } from './mutations.js';
import { Refusal } from './Refusal.js';
import { parseOrRefuse } from './schemas.js';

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
export function runMutation(request, { member, reader }) {
  const { schema, getResult } = getMutation(request.name);
  return getResult({ ...request, payload: parseOrRefuse(schema, request.payload), member, reader });
}
