import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlatform } from '@/platform/PlatformContext';
import type { DocumentCameraProps } from '@/platform/types';
import { FrameGuide } from './FrameGuide';

export function DocumentViewfinder(props: Pick<DocumentCameraProps, 'ref' | 'onError'>): ReactElement {
  const { DocumentCamera } = usePlatform().camera;
  const isFocused = useIsFocused();

  return (
    <View className="min-h-[240px] grow items-center justify-center overflow-hidden rounded-summary bg-black">
      <DocumentCamera {...props} isActive={isFocused} style={StyleSheet.absoluteFill} />
      <FrameGuide className="w-[90%]" />
    </View>
  );
}
