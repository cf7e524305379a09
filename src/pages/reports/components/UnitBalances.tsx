import type { Balance } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';

/** Each row selects its unit. An archived unit appears only while it has a balance. */
export function UnitBalances({ balances }: { balances: Balance[] }): ReactElement {
  const { t } = useTranslation();
  const { units, activeUnits, selectUnit } = useCompany();
  const rows = units
    .map((unit) => ({ unit, cents: balances.find(({ unitId }) => unitId === unit.id)?.availableCents ?? 0 }))
    .filter(({ unit, cents }) => cents !== 0 || activeUnits.includes(unit));

  return (
    <>
      <SectionHeader title={t('reports.balance.byUnit')} />
      <RowGroup>
        {rows.map(({ unit, cents }) => (
          <ListRow
            key={unit.id}
            title={unit.name}
            trailing={<Amount cents={cents} tone={cents < 0 ? 'negative' : 'default'} />}
            hasChevron
            onPress={() => selectUnit(unit.id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
