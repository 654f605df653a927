export const scenes = [
  { name: 'detail', path: '/projects/monsoon-tapes', readyText: 'Checklists' },
];
