import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormTextField';
import { InlineAlert } from '../../components/InlineAlert';
import { familyNameSchema, LIMITS } from '../../domain/validation';
import { useAppServices } from '../../state/appServices';
import { createFamily } from '../../sync/actions/familyActions';
import { useFormSubmission } from '../sync/useFormSubmission';

const formSchema = z.object({ name: familyNameSchema });

export function CreateFamilyForm(): ReactElement {
  const { t } = useTranslation();
  const { sessionManager } = useAppServices();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { name: '' } });
  const { submitForm, isPending, errorText } = useFormSubmission(form, ({ name }) =>
    createFamily(sessionManager, name),
  );

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('family.create.nameLabel')}
        placeholder={t('family.create.namePlaceholder')}
        hint={t('family.create.nameHint')}
        errorMessages={{
          required: t('family.create.nameRequired'),
          too_long: t('family.create.nameTooLong', { max: LIMITS.nameLength }),
        }}
        autoCapitalize="words"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <InlineAlert message={errorText} />
      <Button label={t('family.create.action')} isBusy={isPending} onPress={submitForm} />
    </>
  );
}
