import { isAdmin } from '@postreel/functions/domain/permissions';
import { InviteScreen } from './InviteScreen';
import { InvitesScreen } from './InvitesScreen';
import { MemberScreen } from './MemberScreen';
import { MembersScreen } from './MembersScreen';

export const adminRoutes = [
  { name: 'Members', path: 'members', component: MembersScreen, isPermitted: isAdmin },
  { name: 'Member', path: 'members/:uid', component: MemberScreen, isPermitted: isAdmin },
  { name: 'Invites', path: 'invites', component: InvitesScreen, isPermitted: isAdmin },
  { name: 'Invite', path: 'invites/new', component: InviteScreen, isPermitted: isAdmin },
];
