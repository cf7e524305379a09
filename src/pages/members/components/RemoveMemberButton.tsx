import type { Member } from '@vintem/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmOperationSheet } from '@/components/ConfirmOperationSheet';
import { WriteButton } from '@/components/WriteButton';

interface RemoveMemberButtonProps {
  member: Member;
  isSelf: boolean;
  onRemoved: () => void;
}

export function RemoveMemberButton({ member, isSelf, onRemoved }: RemoveMemberButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const keyPrefix = isSelf ? 'members.leave' : 'members.remove';

  return (
    <>
      <WriteButton
        variant="destructive"
        icon="person-remove-outline"
        label={t(`${keyPrefix}.action`)}
        className="mt-auto"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmOperationSheet
          operation="removeMember"
          request={{ userId: member.id }}
          title={t(`${keyPrefix}.title`, { name: member.name })}
          message={t(`${keyPrefix}.message`)}
          confirmLabel={t(`${keyPrefix}.confirm`)}
          successMessage={t(`${keyPrefix}.done`)}
          onClose={() => setIsConfirming(false)}
          onSuccess={onRemoved}
        />
      )}
    </>
  );
}
