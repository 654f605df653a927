import { createAccount } from '../../../dev/studio/createStudio.js';
import { fillField, tapButton } from '../../e2e/actions.js';

export const scenes = [
  { name: 'email', user: null, readyText: 'Continue with email' },
  {
    name: 'code',
    user: null,
    prepare: async page => {
      await fillField(page, 'Email', `asha${Date.now() % 10000}@studio.example`);
      await tapButton(page, 'Continue with email');
    },
    readyText: 'Check your email',
  },
  { name: 'name', user: () => createAccount({ displayName: '' }), readyText: 'What’s your name?' },
  { name: 'join', user: createAccount, readyText: 'Ask your admin for an invite' },
  {
    name: 'create-studio',
    user: createAccount,
    prepare: page => tapButton(page, 'Create a studio'),
    readyText: 'Create your studio',
  },
];
