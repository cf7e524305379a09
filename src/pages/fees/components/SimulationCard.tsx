import type { FeeRule } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Amount, SummaryCard, Text } from '@/components/ui';
import { formatFeeRule } from '@/lib/formatFeeRule';
import type { Simulation, SimulationInput } from '../simulateSale';

interface SimulationCardProps {
  /** Null while the amount is invalid. The card then shows zeros, so the field below it does not move. */
  simulation: Simulation | null;
  amountKind: SimulationInput['amountKind'];
  feeRule: FeeRule;
}

export function SimulationCard({ simulation, amountKind, feeRule }: SimulationCardProps): ReactElement {
  const { t } = useTranslation();
  const centsByKind = { gross: simulation?.grossCents ?? 0, net: simulation?.netCents ?? 0 };
  const resultKind = amountKind === 'gross' ? 'net' : 'gross';

  return (
    <SummaryCard
      title={t(`fees.simulator.resultTitles.${resultKind}`)}
      footer={
        <View className="gap-1.5">
          <SummaryRow label={t(`fees.simulator.rows.${amountKind}`)} cents={centsByKind[amountKind]} />
          <SummaryRow
            label={t('fees.simulator.rows.fee', { rate: formatFeeRule(feeRule) })}
            cents={simulation?.feeCents ?? 0}
          />
        </View>
      }
    >
      <View aria-live="polite">
        <Amount cents={centsByKind[resultKind]} size="display" tone="onSummary" isAlwaysVisible />
      </View>
    </SummaryCard>
  );
}

function SummaryRow({ label, cents }: { label: string; cents: number }): ReactElement {
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="label" weight="regular" tone="summaryCaption">
        {label}
      </Text>
      <Amount cents={cents} tone="onSummary" isAlwaysVisible />
    </View>
  );
}
