import type { Invitation } from '@vintem/domain';
import { millisecondsInMinute } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconCircle, ListRow } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { joinTextParts } from '@/lib/saleText';

import { useAccessText } from '../hooks/useAccessText';
import { InvitationSheet } from './InvitationSheet';

export function InvitationRow({ invitation }: { invitation: Invitation }): ReactElement {
  const { t } = useTranslation();
  const { roleName, unitNames } = useAccessText(invitation);
  const [isOpen, setIsOpen] = useState(false);
  const isExpired = invitation.expiresAt <= useNow(millisecondsInMinute).toISOString();
  const status = t(`members.invitations.statuses.${isExpired ? 'expired' : 'pending'}`);

  return (
    <>
      <ListRow
        leading={
          <IconCircle icon={isExpired ? 'time-outline' : 'mail-outline'} tone={isExpired ? 'warning' : 'info'} />
        }
        title={invitation.email}
        subtitle={joinTextParts([status, roleName, unitNames])}
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <InvitationSheet invitation={invitation} isExpired={isExpired} onClose={() => setIsOpen(false)} />}
    </>
  );
}
