const path = '/post-report/monsoon-tapes';

function scrollToHeading(name) {
  return page =>
    page.getByRole('heading', { name, exact: true }).evaluate(node => node.scrollIntoView());
}

export const scenes = [
  { name: 'list', path: '/post-report', readyText: 'of 72 accepted' },
  { name: 'project', path, readyText: 'Progress by department' },
  { name: 'charts', path, prepare: scrollToHeading('Deliveries'), readyText: 'Accepted' },
];
