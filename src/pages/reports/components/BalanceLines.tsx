import type { DateRange } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, IconCircle, ListRow, RowGroup, type IconName, type StatusTone } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useToday } from '@/hooks/useNow';

import type { BalanceExplanation, BalanceLine } from '../balanceExplanation';

const LINE_ICONS: Record<BalanceLine['type'], { icon: IconName; tone: StatusTone }> = {
  settlement: { icon: 'arrow-down', tone: 'positive' },
  refund: { icon: 'arrow-undo-outline', tone: 'warning' },
  withdrawal: { icon: 'arrow-up', tone: 'info' },
  bill: { icon: 'barcode-outline', tone: 'info' },
};

/** Keeps the amounts of rows with no chevron in the same column as the others. */
const CHEVRON_SPACING = 'max-w-full pr-[30px]';

interface BalanceLinesProps {
  explanation: BalanceExplanation;
  range: DateRange;
}

export function BalanceLines({ explanation, range }: BalanceLinesProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatShortDate } = useDateFormat();
  const today = useToday();
  const { openingCents, lines, closingCents } = explanation;

  return (
    <RowGroup>
      <ListRow
        title={t('reports.balance.opening')}
        subtitle={t('reports.balance.startOfDay', { date: formatShortDate(range.from) })}
        trailing={
          <View className={CHEVRON_SPACING}>
            <Amount cents={openingCents} tone={openingCents < 0 ? 'negative' : 'default'} />
          </View>
        }
      />
      {lines.map(({ type, deltaCents, hasEntries }) => (
        <ListRow
          key={type}
          leading={<IconCircle size="small" {...LINE_ICONS[type]} />}
          title={t(`statement.types.${type}`)}
          trailing={
            <View className={hasEntries ? 'max-w-full' : CHEVRON_SPACING}>
              <LineAmount deltaCents={deltaCents} />
            </View>
          }
          hasChevron={hasEntries}
          onPress={
            hasEntries
              ? () => navigation.navigate('StatementEntries', { range, type, isAvailableOnly: true })
              : undefined
          }
        />
      ))}
      <ListRow
        title={t('reports.balance.closing')}
        subtitle={
          range.to >= today
            ? t('reports.balance.now')
            : t('reports.balance.endOfDay', { date: formatShortDate(range.to) })
        }
        trailing={
          <View className={CHEVRON_SPACING}>
            <Amount cents={closingCents} size="heading" tone={closingCents < 0 ? 'negative' : 'default'} />
          </View>
        }
      />
    </RowGroup>
  );
}

function LineAmount({ deltaCents }: { deltaCents: number }): ReactElement {
  if (deltaCents === 0) return <Amount cents={0} tone="secondary" />;
  return <Amount cents={deltaCents} tone={deltaCents > 0 ? 'positive' : 'default'} hasPlusSign />;
}
