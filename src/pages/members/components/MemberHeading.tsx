import { getSaoPauloDate, type Member } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/ui';
import { useDateFormat } from '@/hooks/useDateFormat';

export function MemberHeading({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useDateFormat();

  return (
    <View className="flex-row items-center gap-3.5 pb-1">
      <Avatar name={member.name} isLarge />
      <View className="flex-1 gap-0.5">
        <Text role="heading" variant="heading">
          {member.name}
        </Text>
        <Text variant="label" weight="regular" tone="secondary" selectable>
          {member.email}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('members.detail.memberSince', { date: formatShortDate(getSaoPauloDate(new Date(member.createdAt))) })}
        </Text>
      </View>
    </View>
  );
}
