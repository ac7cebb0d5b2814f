import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

/** A scrolling screen that stacks its children with a gap. Use `ListScreen` for a long list. */
export function Screen({
  children,
  ...frameProps
}: ScreenFrameProps & { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScreenFrame {...frameProps}>
      {({ largeTitle, contentPadding, scrollProps }) => (
        <ScrollView {...scrollProps} contentContainerStyle={[styles.content, contentPadding]}>
          {largeTitle}
          {children}
        </ScrollView>
      )}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.lg },
}));
