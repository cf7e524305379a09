import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StartupScreen } from '@/components/StartupScreen';
import { useAppServices } from '@/hooks/useAppServices';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { SessionContext, type Session } from '@/hooks/useSession';
import { getUserDocument } from '@/services/membership';
import { storeSelectedCompany } from '@/store/selection';
import { showToast } from '@/store/toast';

interface SessionProviderProps {
  userId: string;
  children: ReactNode;
}

export function SessionProvider({ userId, children }: SessionProviderProps): ReactElement {
  const { t } = useTranslation();
  const { connection, session: sessionManager } = useAppServices();
  const userQuery = useLiveQuery(getUserDocument(userId));
  const { data: user, error, isLive, isOutOfSync, updatedAt } = userQuery;
  // The rules deny the user's own document once the session is revoked or the account is deleted.
  const isRevoked = user === null || error?.code === 'permissionDenied';

  useEffect(() => {
    if (isLive || error !== null) connection.reportSyncStatus(isLive ? 'live' : 'idle', updatedAt);
    else connection.reportSyncStatus(isOutOfSync ? 'outOfSync' : 'connecting', updatedAt);
  }, [connection, error, isLive, isOutOfSync, updatedAt]);

  useEffect(() => {
    if (!isRevoked) return;
    showToast(t('shell.sessionEnded'));
    void sessionManager.signOut();
  }, [isRevoked, sessionManager, t]);

  const session = useMemo(
    (): Session | null =>
      user
        ? {
            user,
            signOut: sessionManager.signOut,
            renewSession: sessionManager.renew,
            endSession: sessionManager.end,
            switchCompany: (companyId) => storeSelectedCompany(userId, companyId),
          }
        : null,
    [sessionManager, user, userId],
  );

  if (session === null) return <StartupScreen query={isRevoked ? undefined : userQuery} />;
  return <SessionContext value={session}>{children}</SessionContext>;
}
