import type { Company, CompanyStatus } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CompanyStatusBadge } from '@/components/CompanyStatusBadge';
import { OfflineBanner } from '@/components/OfflineBanner';
import { TaxIdRow } from '@/components/TaxIdRow';
import { Banner, Button, Card, DetailCard, DetailRow, ResultHero, Screen, Timeline } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';

const HERO_STATUSES = {
  pending: 'progress',
  active: 'success',
  rejected: 'failure',
  suspended: 'failure',
  closed: 'failure',
} as const satisfies Record<CompanyStatus, string>;

export function CompanyReviewScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company } = useCompany();
  const { status } = company;
  const reason = status === 'rejected' ? company.rejectReason : status === 'suspended' && company.suspendReason;

  return (
    <Screen
      header="close"
      footer={
        <>
          {status === 'rejected' && (
            <Button
              label={t('onboarding.review.resubmit')}
              onPress={() => navigation.navigate('Onboarding', { companyId: company.id })}
            />
          )}
          <Button
            variant={status === 'rejected' ? 'ghost' : 'primary'}
            label={t('onboarding.review.goHome')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
          />
        </>
      }
    >
      <OfflineBanner />
      <ResultHero
        status={HERO_STATUSES[status]}
        title={t(`onboarding.review.titles.${status}`)}
        message={t(`onboarding.review.messages.${status}`)}
      />
      {reason ? (
        <Banner
          tone={status === 'rejected' ? 'negative' : 'warning'}
          title={t('onboarding.review.reason')}
          message={reason}
        />
      ) : null}
      {(status === 'pending' || status === 'active') && <ReviewTimeline company={company} />}
      <DetailCard>
        <DetailRow label={t('common.status')} value={<CompanyStatusBadge status={status} />} />
        <DetailRow label={t('settings.company.legalName')} value={company.legalName} />
        <TaxIdRow display={company.taxIdDisplay} />
        <DetailRow label={t('settings.pixKey.label')} value={company.settlementPixKeyDisplay} />
      </DetailCard>
    </Screen>
  );
}

function ReviewTimeline({ company }: { company: Company }): ReactElement {
  const { t } = useTranslation();
  const isApproved = company.status === 'active';

  return (
    <Card>
      <Timeline
        steps={[
          { status: 'done', title: t('onboarding.review.steps.submitted') },
          {
            status: isApproved ? 'done' : 'current',
            title: t('onboarding.review.steps.verification'),
            subtitle: isApproved ? t('onboarding.review.steps.finished') : t('onboarding.review.steps.inProgress'),
          },
          {
            status: isApproved ? 'done' : 'upcoming',
            title: t('onboarding.review.steps.approval'),
            subtitle: isApproved
              ? t(`settings.company.plans.${company.settlementPlan}`)
              : t('onboarding.review.steps.afterApproval'),
          },
        ]}
      />
    </Card>
  );
}
