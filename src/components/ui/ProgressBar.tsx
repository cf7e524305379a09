import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

interface ProgressBarProps {
  /** From 0 to 1. */
  ratio: number;
  label: string;
  /** `split` draws the remainder in the accent color, for net and fee. */
  variant?: 'track' | 'split';
}

export function ProgressBar({ ratio, label, variant = 'track' }: ProgressBarProps): ReactElement {
  const percent = Math.min(Math.max(ratio, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={clsx('h-2 flex-row gap-0.5 rounded-full', variant === 'track' && 'bg-muted')}
    >
      {percent > 0 && <View className="min-w-2 shrink rounded-full bg-chart" style={{ width: `${percent}%` }} />}
      {variant === 'split' && percent < 100 && <View className="min-w-2 flex-1 rounded-full bg-accent" />}
    </View>
  );
}
