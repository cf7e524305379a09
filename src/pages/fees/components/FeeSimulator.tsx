import { paymentMethods, type FeeRule } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Chip, ChipBar, Field, TextField } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToday } from '@/hooks/useNow';
import { simulateSale, type SimulationInput } from '../simulateSale';
import { SimulationCard } from './SimulationCard';
import { SimulationSchedule } from './SimulationSchedule';

const AMOUNT_KINDS = ['gross', 'net'] as const;

export type SimulatorValues = Pick<SimulationInput, 'amountText' | 'amountKind'> &
  Pick<FeeRule, 'method' | 'installments'>;

interface FeeSimulatorProps {
  feeRules: FeeRule[];
  values: SimulatorValues;
  onChange: (changes: Partial<SimulatorValues>) => void;
}

export function FeeSimulator({ feeRules, values, onChange }: FeeSimulatorProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { settlementPlan } = useCompany().company;
  const approvalDate = useToday();
  const { amountText, amountKind } = values;

  const methodRules = feeRules.filter((rule) => rule.method === values.method);
  const feeRule =
    methodRules.find((rule) => rule.installments === values.installments) ?? methodRules[0] ?? feeRules[0];
  if (feeRule === undefined) return null;

  const result = simulateSale({ amountText, amountKind, feeRule, settlementPlan, approvalDate });
  const simulation = result.success ? result.data : null;

  return (
    <>
      <SimulationCard simulation={simulation} amountKind={amountKind} feeRule={feeRule} />
      <ChipBar>
        {AMOUNT_KINDS.map((kind) => (
          <Chip
            key={kind}
            label={t(`fees.simulator.amountKinds.${kind}`)}
            isSelected={kind === amountKind}
            onPress={() => onChange({ amountKind: kind })}
          />
        ))}
      </ChipBar>
      <TextField
        label={t(`fees.simulator.amountLabels.${amountKind}`)}
        icon="cash-outline"
        placeholder="0,00"
        inputMode="decimal"
        returnKeyType="done"
        selectTextOnFocus
        value={amountText}
        onChangeText={(text) => onChange({ amountText: text })}
        error={result.success || amountText.trim() === '' ? null : getErrorMessage(result.error)}
      />
      <RuleChips feeRules={feeRules} selectedRule={feeRule} onChange={onChange} />
      {simulation?.netCents === 0 && <Banner tone="warning" message={t('fees.simulator.noNet')} />}
      {simulation && simulation.netCents > 0 && <SimulationSchedule installments={simulation.receivables} />}
    </>
  );
}

interface RuleChipsProps extends Pick<FeeSimulatorProps, 'feeRules' | 'onChange'> {
  selectedRule: FeeRule;
}

function RuleChips({ feeRules, selectedRule, onChange }: RuleChipsProps): ReactElement {
  const { t } = useTranslation();
  const methods = paymentMethods.filter((method) => feeRules.some((rule) => rule.method === method));
  const methodRules = feeRules.filter((rule) => rule.method === selectedRule.method);

  return (
    <>
      <Field label={t('fees.simulator.method')}>
        <ChipBar>
          {methods.map((method) => (
            <Chip
              key={method}
              label={t(`common.methods.${method}`)}
              isSelected={method === selectedRule.method}
              onPress={() => onChange({ method })}
            />
          ))}
        </ChipBar>
      </Field>
      {methodRules.length > 1 && (
        <Field label={t('fees.simulator.installments')}>
          <ChipBar>
            {methodRules.map(({ method, installments }) => (
              <Chip
                key={installments}
                label={installments === 1 ? t('fees.table.single') : `${installments}x`}
                isSelected={installments === selectedRule.installments}
                onPress={() => onChange({ method, installments })}
              />
            ))}
          </ChipBar>
        </Field>
      )}
    </>
  );
}
