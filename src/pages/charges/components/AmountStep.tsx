import { MAX_AMOUNT_CENTS } from '@vintem/domain';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OfflineBanner } from '@/components/OfflineBanner';
import {
  Amount,
  AmountKeypad,
  FormTextField,
  Screen,
  SegmentedControl,
  Text,
  useFieldErrorMessage,
} from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';

import { chargeMethods, type AmountForm } from '../chargeForms';
import { ChargeUnitChip } from './ChargeUnitChip';
import { FeePreview } from './FeePreview';

interface AmountStepProps extends Pick<AmountForm, 'control'> {
  footer: ReactNode;
}

export function AmountStep({ control, footer }: AmountStepProps): ReactElement {
  const { t } = useTranslation();
  const { company, can } = useCompany();
  const { field: method } = useController({ control, name: 'method' });
  const { field: amount, fieldState } = useController({ control, name: 'amountCents' });
  const amountError = useFieldErrorMessage(
    amount.value > MAX_AMOUNT_CENTS ? { message: 'amountAboveLimit' } : fieldState.error,
  );
  const hasFeePreview = can('viewFinances') && company.status === 'active' && amount.value > 0 && !amountError;

  return (
    <Screen
      background="surface"
      title={t('charges.new.title')}
      headerActions={<ChargeUnitChip control={control} />}
      footer={footer}
    >
      <SegmentedControl
        options={chargeMethods.map((value) => ({ value, label: t(`common.methods.${value}`) }))}
        value={method.value}
        onChange={method.onChange}
      />
      <OfflineBanner />
      <View className="grow items-center justify-center gap-1">
        <Text tone="secondary">{t('charges.new.question')}</Text>
        <Amount cents={amount.value} size="hero" tone={amount.value === 0 ? 'secondary' : 'default'} isAlwaysVisible />
        <View className="min-h-9 justify-center">
          {hasFeePreview && <FeePreview method={method.value} amountCents={amount.value} />}
          {amountError ? (
            <Text role="alert" variant="label" tone="negative" className="text-center">
              {amountError}
            </Text>
          ) : null}
        </View>
      </View>
      <FormTextField
        control={control}
        name="description"
        label={t('charges.new.description')}
        isLabelHidden
        icon="create-outline"
        returnKeyType="done"
      />
      <AmountKeypad cents={amount.value} onChange={amount.onChange} />
    </Screen>
  );
}
