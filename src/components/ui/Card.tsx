import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { BACKGROUND_CLASS_NAMES, BackgroundContext, useContrastingBackground } from './layout';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  isPadded?: boolean;
  /** Layout only, such as `flex-1` or `gap-3`. */
  className?: string;
}

export function Card({ children, onPress, isPadded = true, className }: CardProps): ReactElement {
  const background = useContrastingBackground();
  const cardClassName = clsx(
    'rounded-card border border-border',
    BACKGROUND_CLASS_NAMES[background],
    isPadded ? 'px-4 py-3.5' : 'overflow-hidden',
    className,
  );

  return (
    <BackgroundContext value={background}>
      {onPress ? (
        <Pressable role="button" onPress={() => onPress()} className={clsx(cardClassName, 'active:opacity-70')}>
          {children}
        </Pressable>
      ) : (
        <View className={cardClassName}>{children}</View>
      )}
    </BackgroundContext>
  );
}
