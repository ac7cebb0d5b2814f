import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Book } from '../../api/types';
import { FormTextField } from '../../components/FormTextField';
import {
  excerptDraftSchema,
  excerptFormSchema,
  MAX_EXCERPT_LENGTH,
} from '../../domain/reviewForms';
import { addExcerpt, editExcerpt, type ExcerptFields } from '../../sync/actions/excerptActions';
import { useSnapshot, useWriteContext } from '../../sync/hooks';
import { CountedTextField } from './CountedTextField';
import { getNewExcerptKey } from './draftStorage';
import { ItemEditor } from './ItemEditor';
import { useFormDraft } from './useFormDraft';

interface ExcerptFormProps {
  book: Book;
  /** The excerpt to edit. If another device deletes it meanwhile, Save adds a new one. */
  excerptId: string | undefined;
}

export function ExcerptForm({ book, excerptId }: ExcerptFormProps): ReactElement {
  const { t } = useTranslation();
  const context = useWriteContext();
  const { excerpts } = useSnapshot().tables;
  const excerpt = excerptId === undefined ? undefined : excerpts.get(excerptId);
  const form = useForm({
    resolver: zodResolver(excerptFormSchema),
    mode: 'onChange',
    defaultValues: { text: excerpt?.text ?? '', location: excerpt?.location ?? '' },
  });
  const draft = useFormDraft(form, excerptId ?? getNewExcerptKey(book.id), excerptDraftSchema);

  async function saveFields(fields: ExcerptFields): Promise<string> {
    if (!excerpt) return addExcerpt(context, book.id, fields);
    await editExcerpt(context, excerpt, fields);
    return excerpt.id;
  }

  return (
    <ItemEditor
      kind="excerpt"
      book={book}
      item={excerpt}
      form={form}
      draft={draft}
      saveFields={saveFields}
    >
      <CountedTextField
        control={form.control}
        name="text"
        label={t('reviews.excerpt.text')}
        placeholder={t('reviews.excerpt.placeholder')}
        lengthLimit={MAX_EXCERPT_LENGTH}
        requiredMessage={t('reviews.excerpt.required')}
      />
      <FormTextField
        control={form.control}
        name="location"
        label={t('reviews.excerpt.location')}
        note={t('common.optional')}
        placeholder={t('reviews.excerpt.locationPlaceholder')}
        returnKeyType="done"
      />
    </ItemEditor>
  );
}
