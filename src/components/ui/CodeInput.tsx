import { OTPInput } from 'input-otp-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Field, FieldBox } from './Field';
import { Text } from './Text';

const CODE_LENGTH = 6;

// iOS offers no paste menu on a fully transparent input.
const HIDDEN_INPUT_STYLE = [StyleSheet.absoluteFill, { opacity: 0.02, color: 'transparent' }];

interface CodeInputProps {
  label: string;
  onChange: (code: string) => void;
  onComplete?: (code: string) => void;
  /** Translated text. */
  error?: string | null;
  isDisabled?: boolean;
}

/** A 6-digit input that holds its own value. Change its `key` to clear it. */
export function CodeInput({ label, onChange, onComplete, error, isDisabled = false }: CodeInputProps): ReactElement {
  return (
    <Field error={error}>
      <OTPInput
        aria-label={label}
        accessibilityRole={undefined}
        autoFocus
        editable={!isDisabled}
        clearTextOnFocus={false}
        pointerEvents={undefined}
        maxLength={CODE_LENGTH}
        pattern={/^\d+$/}
        pasteTransformer={(text) => text.replace(/\D/g, '')}
        onChange={onChange}
        onComplete={onComplete}
        style={HIDDEN_INPUT_STYLE}
        render={({ slots }) => (
          <View aria-hidden className="flex-row gap-2">
            {slots.map((slot, index) => (
              <FieldBox
                key={index}
                isFocused={slot.isActive}
                hasError={Boolean(error)}
                className="h-[62px] flex-1 justify-center"
              >
                <Text variant="title">{slot.char}</Text>
              </FieldBox>
            ))}
          </View>
        )}
      />
    </Field>
  );
}
