import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Button, Icon, Logo, Text } from '@/components/ui';
import { UnitPickerSheet } from '@/components/UnitPickerSheet';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCompany } from '@/hooks/useCompany';
import { useSession } from '@/hooks/useSession';

export function CompanyPicker(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { company, selectedUnit } = useCompany();
  const [isOpen, setIsOpen] = useState(false);
  const unitName = selectedUnit?.name ?? t('common.allUnits');

  function openCompanies(): void {
    setIsOpen(false);
    navigation.navigate('Companies');
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('home.header.picker', { company: company.tradeName, unit: unitName })}
        onPress={() => setIsOpen(true)}
        className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
      >
        <Logo />
        <View className="flex-1">
          <Text variant="caption" tone="secondary" numberOfLines={1}>
            {company.tradeName}
          </Text>
          <View className="flex-row items-center gap-1">
            <Text weight="semibold" numberOfLines={1} className="shrink">
              {unitName}
            </Text>
            <Icon name="chevron-down" size={14} />
          </View>
        </View>
      </Pressable>
      <UnitPickerSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            variant="secondary"
            icon="storefront-outline"
            label={t(user.companyIds.length > 1 ? 'home.header.switchCompany' : 'home.header.companies')}
            onPress={openCompanies}
          />
        }
      />
    </>
  );
}
