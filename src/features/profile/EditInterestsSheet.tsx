import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '../../api/types';
import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { Sheet, type SheetControlProps } from '../../components/Sheet';
import { TagInput } from '../../components/TagInput';
import { interestsSchema, LIMITS } from '../../domain/validation';
import { getFieldErrorText } from '../../i18n/fieldErrors';
import { editProfile } from '../../sync/actions/memberActions';
import { useWriteContext } from '../../sync/hooks';
import { useErrorText } from '../sync/useErrorText';

const TAG_SEPARATOR = /[,，、]/;

export function EditInterestsSheet({
  member,
  ...sheetProps
}: SheetControlProps & { member: Member }): ReactElement {
  const { t } = useTranslation();
  const writeContext = useWriteContext();
  const [tags, setTags] = useState(member.interests);
  const [draft, setDraft] = useState('');
  const [errorCode, setErrorCode] = useState<string>();
  const save = useMutation({
    mutationFn: (interests: string[]) => editProfile(writeContext, member, { interests }),
    onSuccess: sheetProps.onClose,
  });
  const saveErrorText = useErrorText(save.error);

  /** Moves `draft` into the tags and returns them, or shows why it is invalid and returns null. */
  function addDraft(): string[] | null {
    const draftTags = draft.split(TAG_SEPARATOR).filter((tag) => tag.trim() !== '');
    const result = interestsSchema.safeParse([...tags, ...draftTags]);
    if (!result.success) {
      setErrorCode(result.error.issues[0]?.message);
      return null;
    }
    setTags(result.data);
    setDraft('');
    return result.data;
  }

  function saveInterests(): void {
    const interests = addDraft();
    if (interests) {
      save.mutate(interests);
    }
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('profile.interests.title')}
      hasUnsavedChanges={
        draft.trim() !== '' || JSON.stringify(tags) !== JSON.stringify(member.interests)
      }
      footer={<Button label={t('common.save')} isBusy={save.isPending} onPress={saveInterests} />}
    >
      <TagInput
        label={t('profile.interests.label')}
        note={`${tags.length}/${LIMITS.interestCount}`}
        placeholder={t('profile.interests.placeholder')}
        error={getFieldErrorText(t, errorCode, {
          invalid: t('profile.interests.duplicate'),
          too_long: t('profile.interests.tooLong', { max: LIMITS.interestLength }),
          too_many: t('profile.interests.tooMany', { max: LIMITS.interestCount }),
        })}
        tags={tags}
        draft={draft}
        onChangeDraft={(text) => {
          setDraft(text);
          setErrorCode(undefined);
        }}
        onAddDraft={addDraft}
        onRemoveTag={(removedTag) => {
          setTags(tags.filter((tag) => tag !== removedTag));
          setErrorCode(undefined);
        }}
      />
      <InlineAlert message={saveErrorText} />
    </Sheet>
  );
}
