import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Camera, CommonResolutions, useFrameOutput, type CameraRef } from 'react-native-vision-camera';
import { useBarcodeScanner } from 'react-native-vision-camera-barcode-scanner';
import { useTextRecognition, type TextRecognitionOptions } from 'react-native-vision-camera-ocr-plus';
import { scheduleOnRN } from 'react-native-worklets';

import type { SlipScannerProps } from '@/platform/types';

import { listScannedTexts, SLIP_BARCODE_OPTIONS } from './slipBarcodes';
import { useIsInForeground } from './useIsInForeground';

const TEXT_RECOGNITION_OPTIONS: TextRecognitionOptions = {
  language: 'latin',
  frameSkipThreshold: 3,
  useLightweightMode: true,
};

function ActiveSlipScanner({ isTorchOn, onScan, onError, style }: Omit<SlipScannerProps, 'isActive'>): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const [hasStarted, setHasStarted] = useState(false);
  const barcodeScanner = useBarcodeScanner(SLIP_BARCODE_OPTIONS);
  const { scanText } = useTextRecognition(TEXT_RECOGNITION_OPTIONS);

  // One output feeds both readers, because not every Android camera supports two analysis streams.
  const frameOutput = useFrameOutput({
    // A slip's barcode is 405 modules wide, too many for the default 720p.
    targetResolution: CommonResolutions.FHD_16_9,
    // Text recognition on Android reads only RGB frames.
    pixelFormat: 'rgb',
    onFrame(frame) {
      'worklet';
      try {
        for (const text of listScannedTexts(barcodeScanner.scanCodes(frame), scanText(frame).resultText)) {
          scheduleOnRN(onScan, text);
        }
      } finally {
        frame.dispose();
      }
    },
    // Frames are dropped by design while one is being read; the default handler logs a warning for each.
    onFrameDropped: () => {},
  });

  // The `torchMode` prop would report a missing torch, or on Android a call before the start, as a camera failure.
  useEffect(() => {
    if (hasStarted) {
      cameraRef.current?.controller?.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => {});
    }
  }, [hasStarted, isTorchOn]);

  return (
    <Camera
      ref={cameraRef}
      device="back"
      isActive
      outputs={[frameOutput]}
      enableNativeTapToFocusGesture
      onStarted={() => setHasStarted(true)}
      onError={onError}
      style={style}
    />
  );
}

/** Unmounts the camera while inactive: the recognizer repeats its last result, which would rescan the previous slip. */
export function SlipScanner({ isActive, ...props }: SlipScannerProps): ReactElement {
  const isInForeground = useIsInForeground();
  return isActive && isInForeground ? <ActiveSlipScanner {...props} /> : <View style={props.style} />;
}
