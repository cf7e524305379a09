import { useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageHeading } from '@/components/PageHeading';
import { Button, Card, IconCircle, Screen, Text, type IconName } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

const SECTIONS = [
  { name: 'collected', icon: 'file-tray-full-outline' },
  { name: 'location', icon: 'location-outline' },
  { name: 'recipients', icon: 'share-social-outline' },
  { name: 'retention', icon: 'time-outline' },
  { name: 'rights', icon: 'hand-left-outline' },
] as const satisfies { name: string; icon: IconName }[];

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const hasAccountRoute = useNavigationState((state) => state.routeNames.includes('Account'));

  return (
    <Screen title={t('privacy.title')}>
      <PageHeading icon="shield-checkmark-outline" title={t('privacy.heading')}>
        <Text tone="secondary">{t('privacy.summary')}</Text>
      </PageHeading>
      {SECTIONS.map((section) => (
        <PrivacySection key={section.name} {...section} />
      ))}
      {hasAccountRoute && (
        <Button
          variant="secondary"
          label={t('privacy.openAccount')}
          onPress={() => navigation.navigate('Account', undefined, { pop: true })}
        />
      )}
    </Screen>
  );
}

function PrivacySection({ name, icon }: (typeof SECTIONS)[number]): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="gap-3.5">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} />
        <Text role="heading" variant="heading" className="flex-1">
          {t(`privacy.sections.${name}.title`)}
        </Text>
      </View>
      {t(`privacy.sections.${name}.items`, { returnObjects: true }).map(({ label, text }) => (
        <View key={label} accessible className="gap-0.5">
          <Text weight="semibold">{label}</Text>
          <Text tone="secondary">{text}</Text>
        </View>
      ))}
    </Card>
  );
}
