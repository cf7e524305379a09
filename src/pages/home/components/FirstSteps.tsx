import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow, RowGroup, SectionHeader, TextLink } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { dismissFirstSteps } from '@/store/home';

const STEP_ROUTES = [
  { key: 'deviceAdded', route: 'AddDevice' },
  { key: 'memberInvited', route: 'InviteMember' },
  { key: 'chargeCreated', route: 'NewCharge' },
] as const;

export function FirstSteps(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company } = useCompany();

  const applicationStatus = company.status === 'pending' || company.status === 'rejected' ? company.status : 'active';
  const steps = [
    {
      title: t('home.firstSteps.application.title'),
      subtitle: t(`home.firstSteps.application.${applicationStatus}`),
      isDone: applicationStatus !== 'rejected',
      open: () => navigation.navigate('Onboarding', { companyId: company.id }),
    },
    ...STEP_ROUTES.map(({ key, route }) => ({
      title: t(`home.firstSteps.${key}.title`),
      subtitle: company.firstSteps[key] ? t('home.firstSteps.done') : t(`home.firstSteps.${key}.hint`),
      isDone: company.firstSteps[key],
      open: () => navigation.navigate(route),
    })),
  ];
  const doneCount = steps.filter((step) => step.isDone).length;

  return (
    <>
      <SectionHeader
        title={t('home.firstSteps.title')}
        trailing={t('home.firstSteps.progress', { current: doneCount, total: steps.length })}
      />
      <RowGroup>
        {steps.map(({ title, subtitle, isDone, open }) => (
          <ListRow
            key={title}
            leading={isDone ? <IconCircle icon="checkmark" /> : <IconCircle icon="ellipse-outline" tone="neutral" />}
            title={title}
            subtitle={subtitle}
            hasChevron={!isDone}
            onPress={isDone ? undefined : open}
          />
        ))}
      </RowGroup>
      {company.status === 'active' && (
        <TextLink
          label={t('home.firstSteps.dismiss')}
          onPress={() => dismissFirstSteps(company.id)}
          className="-mt-2 self-center"
        />
      )}
    </>
  );
}
