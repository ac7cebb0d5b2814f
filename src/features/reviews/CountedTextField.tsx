import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/FormTextField';
import { countCodePoints } from '../../domain/validation';
import { useFormatters } from '../../i18n/useFormatters';

interface CountedTextFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string>;
  label: string;
  placeholder: string;
  /** In code points. Longer text is kept, with a message. */
  lengthLimit: number;
  requiredMessage?: string;
}

/** A multi-line field with a counter. */
export function CountedTextField<Input extends FieldValues, Output>({
  lengthLimit,
  requiredMessage,
  ...fieldProps
}: CountedTextFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormatters();
  const text: string = useWatch({ control: fieldProps.control, name: fieldProps.name });
  const length = countCodePoints(text.trim());

  return (
    <FormTextField
      {...fieldProps}
      multiline
      numberOfLines={8}
      note={t('reviews.editor.counter', {
        length: length.toLocaleString(locale),
        max: lengthLimit.toLocaleString(locale),
      })}
      errorMessages={{
        required: requiredMessage,
        too_long: t('reviews.editor.tooLong', { count: length - lengthLimit }),
      }}
    />
  );
}
