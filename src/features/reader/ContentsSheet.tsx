import { FlashList } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import List from 'lucide-react-native/icons/list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import type { SheetControlProps } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { ReaderLocation } from '../../epub/readerProtocol';
import { flattenToc } from '../../epub/toc';
import type { TocEntry } from '../../epub/types';
import { createStyles } from '../../theme/createStyles';
import { spacing } from '../../theme/tokens';
import { ListSheet } from './ListSheet';
import { useProgressText } from './useProgressText';

const MAX_INDENT_DEPTH = 4;
/** The list opens with this many entries in view above the current one. */
const LEADING_ENTRY_COUNT = 3;

interface ContentsRowProps {
  entry: TocEntry & { depth: number };
  isCurrent: boolean;
  onSelect: (href: string) => void;
}

function ContentsRow({ entry, isCurrent, onSelect }: ContentsRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { href, label, depth } = entry;
  const indentStyle = { paddingLeft: spacing.md + Math.min(depth, MAX_INDENT_DEPTH) * spacing.lg };
  const labelColor = href === null ? 'textSecondary' : 'text';

  return (
    <Touchable
      aria-label={isCurrent ? t('reader.contents.current', { label }) : label}
      disabled={href === null}
      onPress={() => href !== null && onSelect(href)}
      style={[styles.row, indentStyle, isCurrent && styles.current]}
    >
      <Text
        variant={depth === 0 ? 'rowTitle' : 'body'}
        color={labelColor}
        numberOfLines={3}
        style={styles.label}
      >
        {label}
      </Text>
      {isCurrent && <Icon icon={BookOpen} size="sm" color="accentText" />}
    </Touchable>
  );
}

interface ContentsSheetProps extends SheetControlProps {
  toc: TocEntry[];
  location: ReaderLocation;
  onSelect: (href: string) => void;
}

export function ContentsSheet({
  toc,
  location,
  onSelect,
  ...sheetProps
}: ContentsSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const entries = useMemo(() => flattenToc(toc), [toc]);
  const progressText = useProgressText(location, 'book');

  return (
    <ListSheet {...sheetProps} title={t('reader.bar.contents')} subtitle={progressText}>
      {entries.length === 0 ? (
        <EmptyState
          icon={List}
          title={t('reader.contents.emptyTitle')}
          message={t('reader.contents.emptyMessage')}
        />
      ) : (
        <FlashList
          data={entries}
          initialScrollIndex={Math.max((location.tocIndex ?? 0) - LEADING_ENTRY_COUNT, 0)}
          contentContainerStyle={styles.list}
          renderItem={({ item, index }) => (
            <ContentsRow entry={item} isCurrent={index === location.tocIndex} onSelect={onSelect} />
          )}
        />
      )}
    </ListSheet>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  list: { paddingHorizontal: spacing.sm },
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  current: { backgroundColor: colors.accentTonal },
  label: { flex: 1 },
}));
