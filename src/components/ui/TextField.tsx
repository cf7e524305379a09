import { clsx } from 'clsx';
import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useThemeColors } from '@/hooks/useThemeColors';

import { Field, FieldBox } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className' | 'secureTextEntry'> {
  label: string;
  /** Shows the label as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
  icon?: IconName;
  hint?: string;
  /** Translated text. */
  error?: string | null;
  /** Hides the text and adds a button that reveals it. */
  isPassword?: boolean;
  /** Formats the text before `onChangeText` receives it. */
  mask?: (text: string) => string;
  /** A plain IconButton inside the field. */
  trailing?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  isPassword = false,
  mask,
  trailing,
  onChangeText,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <Field label={isLabelHidden ? undefined : label} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} hasError={Boolean(error)}>
        {icon && (
          <View className="pl-3">
            <Icon name={icon} tone="secondary" />
          </View>
        )}
        <TextInput
          aria-label={label}
          placeholder={isLabelHidden ? label : undefined}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={2}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          className={clsx(
            'min-h-[52px] min-w-0 flex-1 px-3 py-3 font-regular text-input web:outline-none',
            inputProps.editable === false ? 'text-secondary' : 'text-foreground',
          )}
          onChangeText={(text) => onChangeText?.(mask ? mask(text) : text)}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            variant="plain"
            tone="secondary"
            label={isRevealed ? t('common.field.hidePassword') : t('common.field.showPassword')}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {trailing}
      </FieldBox>
    </Field>
  );
}
