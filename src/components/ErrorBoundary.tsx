import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a rendering error, and mounts them again on request. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      this.props.children
    );
  }
}

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.screen} contentContainerStyle={styles.content}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={<Button label={t('common.crash.action')} onPress={onRetry} />}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: sizes.gutter },
}));
