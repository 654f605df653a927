import { groupBy, sortBy } from '@postreel/functions/domain/arrays';
import { formatDuration } from '@postreel/functions/domain/deliveries/matrix';
import { DELIVERY_STATUS_LABELS } from '@postreel/functions/domain/labels';

/** The fields that the list can be filtered and grouped by. */
export const FACET_LABELS = {
  status: 'Status',
  language: 'Language',
  durationSeconds: 'Duration',
  aspectRatio: 'Aspect ratio',
  recipient: 'Recipient',
};

/** `filters` holds the chosen values by facet. A null `groupFacet` shows one timeline. */
export const DEFAULT_VIEW = { isOpenOnly: false, filters: {}, groupFacet: null };

function formatFacetValue(facet, value) {
  if (!value) {
    return `No ${FACET_LABELS[facet].toLowerCase()}`;
  }
  if (facet === 'status') {
    return DELIVERY_STATUS_LABELS[value];
  }
  return facet === 'durationSeconds' ? formatDuration(value) : value;
}

/** The `{ value, label, deliveries }` of each value of `facet`, with the empty value last. */
export function listFacetGroups(deliveries, facet) {
  const groups = [...groupBy(deliveries, delivery => delivery[facet])].map(([value, members]) => ({
    value,
    label: formatFacetValue(facet, value),
    deliveries: members,
  }));
  const namedGroups = groups.filter(group => group.value);
  return [...sortBy(namedGroups, group => group.value), ...groups.filter(group => !group.value)];
}

export function listFilterLabels({ filters }) {
  return Object.entries(filters).flatMap(([facet, values]) =>
    values.map(value => formatFacetValue(facet, value)),
  );
}

export function filterDeliveries(deliveries, { isOpenOnly, filters }) {
  const activeFilters = Object.entries(filters).filter(([, values]) => values.length > 0);
  return deliveries.filter(
    delivery =>
      !(isOpenOnly && delivery.status === 'accepted') &&
      activeFilters.every(([facet, values]) => values.includes(delivery[facet])),
  );
}

function buildTimelineItems(deliveries) {
  return deliveries.map((delivery, index) => ({
    id: delivery.id,
    type: 'delivery',
    delivery,
    date: delivery.dueDate === deliveries[index - 1]?.dueDate ? null : delivery.dueDate,
  }));
}

/** The list's items: a timeline of `deliveries`, under a heading per group if `groupFacet` is set. */
export function buildListItems(deliveries, groupFacet) {
  if (!groupFacet) {
    return buildTimelineItems(deliveries);
  }
  return listFacetGroups(deliveries, groupFacet).flatMap(group => [
    { id: `group:${group.value}`, type: 'group', group },
    ...buildTimelineItems(group.deliveries),
  ]);
}
