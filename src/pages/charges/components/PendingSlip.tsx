import { useMutation } from '@tanstack/react-query';
import { formatSlipLine } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/OfflineBanner';
import { Badge, Button, CopyField, DetailCard, DetailRow, Screen, Text } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useLanguage } from '@/hooks/useLanguage';
import { usePlatform } from '@/platform/PlatformContext';
import { showToast } from '@/store/toast';

import type { ChargeSale } from '../chargeSale';
import { useCodeSharing } from '../hooks/useCodeSharing';
import { renderSlipHtml } from '../renderSlipHtml';
import { CancelChargeButton } from './CancelChargeButton';
import { ChargeHeading } from './ChargeHeading';

interface PendingSlipProps {
  sale: ChargeSale;
  line: string;
}

export function PendingSlip({ sale, line }: PendingSlipProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate } = useDateFormat();
  const { copyCode, shareCode } = useCodeSharing(line);
  const { dueDate, payerName, payerTaxIdDisplay } = sale.charge;

  return (
    <Screen
      title={t('charges.titles.slip')}
      footer={
        <>
          <SlipPdfButton sale={sale} line={line} />
          <Button
            variant="secondary"
            icon="chatbubble-outline"
            label={t('charges.slip.shareLine')}
            onPress={shareCode}
          />
          <CancelChargeButton saleId={sale.id} />
        </>
      }
    >
      <OfflineBanner />
      <ChargeHeading sale={sale} />
      <Badge tone="warning" icon="time-outline" label={t('charges.slip.pending')} className="self-center" />
      <CopyField label={t('charges.slip.line')} value={formatSlipLine(line)} isMultiline onCopy={copyCode} />
      <DetailCard>
        <DetailRow label={t('charges.slipForm.dueDate')} value={dueDate && formatLongDate(dueDate)} />
        <DetailRow label={t('sales.references.payer')} value={payerName} />
        <DetailRow label={t('charges.slipForm.taxId')} value={payerTaxIdDisplay} />
      </DetailCard>
      <Text variant="caption" tone="secondary" className="text-center">
        {t('charges.slip.hint')}
      </Text>
    </Screen>
  );
}

function SlipPdfButton({ sale, line }: PendingSlipProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const { company } = useCompany();
  const { sharing } = usePlatform();

  const sharePdf = useMutation({
    mutationFn: async () =>
      sharing.sharePdf({
        html: await renderSlipHtml(t, { sale, line, issuer: company }, language),
        fileName: `${t('charges.slipPdf.fileName')}-${sale.id.slice(0, 8)}.pdf`,
      }),
    onError: (error) => showToast(getErrorMessage(error), 'error'),
  });

  return (
    <Button
      icon="share-outline"
      label={t('charges.slip.sharePdf')}
      isLoading={sharePdf.isPending}
      onPress={() => sharePdf.mutate()}
    />
  );
}
