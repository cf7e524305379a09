import type { ErrorCode } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CompanyStatusBanner } from '@/components/CompanyStatusBanner';
import { OfflineBanner } from '@/components/OfflineBanner';
import { IconButton, IconCircle, ListRow, RowGroup, Screen, Text, TextField, TextLink } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToday } from '@/hooks/useNow';
import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/store/toast';

import { findSlip, maskSlipInput } from '../slipInput';

interface SlipLineStepProps {
  text: string;
  onChangeText: (text: string) => void;
  onSubmit: (line: string) => void;
}

export function SlipLineStep({ text, onChangeText, onSubmit }: SlipLineStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const today = useToday();
  const { clipboard } = usePlatform();
  const isCompanyActive = useCompany().company.status === 'active';
  const [errorCode, setErrorCode] = useState<ErrorCode | null>(null);

  function changeText(nextText: string): void {
    setErrorCode(null);
    onChangeText(maskSlipInput(nextText, today));
  }

  async function pasteLine(): Promise<void> {
    const pastedText = await clipboard.pasteText();
    if (/\d/.test(pastedText)) changeText(pastedText);
    else showToast(t('bills.line.nothingToPaste'), 'error');
  }

  function submitLine(): void {
    const result = findSlip(text, today);
    if (result.success) onSubmit(result.data.line);
    else setErrorCode(result.error);
  }

  return (
    <Screen
      background="surface"
      title={t('bills.title')}
      headerActions={<TextLink label={t('bills.list.title')} onPress={() => navigation.navigate('Bills')} />}
      footer={
        isCompanyActive ? (
          <WriteButton label={t('common.actions.continue')} onPress={submitLine} />
        ) : (
          <CompanyStatusBanner />
        )
      }
    >
      <OfflineBanner />
      <Text role="heading" variant="title" className="pb-1 pt-2">
        {t('bills.line.question')}
      </Text>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="barcode-outline" size="large" />}
          title={t('bills.scan.open')}
          subtitle={t('bills.scan.openHint')}
          hasChevron
          isDisabled={!isCompanyActive}
          onPress={() => navigation.navigate('ScanBill')}
        />
      </RowGroup>
      <TextField
        label={t('bills.line.label')}
        placeholder={t('bills.line.placeholder')}
        hint={t('bills.line.hint')}
        error={errorCode && getErrorMessage(errorCode)}
        value={text}
        onChangeText={changeText}
        inputMode="numeric"
        autoComplete="off"
        autoCorrect={false}
        multiline
        numberOfLines={3}
        textAlignVertical="top"
        trailing={
          text === '' ? (
            <IconButton
              icon="clipboard-outline"
              variant="plain"
              tone="primary"
              label={t('bills.line.paste')}
              onPress={pasteLine}
            />
          ) : (
            <IconButton
              icon="close-circle"
              variant="plain"
              tone="secondary"
              label={t('common.actions.clear')}
              onPress={() => changeText('')}
            />
          )
        }
      />
    </Screen>
  );
}
