import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Amount, DetailCard, DetailRow, SectionHeader, Text } from '@/components/ui';

import { hasReversals, type Reversals } from '../reportTotals';

/** Renders nothing for a period with no reversal. */
export function ReversalsSection({ reversals }: { reversals: Reversals }): ReactElement | null {
  const { t } = useTranslation();
  const { count, grossCents, returnedFeeCents } = reversals;
  if (!hasReversals(reversals)) return null;

  return (
    <>
      <SectionHeader
        title={t('reports.reversals.title')}
        trailing={count > 0 ? t('reports.saleCount', { count }) : undefined}
      />
      <DetailCard>
        <DetailRow
          label={grossCents < 0 ? t('reports.reversals.reinstated') : t('reports.reversals.gross')}
          value={<Amount cents={-grossCents} hasPlusSign />}
        />
        <DetailRow
          label={returnedFeeCents < 0 ? t('common.fees') : t('reports.reversals.returnedFees')}
          value={<Amount cents={returnedFeeCents} hasPlusSign />}
        />
        <Text variant="caption" tone="secondary">
          {t('reports.reversals.note')}
        </Text>
      </DetailCard>
    </>
  );
}
