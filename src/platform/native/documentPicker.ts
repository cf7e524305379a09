import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentPicker, PickedFile } from '@/platform/types';

const IMAGE_MIME_TYPES = ['image/jpeg', 'image/png', 'image/heic'];

async function pickFile(mimeTypes: string[]): Promise<PickedFile | null> {
  // Without the copy, Android returns a content URI and iOS a security-scoped one, which other modules cannot read.
  const result = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
  const asset = result.assets?.[0];
  if (asset === undefined) {
    return null;
  }
  return {
    uri: asset.uri,
    name: asset.name,
    mimeType: asset.mimeType ?? 'application/octet-stream',
    // A provider may omit the size, so it is read from the copy.
    sizeBytes: new File(asset.uri).size,
  };
}

export const documentPicker: DocumentPicker = {
  pickDocument: () => pickFile([...IMAGE_MIME_TYPES, 'application/pdf']),
  pickImage: () => pickFile(IMAGE_MIME_TYPES),
};
