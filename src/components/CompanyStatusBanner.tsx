import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';

import { Banner } from './ui';

/** Says why the company cannot move money. Renders nothing while it is active. */
export function CompanyStatusBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company, can } = useCompany();
  const isOwner = can('manageCompany');
  const openReview = isOwner ? () => navigation.navigate('CompanyReview') : undefined;

  switch (company.status) {
    case 'active':
      return null;
    case 'pending':
      return <Banner tone="info" icon="time-outline" message={t('shell.companyStatus.pending')} onPress={openReview} />;
    case 'rejected':
      return (
        <Banner
          tone="negative"
          icon="alert-circle-outline"
          title={t('shell.companyStatus.rejected')}
          message={company.rejectReason ?? t('shell.companyStatus.rejectedHint')}
          onPress={isOwner ? () => navigation.navigate('Onboarding', { companyId: company.id }) : undefined}
        />
      );
    case 'suspended':
      return (
        <Banner
          tone="warning"
          icon="pause-circle-outline"
          title={t('shell.companyStatus.suspended')}
          message={company.suspendReason ?? t('shell.companyStatus.suspendedHint')}
          onPress={openReview}
        />
      );
    case 'closed':
      return <Banner icon="lock-closed-outline" message={t('shell.companyStatus.closed')} />;
  }
}
