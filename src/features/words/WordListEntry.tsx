import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { listDueWords } from '../../domain/savedWords';
import { createStyles } from '../../theme/createStyles';
import { useSavedWords } from './useSavedWords';

/** The tile that opens the current member's Word List. */
export function WordListEntry({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const words = useSavedWords();
  const dueCount = listDueWords(words).length;

  return (
    <Touchable onPress={() => navigation.navigate('WordList')} style={[styles.tile, style]}>
      <Icon icon={Languages} size="lg" color="accentText" />
      <View style={styles.texts}>
        <Text variant="button">{t('words.list.title')}</Text>
        <Text variant="mono" color="textSecondary">
          {dueCount > 0
            ? t('words.dueCount', { count: dueCount })
            : t('words.wordCount', { count: words.length })}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  tile: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.group,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.tile,
  },
  texts: { flex: 1, gap: spacing.xxs },
}));
