export type MembersParams = {
  Members: undefined;
  InviteMember: undefined;
  MemberDetail: { userId: string };
};
