import type { InitialState } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { CompanyProvider } from '@/components/providers/CompanyProvider';
import { SessionProvider } from '@/components/providers/SessionProvider';
import { SessionLockGate } from '@/components/sessionLock/SessionLockGate';
import { StartupScreen } from '@/components/StartupScreen';
import { useAppServices } from '@/hooks/useAppServices';
import { useOptionalCompany, type CurrentCompany } from '@/hooks/useCompany';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePendingInvitations } from '@/hooks/usePendingInvitations';
import { useSubmittedDraftCleanup } from '@/hooks/useSubmittedDraftCleanup';

import { StackNavigator } from './StackNavigator';

export function RootNavigator(): ReactElement {
  const sessionState = useStore(useAppServices().session.store);

  if (sessionState.status !== 'signedIn') return <StackNavigator audience="signedOut" />;
  return (
    <SessionProvider key={sessionState.userId} userId={sessionState.userId}>
      <SessionLockGate>
        <SignedInNavigator isRestored={sessionState.isRestored} />
      </SessionLockGate>
    </SessionProvider>
  );
}

/** Holds the state that must outlive a change of company or role, which remounts the stack. */
function SignedInNavigator({ isRestored }: { isRestored: boolean }): ReactElement {
  const invitationsQuery = usePendingInvitations();
  const isOffline = useIsOffline();
  const [isFirstStack, setIsFirstStack] = useState(true);
  const [hasOfferedInvitation, setHasOfferedInvitation] = useState(false);
  useSubmittedDraftCleanup();

  return (
    <CompanyProvider>
      <MemberNavigator
        isFirstStack={isFirstStack}
        isRestored={isRestored}
        areInvitationsLoading={!invitationsQuery.isFetched && !isOffline}
        shouldOfferInvitation={!hasOfferedInvitation && Boolean(invitationsQuery.data?.length)}
        onReady={() => setIsFirstStack(false)}
        onInvitationOffered={() => setHasOfferedInvitation(true)}
      />
    </CompanyProvider>
  );
}

interface MemberNavigatorProps {
  isFirstStack: boolean;
  isRestored: boolean;
  areInvitationsLoading: boolean;
  shouldOfferInvitation: boolean;
  onReady: () => void;
  onInvitationOffered: () => void;
}

function MemberNavigator({
  isFirstStack,
  isRestored,
  areInvitationsLoading,
  ...stackProps
}: MemberNavigatorProps): ReactElement {
  const currentCompany = useOptionalCompany();

  // Only a user with no company waits for the invitations: an invitee must not be asked to register one.
  if (currentCompany === null && isFirstStack && areInvitationsLoading) return <StartupScreen />;
  return (
    <StackNavigator
      audience={currentCompany?.member.role ?? 'user'}
      shouldOpenLaunchLink={isFirstStack}
      initialState={currentCompany && isFirstStack && !isRestored ? getVerificationState(currentCompany) : undefined}
      {...stackProps}
    />
  );
}

/** After sign-in, the owner of an unapproved company first sees its verification, with Home behind it. */
function getVerificationState({ company, can }: CurrentCompany): InitialState | undefined {
  if (!can('manageCompany')) return undefined;

  switch (company.status) {
    case 'pending':
      return { routes: [{ name: 'Tabs' }, { name: 'CompanyReview' }] };
    case 'rejected':
      return { routes: [{ name: 'Tabs' }, { name: 'Onboarding', params: { companyId: company.id } }] };
    default:
      return undefined;
  }
}
