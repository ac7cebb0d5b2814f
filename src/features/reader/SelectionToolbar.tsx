import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import Quote from 'lucide-react-native/icons/quote';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import type { EpubFile } from '../../api/types';
import { Button } from '../../components/Button';
import { FadeInView } from '../../components/FadeInView';
import { IconButton } from '../../components/IconButton';
import { InlineAlert } from '../../components/InlineAlert';
import { createTypedQuery } from '../../domain/lookup/queries';
import { MAX_EXCERPT_LENGTH } from '../../domain/reviewForms';
import { countCodePoints } from '../../domain/validation';
import type { ReaderHost } from '../../epub/ReaderHost';
import type { ReaderSelection } from '../../epub/readerProtocol';
import { useDevice } from '../../state/appServices';
import { showToast } from '../../state/toastStore';
import { addExcerpt, type ExcerptFields } from '../../sync/actions/excerptActions';
import { useWriteContext } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { createExcerptFields } from './excerptFields';
import type { ReaderLayout } from './readerLayout';
import { useHostEvent } from './useHostEvent';
import { useSaveFailureToast } from './useSaveFailureToast';

const TOOLBAR_HEIGHT = 60;
/** Keeps the toolbar off the selection's handles. */
const HANDLE_CLEARANCE = 28;

/** Above the selection, or else below it, or else over its middle. */
function getPlacement(selection: ReaderSelection, layout: ReaderLayout, height: number): ViewStyle {
  const neededHeight = TOOLBAR_HEIGHT + HANDLE_CLEARANCE;
  if (selection.top - layout.textTop >= neededHeight) {
    return { bottom: Math.max(height - selection.top + HANDLE_CLEARANCE, layout.textBottom) };
  }
  if (height - layout.textBottom - selection.bottom >= neededHeight) {
    return { top: Math.max(selection.bottom + HANDLE_CLEARANCE, layout.textTop) };
  }
  return { top: (height - TOOLBAR_HEIGHT) / 2 };
}

interface SelectionToolbarProps {
  host: ReaderHost;
  file: EpubFile;
  layout: ReaderLayout;
  onLookUp: (selection: ReaderSelection) => void;
}

export function SelectionToolbar({
  host,
  file,
  layout,
  onLookUp,
}: SelectionToolbarProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard } = useDevice();
  const context = useWriteContext();
  const { height } = useWindowDimensions();
  const showSaveFailure = useSaveFailureToast();
  const [selection, setSelection] = useState<ReaderSelection | null>(null);
  useHostEvent(host, 'selectionChanged', (event) => setSelection(event.selection));
  useHostEvent(host, 'ready', () => setSelection(null));

  function endSelection(message: string): void {
    setSelection(null);
    host.clearSelection();
    showToast({ message });
  }

  const saving = useMutation({
    mutationFn: (fields: ExcerptFields) => addExcerpt(context, file.book_id, fields),
    onSuccess: () => endSelection(t('reader.excerpt.saved')),
    onError: showSaveFailure,
  });

  if (!selection) return null;
  const fields = createExcerptFields(selection, file.id);
  const length = countCodePoints(fields.text);
  const isTooLong = length > MAX_EXCERPT_LENGTH;

  return (
    <View style={[styles.frame, getPlacement(selection, layout, height)]}>
      <FadeInView role="toolbar" style={styles.toolbar}>
        {isTooLong && (
          <InlineAlert message={t('reader.excerpt.tooLong', { max: MAX_EXCERPT_LENGTH })} />
        )}
        <View style={styles.buttons}>
          <Button
            size="small"
            icon={Quote}
            label={t('reader.excerpt.save')}
            isBusy={saving.isPending}
            isDisabled={isTooLong || length === 0}
            onPress={() => saving.mutate(fields)}
            style={styles.button}
          />
          <IconButton
            icon={Copy}
            label={t('reader.excerpt.copy')}
            onPress={() => {
              clipboard.setText(fields.text);
              endSelection(t('reader.excerpt.copied'));
            }}
          />
          {createTypedQuery(selection.text) && (
            <IconButton
              icon={Search}
              label={t('words.lookup.lookUpSelection')}
              onPress={() => onLookUp(selection)}
            />
          )}
        </View>
      </FadeInView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  frame: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toolbar: {
    maxWidth: '100%',
    gap: 6,
    padding: 6,
    borderRadius: radii.group + spacing.xxs,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  buttons: { flexDirection: 'row', gap: 6 },
  button: { flexGrow: 1, flexShrink: 1 },
}));
