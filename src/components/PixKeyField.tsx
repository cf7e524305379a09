import { formatPixKey, parsePixKey } from '@vintem/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PixKeyInput } from '@/lib/pixKeyInput';
import { usePlatform } from '@/platform/PlatformContext';
import { Badge, Field, IconButton, OptionList, TextField } from './ui';
import type { TextFieldProps } from './ui/TextField';

interface PixKeyFieldProps extends Pick<
  TextFieldProps,
  'ref' | 'error' | 'autoFocus' | 'onBlur' | 'returnKeyType' | 'onSubmitEditing'
> {
  label?: string;
  /** Read it with `parsePixKeyInput`, or with `pixKeyInputSchema` in a form. */
  value: PixKeyInput;
  onChange: (value: PixKeyInput) => void;
}

/** Shows the detected type of the key, and asks for it when the text is both a CPF and a mobile number. */
export function PixKeyField({ label, value, onChange, ...fieldProps }: PixKeyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const result = parsePixKey(value.text);
  const candidates = result.success ? result.data : [];
  const detectedKey = candidates.length === 1 ? candidates[0] : undefined;

  async function pasteKey(): Promise<void> {
    const text = (await clipboard.pasteText()).trim();
    if (text !== '') onChange({ text, type: null });
  }

  return (
    <View className="gap-2.5">
      <TextField
        {...fieldProps}
        label={label ?? t('settings.pixKey.label')}
        hint={result.success ? undefined : t('settings.pixKey.hint')}
        icon="pix"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        value={value.text}
        onChangeText={(text) => onChange({ text, type: null })}
        trailing={
          <IconButton
            icon="clipboard-outline"
            variant="plain"
            tone="secondary"
            label={t('settings.pixKey.paste')}
            onPress={pasteKey}
          />
        }
      />
      {detectedKey && !fieldProps.error && (
        <Badge
          className="self-start"
          tone="positive"
          icon="checkmark"
          label={t(`settings.pixKey.types.${detectedKey.type}`)}
        />
      )}
      {candidates.length > 1 && (
        <Field label={t('settings.pixKey.chooseType')}>
          <OptionList
            options={candidates.map((key) => ({
              value: key.type,
              label: t(`settings.pixKey.types.${key.type}`),
              description: formatPixKey(key),
            }))}
            value={value.type}
            onChange={(type) => onChange({ ...value, type })}
          />
        </Field>
      )}
    </View>
  );
}
