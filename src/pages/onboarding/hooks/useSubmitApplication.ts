import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { DomainError } from '@vintem/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOperation } from '@/hooks/useOperation';
import { useSession } from '@/hooks/useSession';
import { usePlatform } from '@/platform/PlatformContext';
import { deleteDrafts, isDraftRegistered, type IdDocument } from '@/services/onboarding';
import { showToast } from '@/store/toast';
import { getApplicationSchema } from '../application';
import type { DraftState } from './useDraft';

/** A PDF of 10 MB takes about two minutes at 1 Mbit/s. */
const UPLOAD_TIMEOUT_MS = 180_000;

export type ApplicationSubmission = UseMutationResult<void, Error, IdDocument>;

export function useSubmitApplication({ draft, updateDraft }: DraftState): ApplicationSubmission {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const platform = usePlatform();
  const { user, switchCompany } = useSession();
  const submitCompany = useOperation('submitCompany', { timeoutMs: UPLOAD_TIMEOUT_MS });
  const { companyId } = draft;
  const isRegistered = isDraftRegistered(draft, user);

  // The user's document reports the new company even when the reply is lost.
  useEffect(() => {
    if (isRegistered) switchCompany(companyId);
  }, [companyId, isRegistered, switchCompany]);

  async function submitApplication({ uri, contentType }: IdDocument): Promise<void> {
    const base64 = await platform.files.readBase64(uri).catch((cause: unknown) => {
      throw new DomainError('unsupportedDocument', { message: 'The file at document.uri cannot be read', cause });
    });
    const answers = getApplicationSchema(draft).parse(draft);
    await submitCompany.mutateAsync({ companyId, ...answers, document: { contentType, base64 } });
    await deleteDrafts(platform, user.id, (storedDraft) => storedDraft.companyId === companyId);
  }

  // A first company unmounts the screen before the reply arrives; these callbacks still run, unlike those of `mutate`.
  return useMutation({
    mutationFn: submitApplication,
    onSuccess() {
      platform.haptics.playFeedback('success');
      showToast(t('onboarding.submitted'));
      if (draft.isResubmission) navigation.popTo('Tabs', { screen: 'Home' });
    },
    onError(error) {
      if (error instanceof DomainError && error.param === 'taxId') updateDraft({ step: 'taxId' });
    },
  });
}
