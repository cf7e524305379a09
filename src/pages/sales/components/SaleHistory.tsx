import type { Receivable, Sale } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, SectionHeader, Timeline, useFormatAmount, type TimelineStep } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useSaleStatus } from '@/hooks/useSaleStatus';
import { joinTextParts } from '@/lib/saleText';

import { buildSaleTimeline, type InstallmentEvent, type SaleEvent, type SaleEventName } from '../saleTimeline';

const STEP_STATUS_BY_EVENT: Record<SaleEventName, TimelineStep['status']> = {
  created: 'done',
  approved: 'done',
  disputeWon: 'done',
  awaitingPayment: 'current',
  refundInProgress: 'current',
  refused: 'failed',
  expired: 'failed',
  canceled: 'failed',
  refunded: 'failed',
  refundFailed: 'failed',
  chargeback: 'failed',
};

interface SaleHistoryProps {
  sale: Sale;
  receivables: Receivable[];
}

export function SaleHistory({ sale, receivables }: SaleHistoryProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime, formatRelativeDay } = useDateFormat();
  const formatAmount = useFormatAmount();
  const status = useSaleStatus(sale);

  function buildEventStep({ name, at, debitedCents, withheldCents }: SaleEvent): TimelineStep {
    const lines = [
      at && formatRelativeDateTime(at),
      debitedCents > 0 && t('sales.timeline.debited', { amount: formatAmount(debitedCents) }),
      withheldCents > 0 && t('sales.timeline.notPaidOut', { amount: formatAmount(withheldCents) }),
      (name === 'disputeWon' || name === 'refundFailed') && t('sales.timeline.reinstated'),
    ];
    return {
      title: t(`sales.timeline.events.${name}`),
      subtitle: lines.filter(Boolean).join('\n'),
      status: STEP_STATUS_BY_EVENT[name],
    };
  }

  function buildInstallmentStep({ installment }: InstallmentEvent): TimelineStep {
    const { installmentNo, installments, netCents, dueDate, settledAt } = installment;
    const title = joinTextParts([
      installments > 1
        ? t('sales.timeline.installment', { number: installmentNo, total: installments })
        : t('sales.timeline.settlement'),
      formatAmount(netCents),
    ]);

    if (settledAt !== null) {
      const subtitle = t('sales.timeline.settled', { dateTime: formatRelativeDateTime(settledAt) });
      return { title, subtitle, status: 'done' };
    }
    if (status === 'refunded' || status === 'chargeback') {
      return { title, subtitle: t(`sales.timeline.withheld.${status}`), status: 'failed' };
    }
    return { title, subtitle: t('sales.timeline.scheduled', { date: formatRelativeDay(dueDate) }), status: 'upcoming' };
  }

  const steps = buildSaleTimeline({ sale, status, installments: receivables }).map((event) =>
    event.kind === 'event' ? buildEventStep(event) : buildInstallmentStep(event),
  );

  return (
    <>
      <SectionHeader title={t('sales.timeline.title')} />
      <Card>
        <Timeline steps={steps} />
      </Card>
    </>
  );
}
