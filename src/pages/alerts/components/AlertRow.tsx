import type { Alert } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, IconButton, IconCircle, Text } from '@/components/ui';
import { useAlertPresentation } from '@/hooks/useAlertPresentation';
import { useCompany } from '@/hooks/useCompany';
import { useDateFormat } from '@/hooks/useDateFormat';
import { useIsOffline } from '@/hooks/useIsOffline';
import { joinTextParts } from '@/lib/saleText';

/** Unlike a ListRow, it never truncates its text. */
export function AlertRow({ alert }: { alert: Alert }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useDateFormat();
  const { units } = useCompany();
  const isOffline = useIsOffline();
  const { title, message, icon, tone, openSubject, markRead } = useAlertPresentation(alert);
  const unitName = units.length > 1 && units.find((unit) => unit.id === alert.unitId)?.name;

  const content = (
    <>
      <IconCircle icon={icon} tone={alert.read ? 'neutral' : tone} />
      <View className="flex-1 gap-0.5">
        <Text weight={alert.read ? 'medium' : 'semibold'}>{title}</Text>
        <Text variant="caption" tone="secondary">
          {message}
        </Text>
        <View className="mt-0.5 flex-row items-center gap-1.5">
          {!alert.read && (
            <>
              <View className="h-2 w-2 rounded-full bg-info" />
              <Text variant="small" weight="semibold" tone="info">
                {t('alerts.unread')}
              </Text>
            </>
          )}
          <Text variant="small" tone="secondary" numberOfLines={1} className="flex-1">
            {joinTextParts([formatTime(alert.createdAt), unitName])}
          </Text>
        </View>
      </View>
      {alert.read && (
        <View className="w-11 self-center">
          {openSubject && <Icon name="chevron-forward" size={18} tone="secondary" />}
        </View>
      )}
    </>
  );

  return (
    <View className="flex-row items-center pr-1">
      {openSubject ? (
        <Pressable role="button" onPress={openSubject} className="flex-1 flex-row gap-3 py-3 pl-4 active:opacity-60">
          {content}
        </Pressable>
      ) : (
        <View accessible className="flex-1 flex-row gap-3 py-3 pl-4">
          {content}
        </View>
      )}
      {!alert.read && (
        <IconButton
          icon="mail-open-outline"
          iconSize={22}
          variant="plain"
          tone="primary"
          label={t('alerts.markRead', { title })}
          isDisabled={isOffline}
          onPress={markRead}
        />
      )}
    </View>
  );
}
