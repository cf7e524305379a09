import { formatCents } from '@vintem/domain';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, useWindowDimensions, View } from 'react-native';

import { usePreferencesStore } from '@/store/preferences';

import { buildAmountText, computeTextWidth, HIDDEN_DIGITS } from './amountText';
import { getTextClassName, type TextWeight } from './Text';
import type { TextTone } from './tones';

const SIZES = {
  hero: { fontSize: 52, prefixFontSize: 22, lineHeight: 62, weight: 'bold' },
  display: { fontSize: 36, prefixFontSize: 20, lineHeight: 42, weight: 'bold' },
  title: { fontSize: 26, prefixFontSize: 26, lineHeight: 32, weight: 'bold' },
  heading: { fontSize: 17, prefixFontSize: 17, lineHeight: 22, weight: 'semibold' },
  body: { fontSize: 15, prefixFontSize: 15, lineHeight: 20, weight: 'semibold' },
  caption: { fontSize: 13, prefixFontSize: 13, lineHeight: 18, weight: 'regular' },
} as const;

const MAX_FONT_SCALE = 2;
const LETTER_SPACING_EM = -0.025;

interface AmountProps {
  cents: number;
  size?: keyof typeof SIZES;
  tone?: TextTone;
  weight?: TextWeight;
  /** Shows `+` before a positive amount. A negative amount always shows `−`. */
  hasPlusSign?: boolean;
  isStruckThrough?: boolean;
  /** Ignores privacy mode, for an amount that is being typed, confirmed or shown to a customer. */
  isAlwaysVisible?: boolean;
}

/** Renders money on one line, and shrinks it when its parent is too narrow. It is a view: do not nest it in `Text`. */
export function Amount({
  cents,
  size = 'body',
  tone = 'default',
  weight,
  hasPlusSign = false,
  isStruckThrough = false,
  isAlwaysVisible = false,
}: AmountProps): ReactElement {
  const { t } = useTranslation();
  const isHidden = usePreferencesStore((state) => state.areAmountsHidden && !isAlwaysVisible);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [maxWidth, setMaxWidth] = useState(Infinity);

  const { fontSize, prefixFontSize, lineHeight, weight: defaultWeight } = SIZES[size];
  const text = buildAmountText(isHidden ? 0 : cents, hasPlusSign);
  const digits = isHidden ? HIDDEN_DIGITS : text.digits;
  const letterSpacing = LETTER_SPACING_EM * prefixFontSize;
  const spacingWidth = letterSpacing * (text.prefix.length + digits.length);
  const textWidth = computeTextWidth(text.prefix, prefixFontSize) + computeTextWidth(digits, fontSize) + spacingWidth;
  const naturalWidth = Math.ceil(textWidth * fontScale);
  const scale = fontScale * Math.min(1, maxWidth / naturalWidth);

  function getLabel(): string {
    const amount = formatCents(Math.abs(cents));
    if (isHidden) return t('common.amount.hidden');
    if (isStruckThrough) return t('common.amount.voided', { amount });
    if (cents < 0) return t('common.amount.negative', { amount });
    return hasPlusSign && cents > 0 ? t('common.amount.positive', { amount }) : amount;
  }

  function fitToWidth(width: number): void {
    // A hidden screen reports width 0, and pixel rounding changes a width by less than 1.
    if (width > 0) setMaxWidth(width > naturalWidth - 1 ? Infinity : width);
  }

  return (
    <View
      className="max-w-full shrink"
      style={{ width: naturalWidth }}
      onLayout={(event) => fitToWidth(event.nativeEvent.layout.width)}
    >
      {/* The negative margin absorbs differences in glyph metrics between platforms, which would truncate the text. */}
      <View className="-mx-2">
        <NativeText
          aria-label={getLabel()}
          numberOfLines={1}
          allowFontScaling={false}
          className={clsx(
            'text-center',
            getTextClassName(weight ?? defaultWeight, tone),
            isStruckThrough && 'line-through',
          )}
          style={{
            fontSize: fontSize * scale,
            lineHeight: lineHeight * fontScale,
            letterSpacing: letterSpacing * scale,
            fontVariant: ['tabular-nums'],
          }}
        >
          <NativeText style={{ fontSize: prefixFontSize * scale }}>{text.prefix}</NativeText>
          {digits}
        </NativeText>
      </View>
    </View>
  );
}
