import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Text } from './Text';

interface ListGroupProps {
  caption?: string;
  footnote?: string;
  children: ReactNode;
}

/** Draws a border around its children and a separator between them. */
export function ListGroup({ caption, footnote, children }: ListGroupProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {caption !== undefined && (
        <Text role="heading" variant="caption" color="textSecondary" style={styles.annotation}>
          {caption}
        </Text>
      )}
      <View style={styles.group}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.separated}>
            {row}
          </View>
        ))}
      </View>
      {footnote !== undefined && (
        <Text variant="small" color="textSecondary" style={styles.annotation}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing }) => ({
  section: { gap: spacing.sm },
  annotation: { paddingHorizontal: spacing.xs },
  group: {
    overflow: 'hidden',
    borderRadius: radii.group,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  separated: { borderTopWidth: sizes.border, borderTopColor: colors.border },
}));
