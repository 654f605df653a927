import { createId } from '../../functions/domain/ids.js';

export function buildProjectPayload(overrides = {}) {
  return {
    projectId: createId(),
    name: 'Monsoon Tapes',
    kind: 'Series',
    client: 'Harbour Stream',
    startDate: '2027-01-04',
    deliveryDate: '2027-03-01',
    departments: ['Edit', 'Sound'],
    ...overrides,
  };
}
