import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

const CORNER_CLASS_NAMES = [
  'left-0 top-0 rounded-tl-card border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-card border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-card border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-card border-b-4 border-r-4',
];

/** Marks the corners of an area with the proportions of an ID card. `className` sets its width. */
export function FrameGuide({ className, children }: { className: string; children?: ReactNode }): ReactElement {
  return (
    <View aria-hidden className={clsx('pointer-events-none aspect-[3/2] p-3', className)}>
      {children}
      {CORNER_CLASS_NAMES.map((cornerClassName) => (
        <View key={cornerClassName} className={clsx('absolute h-8 w-8 border-accent', cornerClassName)} />
      ))}
    </View>
  );
}
