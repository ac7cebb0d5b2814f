import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { Screen } from '../../components/Screen';
import type { BookItem, ItemKind } from '../../domain/bookItems';
import { useFormatters } from '../../i18n/useFormatters';
import { showToast } from '../../state/toastStore';
import { publishItem, unshareItem } from '../../sync/actions/shareActions';
import { useWriteContext } from '../../sync/hooks';
import { BookHeading } from './BookHeading';
import { DraftNotice } from './DraftNotice';
import { EditorSkeleton } from './EditorSkeleton';
import type { FormDraft } from './useFormDraft';
import { useCanPublish } from './shareHooks';
import { VisibilityField } from './VisibilityField';

interface ItemEditorProps<Fields extends FieldValues> {
  kind: ItemKind;
  book: Book;
  /** Undefined for a new item. */
  item: BookItem | undefined;
  form: UseFormReturn<Fields>;
  draft: FormDraft;
  /** Resolves with the item's id. */
  saveFields: (fields: Fields) => Promise<string>;
  /** The form's fields. */
  children: ReactNode;
}

/** The whole screen of the review and excerpt editors. Leaving it keeps the draft. */
export function ItemEditor<Fields extends FieldValues>({
  kind,
  book,
  item,
  form,
  draft,
  saveFields,
  children,
}: ItemEditorProps<Fields>): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const navigation = useNavigation();
  const context = useWriteContext();
  const canPublish = useCanPublish(context.memberId);
  const [title] = useState(item ? t(`reviews.${kind}.edit`) : t(`reviews.${kind}.add`));
  // Null until the switch is used. It is not in the draft, so an old draft cannot publish.
  const [isPublicChoice, setIsPublicChoice] = useState<boolean | null>(null);

  async function saveItem(fields: Fields): Promise<void> {
    // Revoking first keeps an edit that is meant for the family from appearing at the link.
    if (item && isPublicChoice === false) await unshareItem(context, item);
    const itemId = await saveFields(fields);
    await draft.removeDraft();
    showToast({ message: t(`reviews.${kind}.saved`) });
    if (isPublicChoice === true && canPublish) {
      // The item is saved, so a second press on Save would duplicate a new excerpt.
      await publishItem(context, kind, itemId).catch(() =>
        showToast({ tone: 'error', message: t('reviews.sharing.publishFailed') }),
      );
    }
  }

  const saving = useMutation({
    mutationFn: saveItem,
    onSuccess: () => {
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  if (!draft.isLoaded) return <EditorSkeleton title={title} />;

  const footer = (
    <>
      <InlineAlert message={saving.isError ? t('reading.saveFailed') : undefined} />
      <Button
        label={t('common.save')}
        isBusy={form.formState.isSubmitting || saving.isPending || saving.isSuccess}
        onPress={form.handleSubmit((fields) => saving.mutate(fields))}
      />
    </>
  );

  return (
    <Screen title={title} titleMode="bar" footer={footer} onBack={() => navigation.goBack()}>
      <BookHeading bookId={book.id} title={book.title} subtitle={formatList(book.authors)} />
      <DraftNotice draft={draft} />
      {children}
      <VisibilityField
        item={item}
        isPublic={isPublicChoice ?? Boolean(item?.share_id)}
        onChange={setIsPublicChoice}
      />
    </Screen>
  );
}
