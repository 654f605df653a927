import { selectMember } from '../../../src/store/members/selectors.js';
import { selectAllDocuments } from '../../../src/store/sync/selectors.js';

export class EmptyPickError extends Error {}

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

  const pickDocument = collection => pickOne(selectAllDocuments(state, collection));
  return {
    pickInteger,
    pickOne,
    pickDocument,
    createId,
    member: selectMember(state),
    now: Date.now(),
  };
}
