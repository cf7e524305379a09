import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconCircle, ListRow, RowGroup } from '@/components/ui';

export function EarlierAnswer({ display }: { display: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconCircle icon="time-outline" tone="neutral" />}
        title={display}
        subtitle={t('onboarding.earlierAnswer')}
      />
    </RowGroup>
  );
}
