import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import { useSyncStatus } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { hasChanges } from './importFile';
import type { ImportFlow } from './useImport';

/** The current step's buttons, below the error or offline notice that concerns them. */
export function ImportActions({ flow }: { flow: ImportFlow }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isConnected } = useSyncStatus();
  const { step } = flow;

  if (step.name === 'result') {
    return (
      <Button
        label={t('imports.actions.showShelf')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Bookshelf' }, { pop: true })}
      />
    );
  }
  if (step.name === 'checking') {
    return <Button isBusy label={t('imports.actions.checking')} onPress={flow.pickFile} />;
  }

  const canImport = step.name === 'preview' && hasChanges(step.summary);
  const canRetry = step.name === 'check_failed';
  const needsDateOrder = step.name === 'refused' && step.refusal.cause === 'ambiguous_dates';
  return (
    <View style={styles.actions}>
      {isConnected ? (
        <InlineAlert message={flow.errorText} />
      ) : (
        <InlineAlert tone="warning" message={t('imports.offline')} />
      )}
      {canImport && (
        <Button
          label={t('imports.actions.import')}
          isBusy={flow.isImporting}
          isDisabled={!isConnected || flow.isPicking}
          onPress={flow.startImport}
        />
      )}
      {canRetry && (
        <Button
          label={t('common.retry')}
          isDisabled={!isConnected}
          onPress={() => flow.checkFile()}
        />
      )}
      <Button
        variant={canImport || canRetry || needsDateOrder ? 'raised' : 'accent'}
        label={t(step.name === 'instructions' ? 'imports.actions.pick' : 'imports.actions.repick')}
        isBusy={flow.isPicking}
        isDisabled={!isConnected || flow.isImporting}
        onPress={flow.pickFile}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  actions: { gap: spacing.sm },
}));
