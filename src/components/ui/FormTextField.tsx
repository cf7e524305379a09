import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';
import { useFieldErrorMessage } from './useFieldErrorMessage';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string | undefined>;
}

/** A TextField bound to react-hook-form. `form.setFocus(name)` focuses it. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const error = useFieldErrorMessage(fieldState.error);

  return (
    <TextField {...fieldProps} ref={ref} value={value ?? ''} onChangeText={onChange} onBlur={onBlur} error={error} />
  );
}
