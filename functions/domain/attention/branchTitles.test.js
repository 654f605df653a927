import { listAttentionItems } from './items.js';

test('an episode and its delivery are listed with their branch', () => {
  const fields = { percent: 0, leadUids: [] };
  const records = {
    project: { id: 'series', name: 'Monsoon Tapes', status: 'in_post', ...fields },
    nodes: [
      { id: 'season', title: 'Season 2', parentId: null, ...fields },
      { id: 'episode', title: 'Episode 1', parentId: 'season', dueDate: '2027-01-09', ...fields },
    ],
    tasks: [],
    deliveries: [{ id: 'mix', nodeId: 'episode', title: 'Mix', status: 'rejected', qcNotes: [] }],
  };

  const items = listAttentionItems(records, { role: 'coordinator' }, { today: '2027-01-11' });

  expect(items.map(item => item.subtitle)).toEqual([
    'Monsoon Tapes · Season 2 · Episode 1',
    'Monsoon Tapes · Season 2 · 0% done',
  ]);
});
