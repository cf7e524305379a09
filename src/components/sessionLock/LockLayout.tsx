import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SignOutSheet } from '@/components/SignOutSheet';
import { Logo, Screen, Text, TextLink } from '@/components/ui';
import { useSession } from '@/hooks/useSession';

interface LockLayoutProps {
  footer: ReactNode;
  children?: ReactNode;
}

export function LockLayout({ footer, children }: LockLayoutProps): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <>
      <Screen header="none" background="surface" footer={footer}>
        <TextLink className="self-end" label={t('shell.signOut')} onPress={() => setIsConfirmingSignOut(true)} />
        <View className="grow items-center justify-center gap-2 pb-6">
          <Logo size={72} />
          <Text role="heading" variant="title" numberOfLines={2} className="max-w-full pt-4 text-center">
            {t('account.lock.greeting', { name: user.name.split(' ')[0] })}
          </Text>
          <Text tone="secondary" className="max-w-[300px] text-center">
            {t('account.lock.message')}
          </Text>
        </View>
        {children}
      </Screen>
      {/* Outside the scroll view: over an open sheet, it has no modal of its own and fills its parent. */}
      <SignOutSheet
        isOpen={isConfirmingSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
        message={t('settings.signOut.message')}
      />
    </>
  );
}
