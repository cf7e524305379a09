import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button } from '@/components/ui';
import { WriteButton } from '@/components/WriteButton';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { hasErrorCode } from '@/lib/hasErrorCode';
import { useDocumentCapture, type DocumentCapture } from '../hooks/useDocumentCapture';
import type { ApplicationSubmission } from '../hooks/useSubmitApplication';
import { ApplicationSummary } from './ApplicationSummary';
import { DocumentPreview } from './DocumentPreview';
import { DocumentTips } from './DocumentTips';
import { DocumentViewfinder } from './DocumentViewfinder';
import { PrivacyNote } from './PrivacyNote';
import { StepLayout, type StepProps } from './StepLayout';

interface DocumentStepProps extends StepProps {
  submission: ApplicationSubmission;
}

export function DocumentStep({ draft, updateDraft, rejectedCompany, submission }: DocumentStepProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { document } = draft;
  const [capture, cameraRef] = useDocumentCapture(document, (newDocument) => {
    submission.reset();
    updateDraft({ document: newDocument });
  });
  // After success, the screen stays until the new company's Home replaces it.
  const isSubmitting = submission.isPending || submission.data === true;
  const error = capture.error ?? submission.error;
  const isConnectionError = hasErrorCode(error, 'offline', 'timeout', 'providerUnavailable');
  const errorBanner = error && (
    <Banner
      tone="negative"
      message={isConnectionError ? t('onboarding.document.uploadFailed') : getErrorMessage(error)}
    />
  );

  if (capture.cameraStatus === 'open') {
    return (
      <StepLayout
        step="document"
        title={t('onboarding.document.cameraTitle')}
        subtitle={t('onboarding.document.cameraSubtitle')}
        rejectedCompany={null}
        onBack={() => capture.setCameraStatus('closed')}
        footer={
          <>
            {capture.error && errorBanner}
            <Button
              icon="camera"
              label={t('onboarding.document.capture')}
              isLoading={capture.pendingSource === 'camera'}
              onPress={() => capture.readDocument('camera')}
            />
          </>
        }
      >
        <DocumentViewfinder ref={cameraRef} onError={() => capture.setCameraStatus('failed')} />
      </StepLayout>
    );
  }

  return (
    <StepLayout
      step="document"
      title={document ? t('onboarding.document.previewTitle') : t('onboarding.document.title')}
      subtitle={document ? t('onboarding.document.previewSubtitle') : t('onboarding.document.subtitle')}
      rejectedCompany={rejectedCompany}
      onBack={() => !isSubmitting && updateDraft({ step: 'pixKey' })}
      footer={
        <>
          {errorBanner}
          {document ? (
            <WriteButton
              label={t('onboarding.document.submit')}
              isLoading={isSubmitting}
              isDisabled={capture.pendingSource !== null}
              onPress={() => submission.mutate(document)}
            />
          ) : (
            <SourceButtons capture={capture} />
          )}
        </>
      }
    >
      <CameraProblemBanner capture={capture} />
      {document ? (
        <>
          <DocumentPreview document={document} capture={capture} isDisabled={isSubmitting} />
          <ApplicationSummary draft={draft} rejectedCompany={rejectedCompany} />
        </>
      ) : (
        <DocumentTips />
      )}
      <PrivacyNote step="document" />
    </StepLayout>
  );
}

function CameraProblemBanner({ capture }: { capture: DocumentCapture }): ReactElement | null {
  const { t } = useTranslation();

  if (capture.cameraStatus === 'failed')
    return <Banner tone="warning" message={t('onboarding.document.cameraFailed')} />;
  if (capture.cameraStatus !== 'denied') return null;
  return (
    <Banner
      tone="warning"
      icon="camera-outline"
      title={t('onboarding.document.cameraDenied')}
      message={t('onboarding.document.cameraDeniedHint')}
      onPress={capture.openSettings}
    />
  );
}

function SourceButtons({ capture }: { capture: DocumentCapture }): ReactElement {
  const { t } = useTranslation();
  const isDenied = capture.cameraStatus === 'denied';

  return (
    <>
      {!isDenied && (
        <Button icon="camera-outline" label={t('onboarding.document.openCamera')} onPress={capture.openCamera} />
      )}
      <Button
        variant={isDenied ? 'primary' : 'ghost'}
        icon="folder-open-outline"
        label={t('onboarding.document.pickFile')}
        isLoading={capture.pendingSource === 'file'}
        onPress={() => capture.readDocument('file')}
      />
      {isDenied && (
        <Button variant="ghost" label={t('onboarding.document.openSettings')} onPress={capture.openSettings} />
      )}
    </>
  );
}
