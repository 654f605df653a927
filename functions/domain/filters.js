function matchesFilter(document, [field, operator, operand]) {
  const value = document[field];
  const isComparable = value !== null && value !== undefined;
  switch (operator) {
    case '==':
      return value === operand;
    case 'in':
      return operand.includes(value);
    case 'array-contains':
      return isComparable && value.includes(operand);
    case '<':
      return isComparable && value < operand;
    case '<=':
      return isComparable && value <= operand;
    case '>':
      return isComparable && value > operand;
    case '>=':
      return isComparable && value >= operand;
    default:
      throw new RangeError(`operator is not supported, received ${operator}`);
  }
}

/** Evaluates Firestore filters, each `[field, operator, operand]`, on a local document. */
export function matchesFilters(document, filters) {
  return filters.every(filter => matchesFilter(document, filter));
}

/** The projects that `filters` restrict a query to, or null if they do not restrict it. */
export function getFilteredProjectIds(filters) {
  const projectFilter = filters.find(([field]) => field === 'projectId');
  return projectFilter ? [projectFilter[2]].flat() : null;
}
