import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useThemeColors } from '@/hooks/useThemeColors';

export function Logo({ size = 40 }: { size?: number }): ReactElement {
  const colors = useThemeColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={colors.brand} />
        <Circle cx={32} cy={32} r={20} fill={colors.accent} />
        <Path
          d="M22.5 27l8 14 11.5-19"
          fill="none"
          stroke={colors.brand}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
