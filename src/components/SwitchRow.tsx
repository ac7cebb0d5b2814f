import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Switch } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row of a `ListGroup` that holds the platform's switch. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.border, true: colors.accent }}
          thumbColor={colors.onAccent}
        />
      }
    />
  );
}
