import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PayoutSourceChoice } from '@/hooks/usePayoutSource';
import { usePayoutSourceName } from '@/hooks/usePayoutSourceName';

import { Chip, OptionList, Sheet, useFormatAmount } from '../ui';

/** Renders nothing for a member with one source. */
export function PayoutSourceChip({ source }: { source: PayoutSourceChoice }): ReactElement | null {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const getSourceName = usePayoutSourceName();
  const [isOpen, setIsOpen] = useState(false);

  function selectSource(unitId: string | null): void {
    setIsOpen(false);
    source.selectSource(unitId);
  }

  if (source.sources.length < 2) return null;
  return (
    <>
      <Chip
        icon="storefront-outline"
        label={getSourceName(source.unitId)}
        accessibilityLabel={`${t('withdrawals.payout.source')}: ${getSourceName(source.unitId)}`}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t('withdrawals.payout.chooseSource')}>
        <OptionList
          options={source.sources.map(({ unitId, spendableCents }) => ({
            value: unitId,
            label: getSourceName(unitId),
            description:
              spendableCents === undefined
                ? undefined
                : t('withdrawals.payout.available', { amount: formatAmount(spendableCents) }),
          }))}
          value={source.unitId}
          onChange={selectSource}
        />
      </Sheet>
    </>
  );
}
