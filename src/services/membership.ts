import type { Company, Device, Member, Unit, User } from '@vintem/domain';

import {
  buildDocument,
  buildQuery,
  buildUnitQuery,
  type DocumentSource,
  type QuerySource,
  type UnitScope,
} from './live/sources';

export function getUserDocument(userId: string): DocumentSource<User> {
  return { kind: 'document', path: `users/${userId}` };
}

export function getCompanyDocument(companyId: string): DocumentSource<Company> {
  return { kind: 'document', path: `companies/${companyId}` };
}

export function getMemberDocument(companyId: string, userId: string): DocumentSource<Member> {
  return buildDocument(companyId, 'members', userId);
}

export function getUnitsQuery({ companyId, unitIds }: UnitScope): QuerySource<Unit> {
  return buildQuery(companyId, 'units', { where: [unitIds !== null && ['id', 'in', unitIds]] });
}

export function getDevicesQuery(scope: UnitScope): QuerySource<Device> {
  return buildUnitQuery(scope, 'devices');
}
