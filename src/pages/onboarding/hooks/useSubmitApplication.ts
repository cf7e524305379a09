import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { DomainError } from '@vintem/domain';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionCode } from '@/hooks/useActionCode';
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

/** `data` is false if the user canceled at the e-mail code. */
export type ApplicationSubmission = UseMutationResult<boolean, Error, IdDocument>;

export function useSubmitApplication({ draft, updateDraft }: DraftState): {
  submission: ApplicationSubmission;
  actionCodeSheet: ReactElement | null;
} {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const platform = usePlatform();
  const { user, switchCompany } = useSession();
  const submitCompany = useOperation('submitCompany', { timeoutMs: UPLOAD_TIMEOUT_MS });
  const { runWithActionCode, actionCodeSheet } = useActionCode();
  const { companyId } = draft;
  const isRegistered = isDraftRegistered(draft, user);

  // The user's document reports the new company even when the reply is lost.
  useEffect(() => {
    if (isRegistered) switchCompany(companyId);
  }, [companyId, isRegistered, switchCompany]);

  async function submitApplication({ uri, contentType }: IdDocument): Promise<boolean> {
    const base64 = await platform.files.readBase64(uri).catch((cause: unknown) => {
      throw new DomainError('unsupportedDocument', { message: 'The file at document.uri cannot be read', cause });
    });
    const answers = getApplicationSchema(draft).parse(draft);
    const sendApplication = (actionCode: string | null): Promise<null> =>
      submitCompany.mutateAsync({ companyId, ...answers, actionCode, document: { contentType, base64 } });
    const { pixKey } = answers;
    if (pixKey === null) await sendApplication(null);
    else if ((await runWithActionCode({ kind: 'changePixKey', pixKey }, sendApplication)) === null) return false;

    await deleteDrafts(platform, user.id, (storedDraft) => storedDraft.companyId === companyId);
    return true;
  }

  // A first company unmounts the screen before the reply arrives; these callbacks still run, unlike those of `mutate`.
  const submission = useMutation({
    mutationFn: submitApplication,
    onSuccess(isSubmitted) {
      if (!isSubmitted) return;
      platform.haptics.playFeedback('success');
      showToast(t('onboarding.submitted'));
      if (draft.isResubmission) navigation.popTo('Tabs', { screen: 'Home' });
    },
    onError(error) {
      if (error instanceof DomainError && error.param === 'taxId') updateDraft({ step: 'taxId' });
    },
  });
  return { submission, actionCodeSheet };
}
