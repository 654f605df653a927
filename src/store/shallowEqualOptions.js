import { shallowEqual } from 'react-redux';

/** Makes `createSelector` return its previous list while the items are the same. */
export const SHALLOW_EQUAL_OPTIONS = { memoizeOptions: { resultEqualityCheck: shallowEqual } };
