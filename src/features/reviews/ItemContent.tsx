import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { isReview, type BookItem } from '../../domain/bookItems';
import { createStyles } from '../../theme/createStyles';
import { RatingStars } from './RatingStars';

const COLLAPSED_LINE_COUNT = 6;
/** Text within both limits is always shown whole. */
const SHORT_TEXT_LENGTH = 400;
const SHORT_TEXT_LINE_COUNT = 10;

function CollapsibleText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible =
    text.length > SHORT_TEXT_LENGTH || text.split('\n').length > SHORT_TEXT_LINE_COUNT;
  const isCollapsed = isCollapsible && !isExpanded;

  return (
    <View>
      <Text
        selectable={!isCollapsed}
        numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
      >
        {text}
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

/** A review's stars and text, or an excerpt's passage and location. */
export function ItemContent({ item }: { item: BookItem }): ReactElement {
  const styles = useStyles();
  // The key resets the expansion when the list recycles this view for another item.
  const text = item.text !== '' && <CollapsibleText key={item.id} text={item.text} />;

  if (isReview(item)) {
    return (
      <View style={styles.review}>
        <RatingStars rating={item.rating} />
        {text}
      </View>
    );
  }
  return (
    <View style={styles.quotation}>
      {text}
      {item.location !== '' && (
        <Text variant="mono" color="textSecondary">
          {item.location}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  review: { gap: spacing.sm },
  quotation: {
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
  toggle: { alignSelf: 'flex-start', justifyContent: 'flex-start', marginBottom: -spacing.sm },
}));
