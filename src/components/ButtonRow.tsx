import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';

/** Buttons side by side, which stack when their labels do not fit on one line. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // The minimum keeps two buttons nearly equal in width.
  cell: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
}));
