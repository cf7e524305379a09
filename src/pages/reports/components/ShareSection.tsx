import { formatRateBp, type LedgerCell } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Amount, Card, ProgressBar, SectionHeader, Text, useFormatAmount } from '@/components/ui';

import { useDimensionName } from '../hooks/useDimensionName';
import { computeEffectiveRateBp, listShares, type Dimension, type Share } from '../reportTotals';

interface ShareSectionProps {
  cells: LedgerCell[];
  dimension: Dimension;
}

/** The volume and cost of each method, unit or device. */
export function ShareSection({ cells, dimension }: ShareSectionProps): ReactElement {
  const { t } = useTranslation();
  const getName = useDimensionName();

  return (
    <>
      <SectionHeader title={t(`reports.dimensions.${dimension}`)} />
      <Card className="gap-4">
        {listShares(cells, dimension).map((share) => (
          <ShareRow key={share.key} name={getName(dimension, share.key)} share={share} />
        ))}
      </Card>
    </>
  );
}

function ShareRow({ name, share }: { name: string; share: Share<unknown> }): ReactElement {
  const { t } = useTranslation();
  const formatAmount = useFormatAmount();
  const percent = Math.round(share.ratio * 100);

  return (
    <View className="gap-1.5">
      <View accessible className="flex-row items-center justify-between gap-3">
        <View className="flex-1 flex-row items-baseline gap-1.5">
          <Text weight="medium" numberOfLines={2} className="min-w-0 shrink">
            {name}
          </Text>
          <Text variant="caption" tone="secondary">{`${percent === 0 ? '<1' : percent}%`}</Text>
        </View>
        <View className="max-w-[55%]">
          <Amount cents={share.grossCents} />
        </View>
      </View>
      <ProgressBar ratio={share.ratio} label={name} />
      <View accessible className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="secondary">
          {t('reports.saleCount', { count: share.saleCount })}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('reports.cost', {
            amount: formatAmount(share.feeCents),
            rate: formatRateBp(computeEffectiveRateBp(share)),
          })}
        </Text>
      </View>
    </View>
  );
}
