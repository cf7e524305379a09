import type { CompanyStatus } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, type StatusTone } from './ui';

const TONE_BY_STATUS: Record<CompanyStatus, StatusTone> = {
  pending: 'info',
  active: 'positive',
  rejected: 'negative',
  suspended: 'warning',
  closed: 'neutral',
};

export function CompanyStatusBadge({ status }: { status: CompanyStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge tone={TONE_BY_STATUS[status]} label={t(`settings.company.statuses.${status}`)} />;
}
