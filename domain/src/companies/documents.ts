import type { PixKeyType } from '../brazil';
import type { SettlementPlan } from '../money';
import type { Role } from '../permissions';

export type CompanyStatus = 'pending' | 'active' | 'rejected' | 'suspended' | 'closed';

/** `companies/{companyId}`. The tax ID and PIX key appear here in display form only. */
export interface Company {
  id: string;
  taxIdDisplay: string;
  legalName: string;
  tradeName: string;
  status: CompanyStatus;
  rejectReason: string | null;
  suspendReason: string | null;
  settlementPixKeyType: PixKeyType;
  settlementPixKeyDisplay: string;
  settlementPlan: SettlementPlan;
  /** Takes money that arrives with no known unit. */
  firstUnitId: string;
  firstSteps: { deviceAdded: boolean; memberInvited: boolean; chargeCreated: boolean };
  /** Kept here so that recording a sale needs no further read to enqueue its webhooks. */
  webhookEndpointIds: string[];
  createdAt: string;
}

export interface Unit {
  id: string;
  companyId: string;
  name: string;
  isArchived: boolean;
  createdAt: string;
}

/** The document ID is the user's UID. An owner's `unitIds` is empty: owners have every unit. */
export interface Member {
  id: string;
  companyId: string;
  name: string;
  email: string;
  role: Role;
  unitIds: string[];
  createdAt: string;
}

/** Exists only while open: accepting, declining or revoking deletes it. */
export interface Invitation {
  id: string;
  companyId: string;
  email: string;
  role: Role;
  unitIds: string[];
  /** An invitation to the owner role is valid only while this user is an owner. */
  senderId: string;
  createdAt: string;
  expiresAt: string;
}

export const deviceStatuses = ['active', 'blocked', 'offline'] as const;
export type DeviceStatus = (typeof deviceStatuses)[number];

export interface DeviceOutage {
  /** When the device was marked offline. */
  detectedAt: string;
  isAlertPending: boolean;
}

export interface Device {
  id: string;
  companyId: string;
  unitId: string;
  serial: string;
  label: string;
  status: DeviceStatus;
  /** Null until the first heartbeat or sale. */
  lastSeenAt: string | null;
  /** Set while the device is silent, also when `blocked` outranks `offline`. */
  outage: DeviceOutage | null;
  /** Random and fixed. It spreads the writes to the index of `lastSeenAt` across companies. */
  indexShard: number;
  createdAt: string;
}
