export const roles = ['owner', 'manager', 'operator'] as const;
export type Role = (typeof roles)[number];

const OWNERS: readonly Role[] = ['owner'];
const OWNERS_AND_MANAGERS: readonly Role[] = ['owner', 'manager'];

// firestore.rules repeats the read permissions; test/rules checks that the two agree.
const ROLES_BY_PERMISSION = {
  viewSales: roles,
  createCharge: roles,
  /** Fees, net amounts, receivables, balances, the statement, reports and payout history. */
  viewFinances: OWNERS_AND_MANAGERS,
  reconcile: OWNERS_AND_MANAGERS,
  /** Withdrawals, bill payments and refunds. */
  sendPayout: OWNERS_AND_MANAGERS,
  manageDevices: OWNERS_AND_MANAGERS,
  manageCompany: OWNERS,
  manageMembers: OWNERS,
  manageIntegrations: OWNERS,
  viewAuditLog: OWNERS,
} satisfies Record<string, readonly Role[]>;

export type Permission = keyof typeof ROLES_BY_PERMISSION;

export function hasPermission(role: Role, permission: Permission): boolean {
  return ROLES_BY_PERMISSION[permission].includes(role);
}

/** Owners have every unit. A `unitId` of null stands for the whole company, which only owners have. */
export function hasUnitAccess(member: { role: Role; unitIds: string[] }, unitId: string | null): boolean {
  return member.role === 'owner' || (unitId !== null && member.unitIds.includes(unitId));
}
