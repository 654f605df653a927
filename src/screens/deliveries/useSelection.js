import { useState } from 'react';

const NO_IDS = new Set();

/** The list's selection mode. `toggleDeliveries` selects all of its argument, or none if all are. */
export function useSelection() {
  const [selectedIds, setSelectedIds] = useState(null);
  const hasDeliveries = deliveries => deliveries.every(({ id }) => selectedIds?.has(id));

  const toggleDeliveries = deliveries => {
    const nextIds = new Set(selectedIds);
    const shouldRemove = hasDeliveries(deliveries);
    deliveries.forEach(({ id }) => (shouldRemove ? nextIds.delete(id) : nextIds.add(id)));
    setSelectedIds(nextIds);
  };

  return {
    isActive: selectedIds !== null,
    selectedIds: selectedIds ?? NO_IDS,
    hasDeliveries,
    toggleDeliveries,
    startSelection: () => setSelectedIds(NO_IDS),
    endSelection: () => setSelectedIds(null),
  };
}
