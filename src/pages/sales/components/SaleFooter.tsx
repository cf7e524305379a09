import type { Sale } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaleReceiptButton } from '@/components/SaleReceiptButton';
import { Button } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useSaleStatus } from '@/hooks/useSaleStatus';
import { buildRepeatedChargeParams } from '@/lib/repeatedCharge';

export function SaleFooter({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { company } = useCompany();
  const status = useSaleStatus(sale);

  const isActive = company.status === 'active';

  return (
    <View className="flex-row flex-wrap gap-2.5">
      {isActive && (
        <Button
          variant="secondary"
          label={t('charges.new.title')}
          onPress={() => navigation.navigate('NewCharge')}
          className="max-w-full grow"
        />
      )}
      {status === 'pending' && (
        <Button
          label={t('sales.actions.openCharge')}
          onPress={() => navigation.navigate('Charge', { saleId: sale.id })}
          className="max-w-full grow"
        />
      )}
      {isActive && (status === 'expired' || status === 'refused') && (
        <Button
          label={t(status === 'expired' ? 'sales.actions.chargeAgain' : 'sales.actions.chargeByPix')}
          onPress={() => navigation.navigate('NewCharge', buildRepeatedChargeParams(sale))}
          className="max-w-full grow"
        />
      )}
      <SaleReceiptButton sale={sale} className="max-w-full grow" />
    </View>
  );
}
