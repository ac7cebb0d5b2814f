import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';

export interface FileRowProps {
  title: string;
  icon?: LucideIcon;
  /** Takes the place of `icon`. */
  leading?: ReactNode;
  /** Shown below the title. */
  details?: ReactNode;
  /** Icon buttons. */
  actions?: ReactNode;
  /** Shown below the row at its full width, such as a progress bar. */
  children?: ReactNode;
}

/** The layout of a row about a file, for a `ListGroup`. */
export function FileRow({
  title,
  icon,
  leading,
  details,
  actions,
  children,
}: FileRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View testID="file-row" style={styles.container}>
      <View style={styles.row}>
        {leading}
        {icon && <IconTile icon={icon} />}
        <View style={styles.texts}>
          <Text variant="rowTitle" numberOfLines={3}>
            {title}
          </Text>
          <View style={styles.details}>{details}</View>
        </View>
        <View style={styles.actions}>{actions}</View>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  container: { gap: spacing.xs, paddingHorizontal: 14, paddingVertical: 10 },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xxs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xxs,
  },
  actions: { flexDirection: 'row', marginHorizontal: -spacing.xs },
}));
