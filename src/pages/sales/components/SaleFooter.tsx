import type { Sale } from '@vintem/domain';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaleReceiptButton } from '@/components/SaleReceiptButton';
import { Button, useIsLargeText } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useSaleStatus } from '@/hooks/useSaleStatus';

export function SaleFooter({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company } = useCompany();
  const status = useSaleStatus(sale);
  const isLargeText = useIsLargeText();

  const className = isLargeText ? undefined : 'flex-auto';
  const isActive = company.status === 'active';

  function chargeAgain(): void {
    navigation.navigate('NewCharge', {
      method: sale.method === 'slip' ? 'slip' : 'pix',
      amountCents: sale.grossCents,
      description: sale.description ?? undefined,
    });
  }

  return (
    <View className={clsx('gap-2.5', !isLargeText && 'flex-row')}>
      {isActive && (
        <Button
          variant="secondary"
          label={t('sales.newCharge')}
          onPress={() => navigation.navigate('NewCharge')}
          className={className}
        />
      )}
      {status === 'pending' && (
        <Button
          label={t('sales.actions.openCharge')}
          onPress={() => navigation.navigate('Charge', { saleId: sale.id })}
          className={className}
        />
      )}
      {isActive && (status === 'expired' || status === 'refused') && (
        <Button
          label={t(status === 'expired' ? 'sales.actions.chargeAgain' : 'sales.actions.chargeByPix')}
          onPress={chargeAgain}
          className={className}
        />
      )}
      <SaleReceiptButton sale={sale} className={className} />
    </View>
  );
}
