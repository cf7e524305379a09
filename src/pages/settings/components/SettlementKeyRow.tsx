import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle, ListRow } from '@/components/ui';
import { useCompany } from '@/hooks/useCompany';
import { joinTextParts } from '@/lib/saleText';

export function SettlementKeyRow(props: Pick<ComponentProps<typeof ListRow>, 'title' | 'onPress'>): ReactElement {
  const { t } = useTranslation();
  const { company } = useCompany();

  return (
    <ListRow
      {...props}
      leading={<IconCircle icon="pix" />}
      subtitle={joinTextParts([
        t(`settings.pixKey.types.${company.settlementPixKeyType}`),
        company.settlementPixKeyDisplay,
      ])}
      hasChevron={props.onPress !== undefined}
    />
  );
}
