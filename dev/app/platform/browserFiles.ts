import type { DocumentPicker, Images, PickedFile, Sharing } from '@/platform/types';

import { getFileName, type MemoryFileSystem } from './memoryFileSystem';

const IMAGE_TYPES = 'image/jpeg,image/png,image/heic';

/** Returns an object URL, so that an `<Image>` can display the stored file. */
async function storeBlob(fileSystem: MemoryFileSystem, blob: Blob): Promise<string> {
  const uri = URL.createObjectURL(blob);
  fileSystem.writeBytes(uri, new Uint8Array(await blob.arrayBuffer()));
  return uri;
}

export async function storeAsJpeg(fileSystem: MemoryFileSystem, uri: string, maxSidePx: number): Promise<string> {
  const image = new Image();
  image.src = uri;
  await image.decode();

  const scale = Math.min(1, maxSidePx / Math.max(image.width, image.height));
  const canvas = new OffscreenCanvas(Math.round(image.width * scale), Math.round(image.height * scale));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return storeBlob(fileSystem, await canvas.convertToBlob({ type: 'image/jpeg' }));
}

export function createBrowserImages(fileSystem: MemoryFileSystem): Images {
  return { resizeToJpeg: (uri, maxSidePx) => storeAsJpeg(fileSystem, uri, maxSidePx) };
}

function openFileChooser(acceptedTypes: string): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: acceptedTypes });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

export function createBrowserDocumentPicker(fileSystem: MemoryFileSystem): DocumentPicker {
  async function pickFile(acceptedTypes: string): Promise<PickedFile | null> {
    const file = await openFileChooser(acceptedTypes);
    if (file === undefined) {
      return null;
    }
    return { uri: await storeBlob(fileSystem, file), name: file.name, mimeType: file.type, sizeBytes: file.size };
  }

  return {
    pickDocument: () => pickFile(`${IMAGE_TYPES},application/pdf`),
    pickImage: () => pickFile(IMAGE_TYPES),
  };
}

function downloadFile(fileName: string, content: BlobPart, mimeType: string): void {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export function createBrowserSharing(fileSystem: MemoryFileSystem): Sharing {
  return {
    shareText: async (text) => downloadFile('vintem.txt', text, 'text/plain'),
    shareFile: async ({ uri, mimeType }) => downloadFile(getFileName(uri), fileSystem.readBytes(uri), mimeType),
    sharePdf: async ({ html, fileName }) => downloadFile(`${fileName}.html`, html, 'text/html'),
  };
}
