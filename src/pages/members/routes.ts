import type { RouteDefinition } from '@/navigation/types';

import { InviteMemberScreen } from './InviteMemberScreen';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MembersScreen } from './MembersScreen';

export const membersRoutes: RouteDefinition[] = [
  { name: 'Members', component: MembersScreen, access: 'manageMembers', path: 'members' },
  { name: 'InviteMember', component: InviteMemberScreen, access: 'manageMembers', path: 'members/invite' },
  { name: 'MemberDetail', component: MemberDetailScreen, access: 'manageMembers', path: 'members/:userId' },
];
