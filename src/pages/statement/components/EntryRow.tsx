import type { StatementEntry } from '@vintem/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, Checkbox, ListRow, Text, useFormatAmount, useIsCompactWidth } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { joinTextParts } from '@/lib/saleText';
import type { EntryFilters } from '@/services/statement';

import { createEntryText } from '../entryText';
import { getListedCents } from '../entryTotals';
import { useOpenEntrySource } from '../hooks/useOpenEntrySource';
import { EntryIcon } from './EntryIcon';

export interface EntryItem {
  entry: StatementEntry;
  /** The available balance after the entry; undefined in a filtered list. */
  balanceCents: number | undefined;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
}

interface EntryRowProps extends EntryItem {
  listType: EntryFilters['type'];
  isReadOnly: boolean;
  /** Selects the entry in selection mode, and otherwise reconciles it. */
  onToggle: (entry: StatementEntry) => void;
}

export function EntryRow({
  entry,
  balanceCents,
  isSelected,
  listType,
  isReadOnly,
  onToggle,
}: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const formatAmount = useFormatAmount();
  const isCompactWidth = useIsCompactWidth();
  const { devices, units } = useCompany();
  const openSource = useOpenEntrySource(entry);
  const { getTitle, getInstallment } = useMemo(() => createEntryText(t), [t]);

  const { kind, details, availableDeltaCents, reconciledBy } = entry;
  const isSelecting = isSelected !== undefined;
  const title = getTitle(entry);
  const time = formatTime(entry.occurredAt);
  const cents = getListedCents(entry, listType);
  const origin =
    devices.find((device) => device.id === entry.deviceId)?.label ??
    units.find((unit) => unit.id === entry.unitId)?.name;

  function getCaption(): string | null {
    // A list of sales alone has no fee rows.
    if (listType === 'sale') return t('statement.row.fee', { amount: formatAmount(details.feeCents ?? 0) });
    return availableDeltaCents === 0 ? t('statement.row.receivable') : null;
  }

  const caption = getCaption();
  return (
    <ListRow
      leading={!isCompactWidth && <EntryIcon kind={kind} method={entry.method} />}
      title={title}
      subtitle={
        <>
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {joinTextParts([time, getInstallment(entry), origin])}
          </Text>
          {kind === 'sale' && (
            <Text variant="caption" tone="secondary">
              {t('statement.row.net', { amount: formatAmount(details.netCents ?? 0) })}
            </Text>
          )}
          {cents !== availableDeltaCents && availableDeltaCents !== 0 && (
            <Text variant="caption" tone="secondary">
              {t('statement.row.availablePart', { amount: formatAmount(availableDeltaCents) })}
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
      }
      trailing={
        <>
          <Amount
            cents={cents}
            hasPlusSign={availableDeltaCents > 0}
            tone={availableDeltaCents > 0 ? 'positive' : 'default'}
          />
          {caption === null ? (
            balanceCents !== undefined && <Amount cents={balanceCents} size="caption" tone="secondary" />
          ) : (
            <Text variant="caption" tone="secondary">
              {caption}
            </Text>
          )}
        </>
      }
      control={
        <Checkbox
          isLabelHidden
          isSquare={isSelecting}
          label={t(isSelecting ? 'statement.row.select' : 'statement.row.toggle', { title, time })}
          isChecked={isSelected ?? entry.reconciled}
          isDisabled={isReadOnly && !isSelecting}
          onChange={() => onToggle(entry)}
        />
      }
      onPress={isSelecting ? () => onToggle(entry) : openSource}
    />
  );
}
