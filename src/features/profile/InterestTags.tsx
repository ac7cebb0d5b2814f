import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { createStyles } from '../../theme/createStyles';

export function InterestTags({ interests }: { interests: string[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tags}>
      {interests.map((interest) => (
        <View key={interest} style={styles.tag}>
          <Text variant="label">{interest}</Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii, spacing }) => ({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tag: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: 7,
    borderRadius: radii.group,
    backgroundColor: colors.accentTonal,
  },
}));
