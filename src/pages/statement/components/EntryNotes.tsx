import type { StatementEntry } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, useFormatAmount } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { joinTextParts } from '@/lib/saleText';

interface EntryNotesProps {
  entry: StatementEntry;
  installment: string | null;
  /** The amount that the row shows. */
  listedCents: number;
  canOpenSource: boolean;
}

/** The lines below a row's title. */
export function EntryNotes({ entry, installment, listedCents, canOpenSource }: EntryNotesProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const formatAmount = useFormatAmount();
  const { devices, units } = useCompany();
  const { kind, details, availableDeltaCents, reconciledBy } = entry;

  const origin =
    devices.find((device) => device.id === entry.deviceId)?.label ??
    units.find((unit) => unit.id === entry.unitId)?.name;

  function getDetail(): string | null {
    if (!canOpenSource) return t('statement.row.ownersOnly');
    if (kind === 'sale') return t('statement.row.net', { amount: formatAmount(details.netCents ?? 0) });
    if (installment !== null) return t('statement.row.installment', { installment });

    const isPartlySettled = availableDeltaCents !== 0 && availableDeltaCents !== listedCents;
    return isPartlySettled ? t('statement.row.availablePart', { amount: formatAmount(availableDeltaCents) }) : null;
  }

  const detail = getDetail();
  return (
    <>
      <Text variant="caption" tone="secondary" numberOfLines={1}>
        {joinTextParts([formatTime(entry.occurredAt), origin])}
      </Text>
      {detail !== null && (
        <Text variant="caption" tone="secondary">
          {detail}
        </Text>
      )}
      {entry.reconciled && (
        <Text variant="small" tone="positive" numberOfLines={2}>
          {reconciledBy?.name
            ? t('statement.row.reconciledBy', { name: reconciledBy.name })
            : t('statement.row.reconciled')}
        </Text>
      )}
    </>
  );
}
