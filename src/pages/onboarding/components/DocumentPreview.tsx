import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Button, IconCircle, ListRow, RowGroup } from '@/components/ui';
import type { IdDocument } from '@/services/onboarding';
import type { DocumentCapture } from '../hooks/useDocumentCapture';

interface DocumentPreviewProps {
  document: IdDocument;
  capture: DocumentCapture;
  isDisabled: boolean;
}

export function DocumentPreview({ document, capture, isDisabled }: DocumentPreviewProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {document.contentType === 'application/pdf' ? (
        <RowGroup>
          <ListRow
            leading={<IconCircle icon="document-text-outline" />}
            title={document.fileName ?? t('onboarding.document.pdf')}
            subtitle={t('onboarding.document.pdf')}
          />
        </RowGroup>
      ) : (
        <View className="aspect-[4/3] w-full overflow-hidden rounded-summary bg-muted">
          <Image
            accessible
            aria-label={t('onboarding.document.photo')}
            source={{ uri: document.uri }}
            // A portrait photo holds the ID in its center, inside the frame guide.
            resizeMode={document.fileName === null ? 'cover' : 'contain'}
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          className="grow"
          variant="pill"
          icon="camera-outline"
          label={document.fileName === null ? t('onboarding.document.retake') : t('onboarding.document.capture')}
          isDisabled={isDisabled}
          onPress={capture.openCamera}
        />
        <Button
          className="grow"
          variant="pill"
          icon="folder-open-outline"
          label={t('onboarding.document.pickFile')}
          isLoading={capture.pendingSource === 'file'}
          isDisabled={isDisabled}
          onPress={() => capture.readDocument('file')}
        />
      </View>
    </>
  );
}
