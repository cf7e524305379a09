import type { Sale } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaleStatusBadge } from '@/components/SaleStatusBadge';
import { Amount, Text } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';
import { joinTextParts } from '@/lib/saleText';

export function SaleHero({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useDateFormat();
  const { installments } = sale;
  const method = t(`common.methods.${sale.method}`);

  return (
    <View className="items-center gap-1.5 pt-1">
      <Amount cents={sale.grossCents} size="display" tone={sale.approvedAt === null ? 'secondary' : 'default'} />
      <Text tone="secondary" className="text-center">
        {joinTextParts([
          installments > 1 ? t('sales.detail.methodInInstallments', { method, installments }) : method,
          formatRelativeDateTime(sale.occurredAt),
        ])}
      </Text>
      <SaleStatusBadge sale={sale} hasIcon />
    </View>
  );
}
