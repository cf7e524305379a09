import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Logo, Screen, StepProgress, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOptionalCompany } from '@/hooks/useCompany';
import type { Company } from '@vintem/domain';
import { ONBOARDING_STEPS, type OnboardingStep } from '../application';
import type { DraftState } from '../hooks/useDraft';
import { useStepBack } from '../hooks/useStepBack';
import { AccountMenu } from './AccountMenu';

export interface StepProps extends DraftState {
  /** Null unless this is a resubmission. */
  rejectedCompany: Company | null;
}

interface StepLayoutProps {
  step: OnboardingStep;
  title: string;
  subtitle: string;
  rejectedCompany: Company | null;
  /** Without it, going back leaves the screen. */
  onBack?: () => void;
  footer: ReactNode;
  children: ReactNode;
}

export function StepLayout({
  step,
  title,
  subtitle,
  rejectedCompany,
  onBack,
  footer,
  children,
}: StepLayoutProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasCompany = useOptionalCompany() !== null;
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;
  const canGoBack = hasCompany || onBack !== undefined;
  useStepBack(onBack);

  return (
    <Screen
      background="surface"
      header={canGoBack ? 'back' : 'large'}
      title={canGoBack ? undefined : <Logo size={32} />}
      onBack={onBack ?? navigation.goBack}
      headerActions={
        <>
          <Text aria-hidden variant="caption" tone="secondary">
            {t('common.step', { current: stepNumber, total: ONBOARDING_STEPS.length })}
          </Text>
          {!hasCompany && <AccountMenu />}
        </>
      }
      toolbar={<StepProgress currentStep={stepNumber} stepCount={ONBOARDING_STEPS.length} />}
      footer={footer}
    >
      {rejectedCompany?.status === 'rejected' && (
        <Banner
          tone="negative"
          title={t('shell.companyStatus.rejected')}
          message={rejectedCompany.rejectReason ?? t('shell.companyStatus.rejectedHint')}
        />
      )}
      <View className="gap-2.5 pt-3.5">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text tone="secondary">{subtitle}</Text>
      </View>
      {children}
    </Screen>
  );
}
