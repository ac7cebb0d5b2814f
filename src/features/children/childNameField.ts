import type { TFunction } from 'i18next';

import { getDisplayNameProps } from '../auth/authFields';

/** The name field's props, worded for a guardian who types a child's name. */
export function getChildNameProps(t: TFunction): ReturnType<typeof getDisplayNameProps> {
  const props = getDisplayNameProps(t);
  return {
    ...props,
    label: t('children.add.nameLabel'),
    hint: t('children.add.nameHint'),
    autoComplete: 'off',
    errorMessages: { ...props.errorMessages, required: t('children.add.nameRequired') },
  };
}
