import type { Member } from '@vintem/domain';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';
import { useUnitNames } from '@/hooks/useUnitNames';

interface AccessText {
  roleName: string;
  /** Null in a company with one unit. */
  unitNames: string | null;
}

export function useAccessText({ role, unitIds }: Pick<Member, 'role' | 'unitIds'>): AccessText {
  const { t } = useTranslation();
  const formatUnitNames = useUnitNames();
  const { units } = useCompany();

  return {
    roleName: t(`common.roles.${role}`),
    unitNames: units.length > 1 ? formatUnitNames(role === 'owner' ? null : unitIds) : null,
  };
}
