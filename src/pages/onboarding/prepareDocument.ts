import { documentContentTypes, DomainError, MAX_DOCUMENT_BYTES } from '@vintem/domain';
import type { Files, Images, PickedFile } from '@/platform/types';
import type { IdDocument } from '@/services/onboarding';

const MAX_IMAGE_SIDE_PX = 2000;

interface DocumentPlatform {
  files: Pick<Files, 'deleteFile'>;
  images: Images;
}

/** Resizes the image at `uri` into a new JPEG, and deletes the source whether or not that succeeds. */
export async function prepareImage({ files, images }: DocumentPlatform, uri: string): Promise<IdDocument> {
  try {
    return { uri: await images.resizeToJpeg(uri, MAX_IMAGE_SIDE_PX), contentType: 'image/jpeg', fileName: null };
  } catch (cause) {
    throw new DomainError('unsupportedDocument', { message: 'The file at uri is not a decodable image', cause });
  } finally {
    await files.deleteFile(uri);
  }
}

/** Deletes `file` unless it is returned as the document. */
export async function preparePickedFile(platform: DocumentPlatform, file: PickedFile): Promise<IdDocument> {
  const error = getFileError(file);
  if (error) {
    await platform.files.deleteFile(file.uri);
    throw error;
  }

  if (file.mimeType === 'application/pdf') return { uri: file.uri, contentType: file.mimeType, fileName: file.name };
  return { ...(await prepareImage(platform, file.uri)), fileName: file.name };
}

function getFileError({ mimeType, sizeBytes }: PickedFile): DomainError | null {
  if (sizeBytes > MAX_DOCUMENT_BYTES) {
    return new DomainError('documentTooLarge', {
      message: `sizeBytes must be at most ${MAX_DOCUMENT_BYTES}, received ${sizeBytes}`,
    });
  }
  if (sizeBytes > 0 && documentContentTypes.some((contentType) => contentType === mimeType)) return null;
  return new DomainError('unsupportedDocument', {
    message: `Expected a non-empty image or PDF, received mimeType ${mimeType} and sizeBytes ${sizeBytes}`,
  });
}
