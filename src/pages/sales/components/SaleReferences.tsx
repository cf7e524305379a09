import { formatBrazilianDate, type Sale } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailCard, DetailRow } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { formatSaleCard, joinTextParts } from '@/lib/saleText';

/** A longer value goes below its label. */
const MAX_INLINE_LENGTH = 28;

export function SaleReferences({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { devices, units } = useCompany();
  const { charge } = sale;

  const unit = units.find(({ id }) => id === sale.unitId);
  const unitName = unit?.isArchived ? t('sales.references.archivedUnit', { name: unit.name }) : unit?.name;
  // The serial stands in for a device that is unregistered, or has moved out of the member's units.
  const deviceName = devices.find(({ id }) => id === sale.deviceId)?.label ?? sale.deviceSerial;

  const rows = [
    { label: t('sales.references.description'), value: sale.description },
    { label: t('sales.references.payer'), value: joinTextParts([charge?.payerName, charge?.payerTaxIdDisplay]) },
    { label: t('sales.references.dueDate'), value: charge?.dueDate && formatBrazilianDate(charge.dueDate) },
    { label: t('sales.references.card'), value: formatSaleCard(t, sale) },
    { label: t(deviceName ? 'common.device' : 'common.unit'), value: joinTextParts([deviceName, unitName]) },
    { label: t('sales.references.nsu'), value: sale.nsu },
    { label: t('sales.references.authorizationCode'), value: sale.authorizationCode },
    { label: t('sales.references.externalReference'), value: sale.externalReference },
    { label: t('sales.references.endToEndId'), value: sale.endToEndId },
  ];

  return (
    <DetailCard>
      {rows.map(({ label, value }) =>
        value ? (
          <DetailRow
            key={label}
            label={label}
            value={value}
            variant={value.length > MAX_INLINE_LENGTH ? 'stacked' : 'default'}
          />
        ) : null,
      )}
    </DetailCard>
  );
}
