import { useMutation } from '@tanstack/react-query';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Quote from 'lucide-react-native/icons/quote';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { InlineAlert } from '../../components/InlineAlert';
import type { SheetControlProps } from '../../components/Sheet';
import { SheetModal } from '../../components/SheetModal';
import { Text } from '../../components/Text';
import type { LookupQuery, Span } from '../../domain/lookup/types';
import type { DefinedWord } from '../../domain/wordDefinition';
import { showToast } from '../../state/toastStore';
import { saveWord, type WordSource } from '../../sync/actions/wordActions';
import { useWriteContext } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { useErrorText } from '../sync/useErrorText';
import type { Dictionary } from './dictionaries';
import { LookupResult } from './LookupResult';
import { useLookup } from './useLookup';
import { usePendingDefinitions } from './usePendingDefinitions';
import { Headword, Sentence } from './WordText';

/** A longer entry scrolls, so that part of the page stays in view. */
const MAX_RESULT_HEIGHT_RATIO = 0.42;

interface LookupSheetProps extends SheetControlProps {
  dictionary: Dictionary;
  query: LookupQuery;
  /** Its `context` is the sentence that the spans of `query` refer to. */
  source: WordSource;
  /** Called with the span of the word in view, at first and whenever it changes. */
  onSpanChange: (span: Span) => void;
  onSelectExcerpt: () => void;
}

export function LookupSheet({
  dictionary,
  query,
  source,
  onSpanChange,
  onSelectExcerpt,
  isOpen,
  onClose,
  onClosed,
}: LookupSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = useWriteContext();
  const resultStyle = { maxHeight: useWindowDimensions().height * MAX_RESULT_HEIGHT_RATIO };
  const lookup = useLookup(dictionary, query, source.book_id);
  const { word, match } = lookup;
  const span = match?.span ?? query.fallback.span;
  usePendingDefinitions();

  const reportSpan = useEffectEvent(onSpanChange);
  useEffect(() => {
    reportSpan(span);
  }, [span]);

  const save = useMutation({
    mutationFn: (definedWord: DefinedWord) => saveWord(context, definedWord, source),
    onSuccess: (_result, { headword }) => {
      onClose();
      showToast({ message: t('words.lookup.saved', { headword }) });
    },
  });
  const errorText = useErrorText(save.error);
  // Keeps the label from changing while the sheet slides away.
  const isUpdate = lookup.isAlreadySaved && (save.isIdle || save.isError);

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Headword size="sheet" text={word?.headword ?? query.fallback.headword} />
        <View style={styles.context}>
          {match && (
            <Text variant="caption" color="textSecondary">
              {match.entry.lang === 'zh'
                ? t('words.lookup.readingCount', { count: match.entry.readings.length })
                : t('words.lookup.meaningCount', { count: match.entry.senses.length })}
            </Text>
          )}
          <Sentence
            isPreview
            text={source.context}
            span={span}
            variant="small"
            color="textSecondary"
            numberOfLines={2}
          />
        </View>
      </View>
      <IconButton icon={X} label={t('common.close')} onPress={onClose} />
    </View>
  );

  return (
    <SheetModal
      isOpen={isOpen}
      label={t('words.lookup.title')}
      header={header}
      hasScrim={false}
      onRequestClose={onClose}
      onClosed={onClosed}
    >
      <ScrollView
        alwaysBounceVertical={false}
        style={resultStyle}
        contentContainerStyle={styles.result}
      >
        <LookupResult lookup={{ ...lookup, isAlreadySaved: isUpdate }} />
      </ScrollView>
      <View style={styles.footer}>
        <InlineAlert message={errorText} />
        <Button
          icon={BookmarkPlus}
          label={isUpdate ? t('words.lookup.update') : t('words.lookup.save')}
          isBusy={save.isPending}
          isDisabled={lookup.status === 'loading'}
          onPress={() => word && save.mutate(word)}
        />
        <Button
          variant="raised"
          size="medium"
          icon={Quote}
          label={t('words.lookup.selectExcerpt')}
          onPress={onSelectExcerpt}
        />
      </View>
    </SheetModal>
  );
}

const useStyles = createStyles(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
  },
  titles: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 14 },
  // Moves below a headword that leaves it less than its basis.
  context: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: spacing.xxs },
  result: { paddingHorizontal: sizes.gutter },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.gutter, paddingTop: spacing.md },
}));
