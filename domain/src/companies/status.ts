import type { Company } from './documents';

/** A read-only company still takes the changes that only remove access, such as blocking a device. */
export function isCompanyReadOnly({ status }: Pick<Company, 'status'>): boolean {
  return status === 'suspended' || status === 'closed';
}
