import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Chip } from './Chip';
import type { FieldProps } from './Field';
import { IconButton } from './IconButton';
import { TextField } from './TextField';

interface TagInputProps extends Omit<FieldProps, 'style'> {
  tags: string[];
  /** The text being typed. The form holds it, so that saving can include it. */
  draft: string;
  placeholder?: string;
  onChangeDraft: (draft: string) => void;
  onAddDraft: () => void;
  onRemoveTag: (tag: string) => void;
}

export function TagInput({
  tags,
  draft,
  onChangeDraft,
  onAddDraft,
  onRemoveTag,
  ...fieldProps
}: TagInputProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <TextField
        {...fieldProps}
        value={draft}
        onChangeText={onChangeDraft}
        onSubmitEditing={onAddDraft}
        returnKeyType="next"
        trailing={
          <IconButton
            variant="plain"
            icon={Plus}
            label={t('common.add')}
            isDisabled={draft.trim() === ''}
            onPress={onAddDraft}
          />
        }
      />
      {tags.length > 0 && (
        <View style={styles.tags}>
          {tags.map((tag) => (
            <Chip
              key={tag}
              label={tag}
              aria-label={t('common.removeTag', { tag })}
              trailingIcon={X}
              onPress={() => onRemoveTag(tag)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));
