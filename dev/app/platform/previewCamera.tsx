import { useEffect, useEffectEvent, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Camera, DocumentCameraProps, SlipScannerProps } from '@/platform/types';

import { storeAsJpeg } from './browserFiles';
import type { MemoryFileSystem } from './memoryFileSystem';
import { getCameraPermission, getScannedText, setCameraPermission } from './previewControls';
import { SAMPLE_ID_URI, SAMPLE_SLIP_URI, TABLE_COLOR } from './sampleImages';

const SCAN_INTERVAL_MS = 300;
const PHOTO_SIDE_PX = 1200;

interface ViewfinderProps {
  imageUri: string;
  isDimmed?: boolean;
  style: StyleProp<ViewStyle>;
}

function Viewfinder({ imageUri, isDimmed, style }: ViewfinderProps): ReactElement {
  return (
    <View aria-hidden style={[{ backgroundColor: TABLE_COLOR }, style]}>
      <Image
        source={{ uri: imageUri }}
        resizeMode="contain"
        style={[StyleSheet.absoluteFill, { opacity: isDimmed ? 0.7 : 1 }]}
      />
    </View>
  );
}

function SlipScanner({ isActive, isTorchOn, onScan, style }: SlipScannerProps): ReactElement {
  const reportText = useEffectEvent((text: string | null | undefined) => {
    if (isActive && text) {
      onScan(text);
    }
  });

  useEffect(() => {
    const handlePaste = (event: ClipboardEvent): void => reportText(event.clipboardData?.getData('text'));
    const intervalId = setInterval(() => reportText(getScannedText()), SCAN_INTERVAL_MS);
    document.addEventListener('paste', handlePaste);
    return () => {
      clearInterval(intervalId);
      document.removeEventListener('paste', handlePaste);
    };
  }, []);

  return <Viewfinder imageUri={SAMPLE_SLIP_URI} isDimmed={!isTorchOn} style={style} />;
}

export function createPreviewCamera(fileSystem: MemoryFileSystem): Camera {
  function DocumentCamera({ ref, style }: DocumentCameraProps): ReactElement {
    useImperativeHandle(ref, () => ({ capturePhoto: () => storeAsJpeg(fileSystem, SAMPLE_ID_URI, PHOTO_SIDE_PX) }));
    return <Viewfinder imageUri={SAMPLE_ID_URI} style={style} />;
  }

  return {
    getPermission: async () => getCameraPermission(),
    async requestPermission() {
      if (getCameraPermission() === 'undetermined') {
        setCameraPermission('granted');
      }
      return getCameraPermission();
    },
    openSettings: async () => setCameraPermission('granted'),
    DocumentCamera,
    SlipScanner,
    async scanImage() {
      const scannedText = getScannedText();
      return scannedText === null ? [] : [scannedText];
    },
  };
}
