import { isCompanyReadOnly } from '@vintem/domain';
import type { ReactNode } from 'react';

import { useCompany } from '@/hooks/useCompany';

import { CompanyStatusBanner } from './CompanyStatusBanner';

/** Replaces an administrative action with the reason why a read-only company cannot take it. */
export function ReadOnlyGuard({ children }: { children: ReactNode }): ReactNode {
  const { company } = useCompany();
  return isCompanyReadOnly(company) ? <CompanyStatusBanner /> : children;
}
