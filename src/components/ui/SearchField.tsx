import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'label' | 'hint' | 'autoFocus' | 'inputMode' | 'onSubmitEditing'
> {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      isLabelHidden
      icon="search-outline"
      role="searchbox"
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            variant="plain"
            tone="secondary"
            label={t('common.actions.clear')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
