import type { ReceivableCell } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Text } from '@/components/ui';

import { sumReceivableCells } from '../receivableTotals';

export function ReceivablesTotal({ cells }: { cells: ReceivableCell[] }): ReactElement {
  const { t } = useTranslation();
  const { netCents } = sumReceivableCells(cells.filter((cell) => cell.status === 'scheduled'));

  return (
    <View accessible className="items-start">
      <Text variant="caption" tone="secondary">
        {t('receivables.total')}
      </Text>
      <Amount cents={netCents} size="display" />
    </View>
  );
}
