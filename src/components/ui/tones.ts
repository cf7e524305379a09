import type { ColorName } from '@/hooks/useThemeColors';

export const TEXT_TONES = {
  default: { className: 'text-foreground', color: 'foreground' },
  secondary: { className: 'text-secondary', color: 'secondary' },
  primary: { className: 'text-primary', color: 'primary' },
  onPrimary: { className: 'text-on-primary', color: 'on-primary' },
  positive: { className: 'text-positive', color: 'positive' },
  warning: { className: 'text-warning', color: 'warning' },
  negative: { className: 'text-negative', color: 'negative' },
  info: { className: 'text-info', color: 'info' },
  inverse: { className: 'text-background', color: 'background' },
  onSummary: { className: 'text-white', color: 'white' },
  summaryCaption: { className: 'text-summary-caption', color: 'summary-caption' },
} as const satisfies Record<string, { className: string; color: ColorName }>;

/** The color of a text or an icon. */
export type TextTone = keyof typeof TEXT_TONES;

export const STATUS_TONES = {
  primary: { className: 'bg-primary-soft', textTone: 'primary' },
  positive: { className: 'bg-primary-soft', textTone: 'positive' },
  warning: { className: 'bg-warning-soft', textTone: 'warning' },
  negative: { className: 'bg-negative-soft', textTone: 'negative' },
  info: { className: 'bg-info-soft', textTone: 'info' },
  neutral: { className: 'bg-muted', textTone: 'secondary' },
} as const satisfies Record<string, { className: string; textTone: TextTone }>;

/** A soft background with its text color, for badges, banners and icon circles. */
export type StatusTone = keyof typeof STATUS_TONES;
