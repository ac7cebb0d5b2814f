import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getFieldErrorText, type FieldErrorMessages } from '../i18n/fieldErrors';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'ref' | 'value' | 'error' | 'onChangeText' | 'onBlur'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  errorMessages?: FieldErrorMessages;
}

/** A `TextField` bound to react-hook-form. The field's error message is a field error code. */
export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  errorMessages,
  ...textFieldProps
}: FormTextFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      error={getFieldErrorText(t, fieldState.error?.message, errorMessages)}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
