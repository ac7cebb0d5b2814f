import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export interface FieldProps {
  label: string;
  /** Shown opposite the label, such as "Optional" or a count. */
  note?: string;
  /** Shown below the control while there is no error. */
  hint?: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The label, hint and error around one form control. */
export function Field({
  label,
  note,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  useAnnouncement(error);

  return (
    <View style={[styles.field, style]}>
      <View style={styles.labelRow}>
        <Text variant="fieldLabel" style={styles.label}>
          {label}
        </Text>
        {note !== undefined && (
          <Text variant="mono" color="textSecondary">
            {note}
          </Text>
        )}
      </View>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="small" color="error">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  field: { gap: spacing.sm },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
}));
