import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSession } from '@/hooks/useSession';
import { ConfirmSheet } from './ui';

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
  message: string;
}

export function SignOutSheet(props: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { signOut } = useSession();
  const signOutMutation = useMutation({ mutationFn: signOut });

  return (
    <ConfirmSheet
      {...props}
      title={t('settings.signOut.title')}
      confirmLabel={t('settings.signOut.confirm')}
      isDestructive
      isLoading={signOutMutation.isPending}
      error={signOutMutation.error && getErrorMessage(signOutMutation.error)}
      onConfirm={() => signOutMutation.mutate()}
    />
  );
}
