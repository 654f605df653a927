import { fillField, tapButton } from '../../e2e/actions.js';

function typeQuery(query) {
  return page => fillField(page, 'Search', query);
}

export const scenes = [
  { name: 'recents', path: '/search', readyText: 'Harbour Stream' },
  { name: 'results', path: '/search', prepare: typeQuery('monsoon'), readyText: 'Collect refer' },
  { name: 'no-match', path: '/search', prepare: typeQuery('zebra'), readyText: 'No matches' },
  {
    name: 'choose-project',
    path: '/search',
    prepare: page => tapButton(page, 'New delivery'),
    readyText: 'which project?',
  },
];
