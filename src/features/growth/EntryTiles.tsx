import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ReaderScope } from '../../domain/readerScope';
import { createStyles } from '../../theme/createStyles';
import { WordListEntry } from '../words/WordListEntry';

interface EntryTilesProps {
  scope: ReaderScope;
  loggedDayCount: number;
}

/** The tiles that open the Word List and Reading History. They stack on a narrow screen. */
export function EntryTiles({ scope, loggedDayCount }: EntryTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <View style={styles.tiles}>
      <WordListEntry style={styles.cell} />
      <Touchable
        onPress={() => navigation.navigate('ReadingHistory', { memberId: scope ?? undefined })}
        style={[styles.tile, styles.cell]}
      >
        <Icon icon={History} size="lg" color="accentText" />
        <View style={styles.texts}>
          <Text variant="button">{t('growth.history.title')}</Text>
          <Text variant="mono" color="textSecondary">
            {t('growth.dayCount', { count: loggedDayCount })}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: 160 },
  tile: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderRadius: radii.group,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
