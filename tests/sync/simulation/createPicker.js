import fc from 'fast-check';
import { sortBy } from '../../../functions/domain/arrays.js';
import { selectMember } from '../../../src/store/members/selectors.js';
import { selectAllDocuments } from '../../../src/store/sync/selectors.js';

export class EmptyPickError extends Error {}

export const integersArbitrary = fc.array(fc.noBias(fc.nat(1000000)), {
  minLength: 12,
  maxLength: 12,
});

export function createIntegers(seed) {
  return fc.sample(integersArbitrary, { seed, numRuns: 1 })[0];
}

/** The context of a payload generator. Every choice comes from `integers`, so a seed repeats it. */
export function createPicker(state, integers, createId) {
  let pickCount = 0;

  function pickInteger(min, max) {
    pickCount += 1;
    const integer = integers[pickCount % integers.length] + Math.floor(pickCount / integers.length);
    return min + (integer % (max - min + 1));
  }

  function pickOne(items) {
    if (items.length === 0) {
      throw new EmptyPickError();
    }
    return items[pickInteger(0, items.length - 1)];
  }

  // The cache's order depends on timing, which must not change what a seed picks.
  function pickDocument(collection, isCandidate = () => true) {
    const documents = selectAllDocuments(state, collection).filter(isCandidate);
    return pickOne(sortBy(documents, document => document.id));
  }

  return {
    pickInteger,
    pickOne,
    pickDocument,
    createId,
    member: selectMember(state),
    now: Date.now(),
  };
}
