import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SaleReceiptButton } from '@/components/SaleReceiptButton';
import { Button, DetailCard, DetailRow, ResultHero, Screen, TextLink } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';

import type { ChargeSale } from '../chargeSale';

export function PaidCharge({ sale }: { sale: ChargeSale }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDateTime } = useDateFormat();
  const { units } = useCompany();
  const { payerName } = sale.charge;

  return (
    <Screen
      header="close"
      footer={
        <>
          <SaleReceiptButton sale={sale} variant="secondary" />
          <Button label={t('common.actions.done')} onPress={() => navigation.goBack()} />
        </>
      }
    >
      <View className="grow justify-center gap-3.5">
        <ResultHero
          status="success"
          title={t(`charges.paid.${sale.method}`)}
          cents={sale.grossCents}
          message={formatDateTime(sale.occurredAt)}
        />
        <DetailCard>
          {sale.description ? <DetailRow label={t('sales.references.description')} value={sale.description} /> : null}
          {payerName ? <DetailRow label={t('sales.references.payer')} value={payerName} /> : null}
          <DetailRow label={t('common.unit')} value={units.find((unit) => unit.id === sale.unitId)?.name} />
          {sale.endToEndId ? (
            <DetailRow variant="stacked" label={t('sales.references.endToEndId')} value={sale.endToEndId} />
          ) : null}
        </DetailCard>
        <TextLink
          label={t('sales.actions.seeSale')}
          onPress={() => navigation.popTo('SaleDetail', { saleId: sale.id })}
        />
      </View>
    </Screen>
  );
}
