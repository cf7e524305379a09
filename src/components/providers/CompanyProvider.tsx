import { DomainError, hasPermission, type Company, type Member } from '@vintem/domain';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';

import { StartupScreen } from '@/components/StartupScreen';
import { AccessContext } from '@/hooks/useAccess';
import { useAppServices } from '@/hooks/useAppServices';
import { CompanyContext, type CurrentCompany } from '@/hooks/useCompany';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { useSession } from '@/hooks/useSession';
import { useStableValue } from '@/hooks/useStableValue';
import { combineQueries } from '@/lib/queryResult';
import type { UnitScope } from '@/services/live/sources';
import { getCompanyDocument, getDevicesQuery, getMemberDocument, getUnitsQuery } from '@/services/membership';
import { storeSelectedUnit, useSelectionStore } from '@/store/selection';

function getAccessKey({ id, companyId, role, unitIds }: Member): string {
  return [id, companyId, role, ...[...unitIds].sort()].join('/');
}

/** Remounts `children` when the company, the role or the units change, so no screen keeps data from earlier access. */
export function CompanyProvider({ children }: { children: ReactNode }): ReactNode {
  const { storedCopies } = useAppServices();
  const { user } = useSession();
  const storedCompanyId = useSelectionStore((state) => state.companyIdByUserId[user.id]);
  const companyId = user.companyIds.find((id) => id === storedCompanyId) ?? user.companyIds[0] ?? null;

  const membershipQuery = combineQueries({
    company: useLiveQuery(companyId === null ? null : getCompanyDocument(companyId)),
    member: useLiveQuery(companyId === null ? null : getMemberDocument(companyId, user.id)),
  });
  const { company, member } = membershipQuery.data ?? {};
  const accessKey = member ? getAccessKey(member) : null;
  const access = useMemo(() => ({ companyId, accessKey }), [accessKey, companyId]);

  useEffect(() => storedCopies.setAccessKey(accessKey), [accessKey, storedCopies]);

  if (companyId === null) return children;
  if (!company || !member) {
    const error = membershipQuery.data ? new DomainError('permissionDenied') : membershipQuery.error;
    return <StartupScreen query={{ ...membershipQuery, error }} />;
  }
  return (
    <AccessContext key={accessKey} value={access}>
      <MemberProvider company={company} member={member}>
        {children}
      </MemberProvider>
    </AccessContext>
  );
}

interface MemberProviderProps {
  company: Company;
  member: Member;
  children: ReactNode;
}

function MemberProvider({ company, member, children }: MemberProviderProps): ReactElement {
  const companyId = company.id;
  const memberScope: UnitScope = { companyId, unitIds: member.role === 'owner' ? null : member.unitIds };
  const unitsQuery = useLiveQuery(getUnitsQuery(memberScope));
  const devicesQuery = useLiveQuery(getDevicesQuery(memberScope));
  const storedUnitId = useSelectionStore((state) => state.unitIdByCompanyId[companyId]);

  const units = [...(unitsQuery.data ?? [])].sort((first, second) => first.createdAt.localeCompare(second.createdAt));
  const selectedUnit = units.find((unit) => units.length === 1 || unit.id === storedUnitId) ?? null;
  // With one unit, the member's scope is the same data, and for an owner it includes company-wide payouts.
  const isFiltered = selectedUnit !== null && units.length > 1;

  const data = useStableValue({
    company,
    member,
    units,
    activeUnits: units.filter((unit) => !unit.isArchived),
    devices: (devicesQuery.data ?? [])
      .map(({ lastSeenAt, ...device }) => device)
      .sort((first, second) => first.label.localeCompare(second.label)),
    selectedUnit,
    scope: isFiltered ? { companyId, unitIds: [selectedUnit.id] } : memberScope,
    memberScope,
  });
  const currentCompany = useMemo(
    (): CurrentCompany => ({
      ...data,
      can: (permission) => hasPermission(data.member.role, permission),
      selectUnit: (unitId) => storeSelectedUnit(data.company.id, unitId),
    }),
    [data],
  );

  const directoryQuery = combineQueries({ units: unitsQuery, devices: devicesQuery });
  if (directoryQuery.data === undefined) return <StartupScreen query={directoryQuery} />;
  return <CompanyContext value={currentCompany}>{children}</CompanyContext>;
}
