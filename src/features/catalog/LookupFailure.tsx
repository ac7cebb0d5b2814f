import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { createStyles } from '../../theme/createStyles';
import { useErrorText } from '../sync/useErrorText';

interface LookupFailureProps {
  error: Error;
  onRetry: () => void;
  onAddByHand: () => void;
}

export function LookupFailure({ error, onRetry, onAddByHand }: LookupFailureProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <InlineAlert tone="warning" message={useErrorText(error)} />
      <View style={styles.buttons}>
        <Button
          variant="raised"
          size="small"
          label={t('common.retry')}
          onPress={onRetry}
          style={styles.button}
        />
        <Button
          size="small"
          label={t('catalog.addByHand')}
          onPress={onAddByHand}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  button: { flex: 1 },
}));
