import { DomainError, hasUnitAccess, type Company } from '@vintem/domain';
import type { Actor } from './context';

export function assertUnitAccess(actor: Actor, unitId: string | null): void {
  if (hasUnitAccess(actor, unitId)) return;
  throw new DomainError('permissionDenied', { message: `The caller has no access to unit ${unitId}`, param: 'unitId' });
}

export function assertCompanyActive(company: Company): void {
  if (company.status === 'active') return;
  throw new DomainError('companyNotActive', { message: `The company's status is ${company.status}, expected active` });
}

/** A suspended or closed company is read only. */
export function assertCompanyWritable(company: Company): void {
  if (company.status !== 'suspended' && company.status !== 'closed') return;
  throw new DomainError('companyNotActive', { message: `A company whose status is ${company.status} is read only` });
}
