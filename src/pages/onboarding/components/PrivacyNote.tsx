import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { OnboardingStep } from '../application';

/** Says what the step's answer is used for, and opens the privacy notice. */
export function PrivacyNote({ step }: { step: OnboardingStep }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <View className="-mb-2.5 mt-auto">
      <Banner
        icon="shield-checkmark-outline"
        title={t('onboarding.privacyNotice')}
        message={t(`onboarding.${step}.purpose`)}
        onPress={() => navigation.navigate('Privacy')}
      />
    </View>
  );
}
