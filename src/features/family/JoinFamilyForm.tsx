import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { CodeField } from '../../components/CodeField';
import { InlineAlert } from '../../components/InlineAlert';
import { inviteCodeSchema, LIMITS } from '../../domain/validation';
import { getFieldErrorText } from '../../i18n/fieldErrors';
import { useAppServices } from '../../state/appServices';
import { joinFamily } from '../../sync/actions/familyActions';
import { useFormSubmission } from '../sync/useFormSubmission';

const formSchema = z.object({ invite_code: inviteCodeSchema });

export function JoinFamilyForm(): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { invite_code: '' } });
  const { field, fieldState } = useController({ control: form.control, name: 'invite_code' });
  const { submitForm, isPending, errorText } = useFormSubmission(form, (values) =>
    joinFamily(sessionManager, values.invite_code),
  );
  const incompleteText = t('family.join.codeIncomplete');

  return (
    <>
      <CodeField
        label={t('family.join.codeLabel')}
        hint={t('family.join.codeHint')}
        error={getFieldErrorText(t, fieldState.error?.message, {
          required: incompleteText,
          invalid: incompleteText,
        })}
        code={field.value}
        cellCount={LIMITS.inviteCodeLength}
        onChange={field.onChange}
        onSubmit={submitForm}
      />
      <InlineAlert message={errorText} />
      <Button label={t('family.join.action')} isBusy={isPending} onPress={submitForm} />
    </>
  );
}
