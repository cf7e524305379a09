import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['00', '0'],
];
const DEFAULT_MAX_CENTS = 999_999_999;
const SHORT_SCREEN_HEIGHT = 720;

interface AmountKeypadProps {
  cents: number;
  onChange: (cents: number) => void;
  /** A key that would exceed it is ignored. Business limits belong in validation, which can explain them. */
  maxCents?: number;
}

/** Digits enter from the right, as on a card terminal: 5, 0, 00 gives R$ 50,00. A long press on delete clears. */
export function AmountKeypad({ cents, onChange, maxCents = DEFAULT_MAX_CENTS }: AmountKeypadProps): ReactElement {
  const { t } = useTranslation();

  function appendDigits(digits: string): void {
    const nextCents = Number(`${cents}${digits}`);
    if (nextCents <= maxCents) onChange(nextCents);
  }

  return (
    <View>
      {DIGIT_ROWS.map((row, rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {row.map((digits) => (
            <Key key={digits} label={digits} onPress={() => appendDigits(digits)}>
              <Text variant="title" weight="medium">
                {digits}
              </Text>
            </Key>
          ))}
          {rowIndex === DIGIT_ROWS.length - 1 && (
            <Key
              label={t('common.field.deleteDigit')}
              onPress={() => onChange(Math.floor(cents / 10))}
              onLongPress={() => onChange(0)}
            >
              <Icon name="backspace-outline" size={26} />
            </Key>
          )}
        </View>
      ))}
    </View>
  );
}

interface KeyProps {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  children: ReactNode;
}

function Key({ label, ...pressableProps }: KeyProps): ReactElement {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={clsx(
        'flex-1 items-center justify-center rounded-button active:bg-muted',
        isShortScreen ? 'min-h-11' : 'min-h-[58px]',
      )}
      {...pressableProps}
    />
  );
}
