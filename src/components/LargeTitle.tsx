import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { maxFontScales } from '../theme/typography';
import { Text } from './Text';

interface LargeTitleProps {
  title: string;
  eyebrow?: string;
  subtitle?: string;
  introduction?: string;
  actions?: ReactNode;
  /** True while the top bar repeats the title and actions. */
  isCovered: boolean;
}

export function LargeTitle({
  title,
  eyebrow,
  subtitle,
  introduction,
  actions,
  isCovered,
}: LargeTitleProps): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden={isCovered} style={styles.header}>
      <View style={styles.titles}>
        {eyebrow !== undefined && (
          <Text variant="caption" color="textSecondary">
            {eyebrow}
          </Text>
        )}
        <Text
          role="heading"
          variant="screenTitle"
          maxFontSizeMultiplier={actions ? maxFontScales.besideActions : maxFontScales.fixed}
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="mono" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {introduction !== undefined && (
          <Text color="textSecondary" style={styles.introduction}>
            {introduction}
          </Text>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xxs },
  introduction: { marginTop: spacing.xs, marginBottom: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
