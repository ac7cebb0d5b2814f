import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface ListScreenProps<Item> extends ScreenFrameProps {
  list: Omit<FlashListProps<Item>, 'ListHeaderComponent' | 'contentContainerStyle' | 'onScroll'>;
  /** Stacked with a gap between the title and the first item. */
  children?: ReactNode;
}

/** A `Screen` whose scrolling view is a virtualised list. */
export function ListScreen<Item>({
  list,
  children,
  ...frameProps
}: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  return (
    <ScreenFrame {...frameProps}>
      {({ largeTitle, contentPadding, scrollProps }) => (
        <FlashList
          // FlashList's default would scroll to follow an item when the list is filtered or sorted.
          maintainVisibleContentPosition={{ disabled: true }}
          {...scrollProps}
          {...list}
          contentContainerStyle={contentPadding}
          ListHeaderComponent={
            <View style={styles.header}>
              {largeTitle}
              {children}
            </View>
          }
        />
      )}
    </ScreenFrame>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  header: { gap: spacing.md, paddingBottom: spacing.lg },
}));
