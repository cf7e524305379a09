import type { Member } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/Avatar';
import { ListRow } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';
import { joinTextParts } from '@/lib/saleText';

import { useAccessText } from '../hooks/useAccessText';

export function MemberRow({ member }: { member: Member }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const { roleName, unitNames } = useAccessText(member);

  return (
    <ListRow
      leading={<Avatar name={member.name} />}
      title={member.id === user.id ? t('members.self', { name: member.name }) : member.name}
      subtitle={joinTextParts([roleName, unitNames])}
      hasChevron
      onPress={() => navigation.navigate('MemberDetail', { userId: member.id })}
    />
  );
}
