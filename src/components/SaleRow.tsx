import type { Sale } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useSaleStatus } from '@/hooks/useSaleStatus';
import { formatSaleMethod, joinTextParts } from '@/lib/saleText';

import { MethodIcon } from './MethodIcon';
import { getSaleStatusStyle, SaleStatusBadge } from './SaleStatusBadge';
import { Amount, ListRow, useIsCompactWidth } from './ui';

/** Leaves room for the card's last digits after a long device or unit name. */
const MAX_ORIGIN_LENGTH = 24;

function truncateOrigin(name: string): string {
  const characters = [...name];
  return characters.length > MAX_ORIGIN_LENGTH ? `${characters.slice(0, MAX_ORIGIN_LENGTH).join('').trim()}…` : name;
}

interface SaleRowProps {
  sale: Sale;
  /** For a row that has no day header above it. */
  hasDate?: boolean;
}

/** Opens the sale's detail. */
export function SaleRow({ sale, hasDate = false }: SaleRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isCompactWidth = useIsCompactWidth();
  const { formatTime, formatRelativeDateTime, formatRelativeDay } = useDateFormat();
  const { devices, units } = useCompany();
  const status = useSaleStatus(sale);

  const dueDate = status === 'pending' ? sale.charge?.dueDate : null;
  const origin =
    devices.find((device) => device.id === sale.deviceId)?.label ?? units.find((unit) => unit.id === sale.unitId)?.name;
  const subtitle = joinTextParts([
    hasDate ? formatRelativeDateTime(sale.occurredAt) : formatTime(sale.occurredAt),
    dueDate ? t('sales.row.due', { date: formatRelativeDay(dueDate) }) : origin && truncateOrigin(origin),
    sale.cardLast4 && t('sales.row.cardLast4', { digits: sale.cardLast4 }),
  ]);

  return (
    <ListRow
      leading={
        !isCompactWidth && (
          <MethodIcon
            method={sale.method}
            tone={status === 'approved' ? 'primary' : getSaleStatusStyle(sale, status).tone}
          />
        )
      }
      title={formatSaleMethod(t, sale)}
      subtitle={subtitle}
      trailing={
        <>
          <Amount
            cents={sale.grossCents}
            tone={sale.approvedAt === null ? 'secondary' : 'default'}
            isStruckThrough={status === 'refused' || status === 'expired'}
          />
          {status !== 'approved' && <SaleStatusBadge sale={sale} />}
        </>
      }
      onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
    />
  );
}
