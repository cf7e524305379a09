import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Amount, Text } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { joinTextParts } from '@/lib/saleText';

import type { ChargeSale } from '../chargeSale';

export function ChargeHeading({ sale }: { sale: ChargeSale }): ReactElement {
  const { units } = useCompany();
  const unitName = units.length > 1 ? units.find((unit) => unit.id === sale.unitId)?.name : undefined;
  const caption = joinTextParts([sale.description, unitName]);

  return (
    <View className="items-center gap-1.5">
      <Amount cents={sale.grossCents} size="display" isAlwaysVisible />
      {caption ? (
        <Text tone="secondary" numberOfLines={2} className="max-w-full text-center">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}
