import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useSheet } from '../../components/useSheet';
import type { BookFormInput, BookFormOutput } from '../../domain/bookForm';
import { createStyles } from '../../theme/createStyles';
import { useFileUri, useImageId } from '../../transfers/hooks';
import type { AttachmentEditor } from '../catalog/useBookAttachments';
import { useDebouncedValue } from '../catalog/useDebouncedValue';
import { PhotoSheet } from '../files/PhotoSheet';
import { BookCover } from './BookCover';

const PREVIEW_DEBOUNCE_MS = 350;

interface BookFormCoverProps {
  control: Control<BookFormInput, unknown, BookFormOutput>;
  /** Undefined for a new book. */
  bookId: string | undefined;
  editor: AttachmentEditor;
}

/** Previews the cover, and lets the member change or remove its photo. */
export function BookFormCover({ control, bookId, editor }: BookFormCoverProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const photoSheet = useSheet();
  // Every letter gives another design, so an immediate preview would flash during typing.
  const title = useDebouncedValue(useWatch({ control, name: 'title' }), PREVIEW_DEBOUNCE_MS);
  const { cover, isStoredCoverRemoved } = editor.attachments;
  const pickedUri = useFileUri(cover?.path);
  const hasStoredCover = useImageId('cover', bookId) !== undefined;
  const hasPhoto = cover !== null || (hasStoredCover && !isStoredCoverRemoved);
  const label = t(hasPhoto ? 'books.form.changeCover' : 'books.form.addCover');

  function openPhotoSheet(): void {
    Keyboard.dismiss();
    photoSheet.open(true);
  }

  return (
    <>
      <Touchable aria-label={label} onPress={openPhotoSheet} style={styles.button}>
        <View>
          <BookCover
            title={title.trim()}
            bookId={isStoredCoverRemoved ? undefined : bookId}
            imageUri={pickedUri}
            width={84}
          />
          <View style={styles.badge}>
            <Icon icon={Camera} size="sm" color="onAccent" />
          </View>
        </View>
        <Text variant="fieldLabel" color="accentText">
          {label}
        </Text>
      </Touchable>
      {photoSheet.value && (
        <PhotoSheet
          {...photoSheet.sheetProps}
          title={t('books.form.cover')}
          onPick={editor.setCover}
          onRemove={hasPhoto ? () => editor.removeCover(hasStoredCover) : undefined}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  button: { alignSelf: 'center', alignItems: 'center', gap: spacing.md },
  badge: {
    position: 'absolute',
    right: -spacing.md,
    bottom: -spacing.xs,
    padding: 6,
    borderRadius: radii.round,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
