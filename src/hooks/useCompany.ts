import type { Company, Device, Member, Permission, Unit } from '@vintem/domain';
import { createContext, use } from 'react';

import type { UnitScope } from '@/services/live/sources';

/** `lastSeenAt` changes with sales and heartbeats; read it with `useLiveQuery(getDevicesQuery(scope))`. */
export type CompanyDevice = Omit<Device, 'lastSeenAt'>;

export interface CurrentCompany {
  company: Company;
  member: Member;
  can(permission: Permission): boolean;
  /** The member's units, oldest first, archived ones included. */
  units: Unit[];
  activeUnits: Unit[];
  /** The devices of all the member's units, by label. */
  devices: CompanyDevice[];
  /** Null when all units are selected. A member with one unit always has it selected. */
  selectedUnit: Unit | null;
  selectUnit(unitId: string | null): void;
  /** The selected unit, or all of the member's units. Pass it to queries. */
  scope: UnitScope;
  /** All of the member's units, whatever is selected. */
  memberScope: UnitScope;
}

export const CompanyContext = createContext<CurrentCompany | null>(null);

/** For routes that also open before the user has a company. */
export function useOptionalCompany(): CurrentCompany | null {
  return use(CompanyContext);
}

export function useCompany(): CurrentCompany {
  const currentCompany = useOptionalCompany();
  if (currentCompany === null) throw new Error('useCompany requires a route whose access is a permission');
  return currentCompany;
}
