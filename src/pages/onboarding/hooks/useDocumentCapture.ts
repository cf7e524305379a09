import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type RefObject } from 'react';
import { usePlatform } from '@/platform/PlatformContext';
import type { DocumentCameraHandle } from '@/platform/types';
import type { IdDocument } from '@/services/onboarding';
import { prepareImage, preparePickedFile } from '../prepareDocument';

type CameraStatus = 'closed' | 'open' | 'denied' | 'failed';
type DocumentSource = 'camera' | 'file';

export interface DocumentCapture {
  cameraStatus: CameraStatus;
  setCameraStatus: (status: CameraStatus) => void;
  /** The source that a document is being read from. */
  pendingSource: DocumentSource | null;
  error: Error | null;
  openCamera: () => void;
  openSettings: () => void;
  readDocument: (source: DocumentSource) => void;
}

/** `document` stays until another replaces it, and its file is deleted then. */
export function useDocumentCapture(
  document: IdDocument | null,
  onChange: (document: IdDocument) => void,
): [DocumentCapture, RefObject<DocumentCameraHandle | null>] {
  const platform = usePlatform();
  const cameraRef = useRef<DocumentCameraHandle>(null);
  const [cameraStatus, setCameraStatus] = useState<CameraStatus>('closed');

  async function capturePhoto(): Promise<IdDocument | null> {
    const uri = await cameraRef.current?.capturePhoto().catch(() => setCameraStatus('failed'));
    return uri ? prepareImage(platform, uri) : null;
  }

  async function pickFile(): Promise<IdDocument | null> {
    const file = await platform.documentPicker.pickDocument();
    return file && preparePickedFile(platform, file);
  }

  const reading = useMutation({
    mutationFn: (source: DocumentSource) => (source === 'camera' ? capturePhoto() : pickFile()),
    async onSuccess(newDocument) {
      if (newDocument === null) return;
      onChange(newDocument);
      setCameraStatus('closed');
      if (document) await platform.files.deleteFile(document.uri);
    },
  });

  async function openCamera(): Promise<void> {
    reading.reset();
    setCameraStatus((await platform.camera.requestPermission()) === 'granted' ? 'open' : 'denied');
  }

  async function openSettings(): Promise<void> {
    await platform.camera.openSettings();
    setCameraStatus('closed');
  }

  const capture: DocumentCapture = {
    cameraStatus,
    setCameraStatus,
    pendingSource: reading.isPending ? reading.variables : null,
    error: reading.error,
    openCamera,
    openSettings,
    readDocument: reading.mutate,
  };
  return [capture, cameraRef];
}
