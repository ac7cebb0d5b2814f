import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { createStyles } from '../../theme/createStyles';
import { useTheme } from '../../theme/ThemeProvider';

interface ReaderMessageProps extends ComponentProps<typeof EmptyState> {
  children?: ReactNode;
}

/** The screen that stands in for a book which cannot be shown, or not yet. */
export function ReaderMessage({ children, ...stateProps }: ReaderMessageProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { scheme } = useTheme();
  return (
    <Screen title={stateProps.title} titleMode="custom" onBack={() => navigation.goBack()}>
      <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />
      <View style={styles.content}>
        <EmptyState {...stateProps} />
        {children && <View style={styles.details}>{children}</View>}
      </View>
    </Screen>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  content: { flexGrow: 1, justifyContent: 'center', paddingBottom: sizes.topBar },
  details: { width: '100%', maxWidth: 300, alignSelf: 'center', gap: spacing.lg },
}));
