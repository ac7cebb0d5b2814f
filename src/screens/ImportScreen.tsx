import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../components/EmptyState';
import { Icon } from '../components/Icon';
import { ListScreen } from '../components/ListScreen';
import { Skeleton } from '../components/Skeleton';
import { Text } from '../components/Text';
import { ImportActions } from '../features/imports/ImportActions';
import { ImportInstructions } from '../features/imports/ImportInstructions';
import { listNoticeItems } from '../features/imports/noticeItems';
import { NoticeListItem } from '../features/imports/NoticeListItem';
import { RefusalMessage } from '../features/imports/RefusalMessage';
import { SummaryCard } from '../features/imports/SummaryCard';
import { useImport } from '../features/imports/useImport';
import type { RootScreenProps } from '../navigation/routes';
import { createStyles } from '../theme/createStyles';
import { radii } from '../theme/tokens';

export function ImportScreen({ navigation }: RootScreenProps<'Import'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const flow = useImport();
  const { step, fileName } = flow;

  return (
    <ListScreen
      // Each step starts scrolled to the top.
      key={step.name}
      title={t('imports.title')}
      titleMode="bar"
      onBack={navigation.goBack}
      footer={<ImportActions flow={flow} />}
      list={{
        data: 'summary' in step ? listNoticeItems(step.summary) : [],
        keyExtractor: (item) => item.key,
        getItemType: (item) => item.kind,
        renderItem: ({ item }) => <NoticeListItem item={item} />,
      }}
    >
      <View style={styles.sections}>
        {fileName !== undefined && (
          <View style={styles.fileRow}>
            <Icon icon={FileSpreadsheet} color="accentText" />
            <Text variant="mono" numberOfLines={1} ellipsizeMode="middle" style={styles.fileName}>
              {fileName}
            </Text>
          </View>
        )}
        {step.name === 'instructions' && <ImportInstructions />}
        {step.name === 'checking' && (
          <>
            <Skeleton height={116} radius={radii.card} />
            <Skeleton height={296} radius={radii.group} />
          </>
        )}
        {step.name === 'check_failed' && (
          <EmptyState
            icon={CloudOff}
            title={t('imports.checkFailed.title')}
            message={t('imports.checkFailed.message')}
          />
        )}
        {step.name === 'refused' && (
          <RefusalMessage refusal={step.refusal} onSelectDateOrder={flow.checkFile} />
        )}
        {'summary' in step && <SummaryCard summary={step.summary} stepName={step.name} />}
      </View>
    </ListScreen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  sections: { gap: spacing.lg },
  fileRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.xs },
  fileName: { flex: 1 },
}));
