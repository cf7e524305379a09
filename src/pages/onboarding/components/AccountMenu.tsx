import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuRow } from '@/components/MenuRow';
import { SignOutSheet } from '@/components/SignOutSheet';
import { Button, IconButton, RowGroup, Sheet, Text } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useSession } from '@/hooks/useSession';

/** Replaces Settings for a user who has no company. */
export function AccountMenu(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { user } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  function openRoute(name: 'Account' | 'InvitationOffer' | 'Privacy'): void {
    setIsOpen(false);
    navigation.navigate(name);
  }

  return (
    <>
      <IconButton icon="person-outline" label={t('onboarding.accountMenu')} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={user.name}
        nestedSheet={
          <SignOutSheet
            isOpen={isConfirmingSignOut}
            onClose={() => setIsConfirmingSignOut(false)}
            message={t('onboarding.signOutMessage')}
          />
        }
        footer={
          <Button
            variant="destructive"
            icon="log-out-outline"
            label={t('shell.signOut')}
            onPress={() => setIsConfirmingSignOut(true)}
          />
        }
      >
        <Text tone="secondary">{user.email}</Text>
        <RowGroup>
          <MenuRow
            icon="mail-open-outline"
            title={t('settings.companies.invitations')}
            onPress={() => openRoute('InvitationOffer')}
          />
          <MenuRow icon="person-circle-outline" title={t('account.title')} onPress={() => openRoute('Account')} />
          <MenuRow icon="shield-checkmark-outline" title={t('privacy.title')} onPress={() => openRoute('Privacy')} />
        </RowGroup>
      </Sheet>
    </>
  );
}
