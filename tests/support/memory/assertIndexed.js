import fs from 'node:fs';

const EQUALITY_OPERATORS = ['==', 'in', 'array-contains'];

export const indexConfiguration = JSON.parse(fs.readFileSync('firestore.indexes.json', 'utf8'));

/** The fields that Firestore sorts by, each as `field direction`. A range filter implies a sort. */
function listSortKeys({ filters, orderBy }) {
  const [orderField, direction = 'asc'] = orderBy ?? [];
  const rangeFields = filters
    .filter(([, operator]) => !EQUALITY_OPERATORS.includes(operator))
    .map(([field]) => field);
  return [...new Set([...(orderField ? [orderField] : []), ...rangeFields.sort()])].map(
    field => `${field} ${direction}`,
  );
}

function isServedBy({ fields }, equalityFields, sortKeys) {
  const indexSortKeys = fields
    .slice(equalityFields.length)
    .map(({ fieldPath, order }) => `${fieldPath} ${order === 'DESCENDING' ? 'desc' : 'asc'}`);
  const prefix = fields.slice(0, equalityFields.length).map(({ fieldPath }) => fieldPath);
  return (
    equalityFields.every(field => prefix.includes(field)) &&
    indexSortKeys.join() === sortKeys.join()
  );
}

function hasSingleFieldIndex(collection, field) {
  return !indexConfiguration.fieldOverrides.some(
    ({ collectionGroup, fieldPath }) => collectionGroup === collection && fieldPath === field,
  );
}

/** Throws if production Firestore would reject `query` for lack of an index. The emulator never does. */
export function assertIndexed({ collection, filters = [], orderBy, queryScope = 'COLLECTION' }) {
  const equalityFields = filters
    .filter(([, operator]) => EQUALITY_OPERATORS.includes(operator))
    .map(([field]) => field);
  const sortKeys = listSortKeys({ filters, orderBy });
  const fields = [...equalityFields, ...sortKeys.map(sortKey => sortKey.split(' ')[0])];
  // Firestore merges single-field indexes for a query that has only equality filters.
  const isSimple = queryScope === 'COLLECTION' && (sortKeys.length === 0 || fields.length === 1);
  const isIndexed = isSimple
    ? fields.every(field => hasSingleFieldIndex(collection, field))
    : indexConfiguration.indexes.some(
        index =>
          index.collectionGroup === collection &&
          index.queryScope === queryScope &&
          isServedBy(index, equalityFields, sortKeys),
      );
  if (!isIndexed) {
    const description = [...equalityFields, ...sortKeys].join(', ');
    throw new Error(`firestore.indexes.json has no index on ${collection} for (${description})`);
  }
}
