import type { StatementEntry } from '@vintem/domain';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, Checkbox, ListRow, Text, useFormatAmount, useIsCompactWidth } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { EntryFilters } from '@/services/statement';

import { createEntryText } from '../entryText';
import { getListedCents } from '../entryTotals';
import { useOpenEntrySource } from '../hooks/useOpenEntrySource';
import { EntryIcon } from './EntryIcon';
import { EntryNotes } from './EntryNotes';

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
  const openSource = useOpenEntrySource(entry);
  const { getTitle, getInstallment } = useMemo(() => createEntryText(t), [t]);

  const { kind, details, availableDeltaCents } = entry;
  const isSelecting = isSelected !== undefined;
  const title = getTitle(entry);
  const time = formatTime(entry.occurredAt);
  const cents = getListedCents(entry, listType);

  function getCaption(): string | null {
    // A list of sales alone has no fee rows.
    if (listType === 'sale') return t('statement.row.fee', { amount: formatAmount(details.feeCents ?? 0) });
    if (availableDeltaCents !== 0) return null;
    return t(kind === 'refund' || kind === 'refundFee' ? 'statement.row.unsettled' : 'statement.row.receivable');
  }

  const caption = getCaption();
  return (
    <ListRow
      leading={!isCompactWidth && <EntryIcon kind={kind} method={entry.method} />}
      title={title}
      subtitle={
        <EntryNotes
          entry={entry}
          installment={getInstallment(entry)}
          listedCents={cents}
          canOpenSource={openSource !== undefined}
        />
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
