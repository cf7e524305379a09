import type { Company } from '@vintem/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@/hooks/useSession';
import { usePlatform } from '@/platform/PlatformContext';
import { writeDrafts, type OnboardingDraft } from '@/services/onboarding';
import { showToast } from '@/store/toast';
import { buildEmptyDraft, buildResubmissionDraft } from '../application';

export interface DraftState {
  draft: OnboardingDraft;
  updateDraft: (changes: Partial<OnboardingDraft>) => void;
}

/** Resumes or starts the draft of `rejectedCompany`, or of a new company if that is null, and stores each change. */
export function useDraft(storedDrafts: OnboardingDraft[], rejectedCompany: Company | null): DraftState {
  const { t } = useTranslation();
  const platform = usePlatform();
  const { user } = useSession();
  const [draft, setDraft] = useState(() =>
    rejectedCompany
      ? (storedDrafts.find(({ companyId }) => companyId === rejectedCompany.id) ??
        buildResubmissionDraft(rejectedCompany))
      : (storedDrafts.find(({ isResubmission }) => !isResubmission) ?? buildEmptyDraft(platform.random.createUuid())),
  );

  const storeDraft = useEffectEvent((changedDraft: OnboardingDraft) => {
    const otherDrafts = storedDrafts.filter(({ companyId }) => companyId !== changedDraft.companyId);
    writeDrafts(platform, user.id, [...otherDrafts, changedDraft]).catch(() =>
      showToast(t('onboarding.draftNotSaved'), 'error'),
    );
  });
  useEffect(() => storeDraft(draft), [draft]);

  return { draft, updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })) };
}
