import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Shortcut } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';

const SHORTCUTS = [
  { key: 'withdraw', icon: 'arrow-up', route: 'Withdraw', permission: 'sendPayout' },
  { key: 'payBill', icon: 'barcode-outline', route: 'PayBill', permission: 'sendPayout' },
  { key: 'receivables', icon: 'calendar-outline', route: 'Receivables', permission: 'viewFinances' },
  { key: 'reports', icon: 'stats-chart-outline', route: 'Reports', permission: 'viewFinances' },
] as const;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { can } = useCompany();

  return (
    <View className="flex-row">
      {SHORTCUTS.filter(({ permission }) => can(permission)).map(({ key, icon, route }) => (
        <Shortcut key={key} icon={icon} label={t(`home.shortcuts.${key}`)} onPress={() => navigation.navigate(route)} />
      ))}
    </View>
  );
}
