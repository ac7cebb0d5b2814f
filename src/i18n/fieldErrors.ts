import type { TFunction } from 'i18next';

import { errors } from './en/errors';

/** Texts for one field that replace the general text of an error code. */
export type FieldErrorMessages = Partial<Record<string, string>>;

function isKnownFieldCode(code: string): code is keyof typeof errors.field {
  return code in errors.field;
}

/** Returns the text for the field error `code`, or undefined when there is no error. */
export function getFieldErrorText(
  t: TFunction,
  code: string | undefined,
  messages: FieldErrorMessages = {},
): string | undefined {
  if (code === undefined) {
    return undefined;
  }
  return messages[code] ?? t(`errors.field.${isKnownFieldCode(code) ? code : 'invalid'}`);
}
