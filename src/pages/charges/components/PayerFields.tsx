import { formatTaxIdInput, type Payer } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInputProps } from 'react-native';

import { FormTextField } from '@/components/ui';

import { formatPostalCodeInput, type SlipForm } from '../chargeForms';

/** Autofill stays off: it would offer the seller's own details, and these are the customer's. */
const PAYER_FIELD_PROPS = { autoComplete: 'off', autoCorrect: false } as const;

export function PayerFields({ form }: { form: SlipForm }): ReactElement {
  const { t } = useTranslation();

  function getFieldProps(
    nextField: keyof Payer,
  ): Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'> {
    return {
      ...PAYER_FIELD_PROPS,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => form.setFocus(`payer.${nextField}`),
    };
  }

  return (
    <>
      <FormTextField
        control={form.control}
        name="payer.name"
        label={t('charges.slipForm.name')}
        autoCapitalize="words"
        {...getFieldProps('taxId')}
      />
      <FormTextField
        control={form.control}
        name="payer.taxId"
        label={t('charges.slipForm.taxId')}
        mask={formatTaxIdInput}
        autoCapitalize="characters"
        {...getFieldProps('postalCode')}
      />
      <FormTextField
        control={form.control}
        name="payer.postalCode"
        label={t('charges.slipForm.postalCode')}
        mask={formatPostalCodeInput}
        inputMode="numeric"
        {...getFieldProps('address')}
      />
      <FormTextField
        control={form.control}
        name="payer.address"
        label={t('charges.slipForm.address')}
        hint={t('charges.slipForm.addressHint')}
        autoCapitalize="words"
        {...getFieldProps('city')}
      />
      <View className="flex-row gap-3">
        <View className="flex-[2]">
          <FormTextField
            control={form.control}
            name="payer.city"
            label={t('charges.slipForm.city')}
            autoCapitalize="words"
            {...getFieldProps('state')}
          />
        </View>
        <View className="flex-1">
          <FormTextField
            control={form.control}
            name="payer.state"
            label={t('charges.slipForm.state')}
            autoCapitalize="characters"
            returnKeyType="done"
            {...PAYER_FIELD_PROPS}
          />
        </View>
      </View>
    </>
  );
}
