import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/useCompany';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useLanguage } from '@/hooks/useLanguage';
import { useOperation } from '@/hooks/useOperation';
import { renderReceiptHtml, renderReceiptText, type Receipt } from '@/lib/printing/receipt';
import { usePlatform } from '@/platform/PlatformContext';

import { Banner, Button, Sheet, Text, type IconName } from './ui';

type ReceiptFormat = 'pdf' | 'text';

export interface ReceiptAudit {
  action: 'receipt.shared' | 'closing.shared';
  /** The ID of the sale or payout, or the date of the closing. */
  target: string;
}

interface ShareReceiptSheetProps {
  receipt: Receipt;
  audit: ReceiptAudit;
  onClose: () => void;
}

const FORMATS: { format: ReceiptFormat; icon: IconName; variant: 'primary' | 'secondary' }[] = [
  { format: 'pdf', icon: 'document-text-outline', variant: 'primary' },
  { format: 'text', icon: 'chatbubble-outline', variant: 'secondary' },
];

/** Long enough for a date, and for the first groups of a UUID. */
const FILE_SUFFIX_LENGTH = 13;

export function ShareReceiptSheet({ receipt, audit, onClose }: ShareReceiptSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();
  const { company } = useCompany();
  const { sharing } = usePlatform();
  const writeAudit = useOperation('writeAudit');

  async function shareReceipt(format: ReceiptFormat): Promise<void> {
    // The audit event comes first, so that no receipt leaves the phone unrecorded.
    await writeAudit.mutateAsync(audit);
    if (format === 'text') return sharing.shareText(renderReceiptText(t, receipt, company));

    return sharing.sharePdf({
      html: await renderReceiptHtml(t, receipt, company, language),
      fileName: `${t('receipts.fileName')}-${audit.target.slice(0, FILE_SUFFIX_LENGTH)}.pdf`,
    });
  }

  // iOS dismisses the share sheet with the modal that presented it, so this sheet closes only afterward.
  const share = useMutation({ mutationFn: shareReceipt, onSuccess: onClose });

  return (
    <Sheet isOpen onClose={onClose} title={receipt.title}>
      <Text tone="secondary">{t('receipts.chooseFormat')}</Text>
      {isOffline && <Banner icon="cloud-offline-outline" message={t('common.offline')} />}
      {share.isError && <Banner tone="negative" message={getErrorMessage(share.error)} />}
      {FORMATS.map(({ format, icon, variant }) => (
        <Button
          key={format}
          label={t(`receipts.formats.${format}`)}
          icon={icon}
          variant={variant}
          isLoading={share.isPending && share.variables === format}
          isDisabled={share.isPending ? share.variables !== format : isOffline}
          onPress={() => share.mutate(format)}
        />
      ))}
    </Sheet>
  );
}
