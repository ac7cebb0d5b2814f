import { useMutation } from '@tanstack/react-query';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { InlineAlert } from '../../components/InlineAlert';
import { Text } from '../../components/Text';
import { useSheet } from '../../components/useSheet';
import { useSyncEngine, useUnsyncedWrites } from '../../sync/hooks';
import { findDependentWrites, type QueuedWrite } from '../../sync/queuedWrite';
import { createStyles } from '../../theme/createStyles';
import { ConfirmActionSheet } from './ConfirmActionSheet';
import { describeFailure } from './describeWrite';
import { useErrorText } from './useErrorText';

interface FailedWriteActionsProps {
  /** From `useUnsyncedWriteLookup`. Nothing is rendered unless the write has failed. */
  write: QueuedWrite | undefined;
  style?: StyleProp<ViewStyle>;
}

/** Why the server refused `write`, with Retry and Discard. */
export function FailedWriteActions({ write, style }: FailedWriteActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const engine = useSyncEngine();
  const unsyncedWrites = useUnsyncedWrites();
  const discardSheet = useSheet();
  const retry = useMutation({ mutationFn: (queued: QueuedWrite) => engine.retryWrite(queued) });
  const retryErrorText = useErrorText(retry.error);

  if (!write?.failure) {
    return null;
  }
  const dependentCount = findDependentWrites(unsyncedWrites, write).length;

  return (
    <View style={[styles.container, style]}>
      <Text variant="small" color="error">
        {retryErrorText ?? describeFailure(t, write.failure)}
      </Text>
      <ButtonRow>
        <Button
          variant="raised"
          size="small"
          icon={RotateCw}
          label={t('common.retry')}
          onPress={() => retry.mutate(write)}
        />
        <Button
          variant="raised"
          size="small"
          icon={Trash2}
          label={t('sync.discard.action')}
          onPress={() => discardSheet.open(true)}
        />
      </ButtonRow>
      {discardSheet.value && (
        <ConfirmActionSheet
          {...discardSheet.sheetProps}
          isDestructive
          title={t('sync.discard.title')}
          message={t('sync.discard.message')}
          confirmLabel={t('sync.discard.confirm')}
          action={() => engine.discardWrite(write)}
        >
          {dependentCount > 0 && (
            <InlineAlert
              tone="warning"
              message={t('sync.discard.dependents', { count: dependentCount })}
            />
          )}
        </ConfirmActionSheet>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: { gap: spacing.sm },
}));
