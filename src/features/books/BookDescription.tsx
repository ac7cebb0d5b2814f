import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';

const COLLAPSED_LINE_COUNT = 3;
/** A description up to this length is always shown whole. */
const SHORT_DESCRIPTION_LENGTH = 220;

export function BookDescription({ description }: { description: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = description.length > SHORT_DESCRIPTION_LENGTH;

  return (
    <View style={styles.section}>
      <Text role="heading" variant="caption" color="textSecondary" style={styles.caption}>
        {t('books.detail.about')}
      </Text>
      <Text numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}>
        {description}
      </Text>
      {isCollapsible && (
        <Button
          variant="link"
          size="small"
          label={isExpanded ? t('books.detail.showLess') : t('books.detail.showMore')}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  section: { marginTop: spacing.sm },
  caption: { marginBottom: spacing.sm },
  toggle: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginBottom: -spacing.md },
}));
