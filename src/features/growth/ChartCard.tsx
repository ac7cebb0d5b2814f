import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';

interface ChartCardProps {
  title: string;
  /** Follows the title, in the secondary colour. */
  period?: string;
  /** Shown opposite the title, or below it when there is no room. */
  summary?: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, period, summary, children }: ChartCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="cardTitle" style={styles.title}>
          {title}
          {period !== undefined && <Text color="textSecondary"> {period}</Text>}
        </Text>
        {summary}
      </View>
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  title: { flexGrow: 1, flexShrink: 1 },
}));
