import type { StatementEntry } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Button, Card, StatRow, Text } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useIsOffline } from '@/hooks/useIsOffline';
import { formatCount } from '@/lib/formatCount';
import type { EntryFilters } from '@/services/statement';
import { showToast } from '@/store/toast';

import { sumByGroup } from '../entryTotals';
import type { Reconciliation } from '../hooks/useReconciliation';

interface SelectionBarProps {
  entries: StatementEntry[];
  listType: EntryFilters['type'];
  reconciliation: Reconciliation;
  /** A whole day is still being added. */
  isIncomplete: boolean;
  onDone: () => void;
}

export function SelectionBar({
  entries,
  listType,
  reconciliation,
  isIncomplete,
  onDone,
}: SelectionBarProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { reconcile, pendingChange } = reconciliation;
  const countParams = { count: entries.length, formattedCount: formatCount(entries.length) };
  const subtotals = sumByGroup(entries, listType);
  const isDisabled = entries.length === 0 || isIncomplete;

  function saveSelection(reconciled: boolean): void {
    reconcile(
      { entries, reconciled },
      {
        onSuccess() {
          showToast(t(reconciled ? 'statement.reconcile.done' : 'statement.reconcile.undone', countParams));
          onDone();
        },
      },
    );
  }

  return (
    <Card className="gap-3">
      <View accessible aria-live="polite" className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text tone="secondary" className="shrink">
          {entries.length === 0 ? t('statement.selection.hint') : t('statement.selection.count', countParams)}
        </Text>
        {subtotals.length <= 1 && <Amount size="heading" cents={subtotals[0]?.cents ?? 0} />}
      </View>
      {subtotals.length > 1 && (
        <StatRow stats={subtotals.map(({ group, cents }) => ({ label: t(`statement.groups.${group}`), cents }))} />
      )}
      <View className="flex-row gap-2.5">
        {!isOffline && entries.some((entry) => entry.reconciled) && (
          <Button
            variant="secondary"
            label={t('statement.reconcile.undo')}
            className="flex-1"
            isLoading={pendingChange?.reconciled === false}
            isDisabled={isDisabled || pendingChange?.reconciled === true}
            onPress={() => saveSelection(false)}
          />
        )}
        <WriteButton
          label={t('statement.reconcile.action')}
          className="flex-1"
          isLoading={pendingChange?.reconciled === true}
          isDisabled={isDisabled || pendingChange?.reconciled === false}
          onPress={() => saveSelection(true)}
        />
      </View>
    </Card>
  );
}
