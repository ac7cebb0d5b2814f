import type { TFunction } from 'i18next';

import type { TextFieldProps } from '../../components/TextField';
import { LIMITS } from '../../domain/validation';
import type { FieldErrorMessages } from '../../i18n/fieldErrors';

// The label, keyboard and error texts of each account field, to spread onto a `FormTextField`.

type AuthFieldProps = TextFieldProps & { errorMessages: FieldErrorMessages };

const verbatimInput = { autoCapitalize: 'none', autoCorrect: false } as const;

export function getDisplayNameProps(t: TFunction): AuthFieldProps {
  return {
    label: t('auth.displayName.label'),
    hint: t('auth.displayName.hint'),
    autoCapitalize: 'words',
    autoComplete: 'name',
    autoCorrect: false,
    errorMessages: {
      required: t('auth.displayName.required'),
      too_long: t('auth.displayName.tooLong', { max: LIMITS.nameLength }),
    },
  };
}

export function getEmailProps(t: TFunction): AuthFieldProps {
  return {
    ...verbatimInput,
    label: t('auth.email.label'),
    inputMode: 'email',
    autoComplete: 'email',
    // iOS offers and saves a password only for a field of this type.
    textContentType: 'username',
    errorMessages: { required: t('auth.email.required'), invalid: t('auth.email.invalid') },
  };
}

export function getPasswordProps(t: TFunction): AuthFieldProps {
  return {
    ...verbatimInput,
    label: t('auth.password.label'),
    isPassword: true,
    errorMessages: {
      required: t('auth.password.required'),
      too_short: t('auth.password.tooShort', { min: LIMITS.minPasswordLength }),
    },
  };
}

export function getNewPasswordProps(t: TFunction): AuthFieldProps {
  const passwordProps = getPasswordProps(t);
  return {
    ...passwordProps,
    label: t('auth.newPassword.label'),
    hint: t('auth.password.hint', { min: LIMITS.minPasswordLength }),
    autoComplete: 'new-password',
    errorMessages: { ...passwordProps.errorMessages, required: t('auth.newPassword.required') },
  };
}

export function getServerUrlProps(t: TFunction): AuthFieldProps {
  return {
    ...verbatimInput,
    label: t('auth.serverUrl.label'),
    hint: t('auth.serverUrl.hint'),
    placeholder: 'https://books.example.com',
    inputMode: 'url',
    errorMessages: {
      required: t('auth.serverUrl.required'),
      invalid: t('auth.serverUrl.invalid'),
      https_required: t('auth.serverUrl.httpsRequired'),
    },
  };
}
