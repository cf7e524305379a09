import { useImperativeHandle, type ReactElement } from 'react';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';

import type { DocumentCameraProps } from '@/platform/types';

import { useIsInForeground } from './useIsInForeground';

export function DocumentCamera({ ref, isActive, onError, style }: DocumentCameraProps): ReactElement {
  const isInForeground = useIsInForeground();
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode: 'off' }, {});
      return `file://${filePath}`;
    },
  }));

  return (
    <Camera
      device="back"
      isActive={isActive && isInForeground}
      outputs={[photoOutput]}
      // The accelerometer reports an arbitrary orientation while the phone lies flat above a document.
      orientationSource="interface"
      enableNativeTapToFocusGesture
      onError={onError}
      style={style}
    />
  );
}
