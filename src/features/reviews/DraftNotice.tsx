import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InlineAlert } from '../../components/InlineAlert';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { createStyles } from '../../theme/createStyles';
import type { FormDraft } from './useFormDraft';

export function DraftNotice({ draft }: { draft: FormDraft }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const discardSheet = useSheet();

  return (
    <>
      {draft.hasStorageError && (
        <InlineAlert tone="warning" message={t('reviews.editor.draftFailed')} />
      )}
      {draft.isRestored && (
        <View style={styles.notice}>
          <Text variant="small" style={styles.message}>
            {t('reviews.editor.draftRestored')}
          </Text>
          <Button
            variant="link"
            size="small"
            label={t('reviews.editor.discardDraft')}
            onPress={() => discardSheet.open(true)}
          />
        </View>
      )}
      {discardSheet.value && (
        <ConfirmSheet
          {...discardSheet.sheetProps}
          isDestructive
          title={t('reviews.editor.discardDraftTitle')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={() => discardSheet.closeThen(draft.discardDraft)}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    backgroundColor: colors.track,
  },
  message: { flexGrow: 1, flexBasis: '50%', paddingVertical: spacing.sm },
}));
