import { createStudio } from '../../../dev/studio/createStudio.js';

const path = '/studio';

export const scenes = [
  { name: 'admin', path, readyText: 'rooms in use' },
  {
    name: 'no-sections',
    path,
    user: async () => (await createStudio()).addMember({ sections: [] }),
    readyText: 'No sections yet',
  },
];
