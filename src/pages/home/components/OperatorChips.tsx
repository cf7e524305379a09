import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeviceFilterChip } from '@/components/DeviceFilterChip';
import { Chip, ChipBar } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperatorDevice } from '@/hooks/useOperatorDevice';

export function OperatorChips(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { deviceId, selectDevice } = useOperatorDevice();

  return (
    <ChipBar>
      <DeviceFilterChip value={deviceId} onChange={selectDevice} />
      <Chip
        icon="calculator-outline"
        label={t('home.shortcuts.dailyClosing')}
        onPress={() => navigation.navigate('DailyClosing')}
      />
    </ChipBar>
  );
}
