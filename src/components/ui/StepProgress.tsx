import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

interface StepProgressProps {
  /** Starts at 1. */
  currentStep: number;
  stepCount: number;
}

export function StepProgress({ currentStep, stepCount }: StepProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.step', { current: currentStep, total: stepCount })}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={currentStep}
      className="flex-row gap-1.5"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx('h-[5px] flex-1 rounded-full', index < currentStep ? 'bg-chart' : 'bg-muted')}
        />
      ))}
    </View>
  );
}
