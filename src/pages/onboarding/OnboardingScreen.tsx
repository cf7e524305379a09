import { useRoute } from '@react-navigation/native';
import type { Company } from '@vintem/domain';
import type { ReactElement } from 'react';
import { StartupScreen } from '@/components/StartupScreen';
import { useOptionalCompany } from '@/hooks/useCompany';
import type { AppRoute } from '@/navigation/types';
import type { OnboardingDraft } from '@/services/onboarding';
import { DocumentStep } from './components/DocumentStep';
import { NamesStep } from './components/NamesStep';
import { PixKeyStep } from './components/PixKeyStep';
import { TaxIdStep } from './components/TaxIdStep';
import { useDraft } from './hooks/useDraft';
import { useStoredDrafts } from './hooks/useStoredDrafts';
import { useSubmitApplication } from './hooks/useSubmitApplication';

export function OnboardingScreen(): ReactElement {
  const { params } = useRoute<AppRoute<'Onboarding'>>();
  const company = useOptionalCompany()?.company;
  const draftsQuery = useStoredDrafts();
  const rejectedCompany = company && company.id === params?.companyId ? company : null;

  if (draftsQuery.data === undefined) return <StartupScreen query={draftsQuery.isError ? draftsQuery : undefined} />;
  return <OnboardingSteps storedDrafts={draftsQuery.data} rejectedCompany={rejectedCompany} />;
}

interface OnboardingStepsProps {
  storedDrafts: OnboardingDraft[];
  rejectedCompany: Company | null;
}

function OnboardingSteps({ storedDrafts, rejectedCompany }: OnboardingStepsProps): ReactElement {
  const draftState = useDraft(storedDrafts, rejectedCompany);
  const { submission, actionCodeSheet } = useSubmitApplication(draftState);
  const stepProps = { ...draftState, rejectedCompany };

  switch (draftState.draft.step) {
    case 'taxId':
      return <TaxIdStep {...stepProps} submission={submission} />;
    case 'names':
      return <NamesStep {...stepProps} />;
    case 'pixKey':
      return <PixKeyStep {...stepProps} />;
    case 'document':
      return (
        <>
          <DocumentStep {...stepProps} submission={submission} />
          {actionCodeSheet}
        </>
      );
  }
}
