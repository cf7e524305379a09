import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { TEXT_TONES, type TextTone } from './tones';

const WEIGHTS = { regular: 'font-regular', medium: 'font-medium', semibold: 'font-semibold', bold: 'font-bold' };

const VARIANTS = {
  display: { className: 'text-display', weight: 'bold', maxFontScale: 1.5 },
  title: { className: 'text-title', weight: 'bold', maxFontScale: 1.5 },
  heading: { className: 'text-heading', weight: 'semibold', maxFontScale: 2 },
  button: { className: 'text-button', weight: 'semibold', maxFontScale: 2 },
  body: { className: 'text-body', weight: 'regular', maxFontScale: 2 },
  label: { className: 'text-label', weight: 'medium', maxFontScale: 2 },
  caption: { className: 'text-caption', weight: 'regular', maxFontScale: 2 },
  small: { className: 'text-small', weight: 'regular', maxFontScale: 2 },
  micro: { className: 'text-micro', weight: 'medium', maxFontScale: 1.2 },
} as const;

export type TextWeight = keyof typeof WEIGHTS;

export function getTextClassName(weight: TextWeight, tone: TextTone): string {
  return clsx(WEIGHTS[weight], TEXT_TONES[tone].className);
}

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  tone?: TextTone;
  weight?: TextWeight;
}

export function Text({ variant = 'body', tone = 'default', weight, className, ...props }: TextProps): ReactElement {
  const defaults = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={defaults.maxFontScale}
      className={clsx(defaults.className, getTextClassName(weight ?? defaults.weight, tone), className)}
      {...props}
    />
  );
}

/** Renders a slot that takes either plain text, styled by `textProps`, or an element. */
export function TextSlot({ children, ...textProps }: TextProps): ReactNode {
  return typeof children === 'string' || typeof children === 'number' ? (
    <Text {...textProps}>{children}</Text>
  ) : (
    children
  );
}
