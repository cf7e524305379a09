import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { NameSheet } from '@/components/NameSheet';
import { Button, Card, Text } from '@/components/ui';
import { useDatabase } from '@/hooks/useDatabase';
import { useSession } from '@/hooks/useSession';
import { getUserDocument } from '@/services/membership';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const database = useDatabase();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Card className="items-center gap-3">
      <Avatar name={user.name} isLarge />
      <View className="max-w-full gap-0.5">
        <Text variant="heading" className="text-center">
          {user.name}
        </Text>
        <Text selectable tone="secondary" className="text-center">
          {user.email}
        </Text>
      </View>
      <Button
        variant="pill"
        icon="create-outline"
        label={t('account.profile.editName')}
        onPress={() => setIsEditingName(true)}
      />
      {isEditingName && (
        <NameSheet
          title={t('account.profile.editName')}
          label={t('auth.register.name')}
          hint={t('account.profile.nameHint')}
          initialName={user.name}
          successMessage={t('account.profile.nameSaved')}
          onSave={(name) => database.updateDocuments([getUserDocument(user.id)], { name })}
          onClose={() => setIsEditingName(false)}
        />
      )}
    </Card>
  );
}
