import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

import { SCREEN_PADDING } from './layout';

const MAX_SIZE = 248;
const QUIET_ZONE = 26;

/** Black on white in both themes, because scanners need the contrast and the quiet zone. */
export function QrCode({ value, label }: { value: string; label: string }): ReactElement {
  const colors = useThemeColors();
  const size = Math.min(MAX_SIZE, useWindowDimensions().width - 2 * (SCREEN_PADDING + QUIET_ZONE + 1));

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-sheet border border-border bg-white"
      style={{ padding: QUIET_ZONE }}
    >
      <QRCode value={value} size={size} color={colors.black} backgroundColor={colors.white} />
    </View>
  );
}
