import {
  DomainError,
  hasPermission,
  hasUnitAccess,
  isCompanyReadOnly,
  type Company,
  type Permission,
} from '@vintem/domain';
import type { Actor } from './context';

export function assertPermission(actor: Actor, permission: Permission): void {
  if (hasPermission(actor.role, permission)) return;
  throw new DomainError('permissionDenied', { message: `The ${actor.role} role lacks ${permission}` });
}

export function assertUnitAccess(actor: Actor, unitId: string | null): void {
  if (hasUnitAccess(actor, unitId)) return;
  throw new DomainError('permissionDenied', { message: `The caller has no access to unit ${unitId}`, param: 'unitId' });
}

export function assertCompanyActive(company: Company): void {
  if (company.status === 'active') return;
  throw new DomainError('companyNotActive', { message: `The company's status is ${company.status}, expected active` });
}

export function assertCompanyWritable(company: Company): void {
  if (!isCompanyReadOnly(company)) return;
  throw new DomainError('companyNotActive', { message: `A company whose status is ${company.status} is read only` });
}
