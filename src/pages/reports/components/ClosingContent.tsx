import { computeAverageTicketCents } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MethodIcon } from '@/components/MethodIcon';
import {
  Amount,
  IconCircle,
  ListRow,
  RowGroup,
  SectionHeader,
  StatRow,
  SummaryCard,
  Text,
  useFormatAmount,
  type Stat,
} from '@/components/ui';

import type { CountedAmount, DailyClosing } from '../dailyClosing';

interface ClosingProps {
  closing: DailyClosing;
}

export function ClosingSummary({ closing, isToday }: ClosingProps & { isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  const { approved, revenue } = closing;
  const countStat = { label: t('reports.sales'), value: String(approved.count) };
  const stats: Stat[] = revenue
    ? [
        { label: t('common.net'), cents: revenue.netCents },
        { label: t('common.fees'), cents: revenue.feeCents },
        countStat,
      ]
    : [
        countStat,
        { label: t('reports.averageTicket'), cents: computeAverageTicketCents(approved.grossCents, approved.count) },
      ];

  return (
    <SummaryCard
      title={isToday ? t('reports.closing.totalSoFar') : t('reports.total')}
      footer={<StatRow stats={stats} isOnSummary />}
    >
      <Amount cents={approved.grossCents} size="display" tone="onSummary" />
    </SummaryCard>
  );
}

/** Renders nothing for a day with no approved sale. */
export function ClosingMethods({ closing, onOpenSales }: ClosingProps & { onOpenSales(): void }): ReactElement | null {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const methods = closing.methods.filter(({ approved }) => approved.count > 0);
  if (methods.length === 0) return null;

  return (
    <>
      <SectionHeader
        title={t('reports.dimensions.method')}
        action={{ label: t('reports.closing.openSales'), onPress: onOpenSales }}
      />
      <RowGroup>
        {methods.map(({ method, approved, revenue }) => (
          <ListRow
            key={method}
            leading={<MethodIcon method={method} />}
            title={t(`common.methods.${method}`)}
            subtitle={t('reports.saleCount', { count: approved.count })}
            trailing={
              <>
                <Amount cents={approved.grossCents} />
                {revenue && (
                  <Text variant="caption" tone="secondary" className="text-right">
                    {t('reports.closing.net', { amount: formatAmount(revenue.netCents) })}
                  </Text>
                )}
              </>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}

export function ClosingExceptions({ closing }: ClosingProps): ReactElement {
  const { t } = useTranslation();
  const { refused, refunded } = closing;

  function getCountText({ count, grossCents }: CountedAmount): string | undefined {
    if (count > 0) return t('reports.saleCount', { count });
    return grossCents === 0 ? t('reports.closing.none') : undefined;
  }

  return (
    <>
      <SectionHeader title={t('reports.closing.exceptions')} />
      <RowGroup>
        <ListRow
          leading={<IconCircle icon="close" tone={refused.count > 0 ? 'negative' : 'neutral'} />}
          title={t('reports.closing.refused')}
          subtitle={getCountText(refused)}
          trailing={<Amount cents={refused.grossCents} tone="secondary" isStruckThrough={refused.count > 0} />}
        />
        <ListRow
          leading={<IconCircle icon="arrow-undo-outline" tone={refunded.grossCents > 0 ? 'warning' : 'neutral'} />}
          title={refunded.grossCents < 0 ? t('reports.reversals.reinstated') : t('reports.reversals.title')}
          subtitle={getCountText(refunded)}
          trailing={
            <Amount
              cents={-refunded.grossCents}
              tone={refunded.grossCents === 0 ? 'secondary' : 'default'}
              hasPlusSign
            />
          }
        />
      </RowGroup>
      {refunded.grossCents > 0 && (
        <Text variant="caption" tone="secondary">
          {t('reports.reversals.note')}
        </Text>
      )}
    </>
  );
}
