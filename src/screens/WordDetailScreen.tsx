import BookmarkX from 'lucide-react-native/icons/bookmark-x';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { Screen } from '../components/Screen';
import { useSheet } from '../components/useSheet';
import type { SavedWord } from '../domain/savedWords';
import { ConfirmActionSheet } from '../features/sync/ConfirmActionSheet';
import { FailedWriteActions } from '../features/sync/FailedWriteActions';
import { SyncBanner } from '../features/sync/SyncBanner';
import { ReviewButtons } from '../features/words/ReviewButtons';
import { usePendingDefinitions } from '../features/words/usePendingDefinitions';
import { useSavedWords } from '../features/words/useSavedWords';
import { WordFacts } from '../features/words/WordFacts';
import { WordMeaning } from '../features/words/WordMeaning';
import { WordSourceCard } from '../features/words/WordSourceCard';
import { Headword } from '../features/words/WordText';
import type { RootScreenProps } from '../navigation/routes';
import { showToast } from '../state/toastStore';
import { removeWord } from '../sync/actions/wordActions';
import { useUnsyncedWriteLookup, useWriteContext } from '../sync/hooks';

export function WordDetailScreen({
  navigation,
  route,
}: RootScreenProps<'WordDetail'>): ReactElement {
  const { t } = useTranslation();
  const context = useWriteContext();
  const findUnsyncedWrite = useUnsyncedWriteLookup();
  const deleteSheet = useSheet<SavedWord>();
  const current = useSavedWords().find(({ word }) => word.id === route.params.wordId);
  // A word that was just deleted stays in view until its sheet has closed.
  const saved = current ?? deleteSheet.value;
  const goBack = (): void => navigation.goBack();
  const frameProps = { title: t('words.detail.title'), titleMode: 'bar', onBack: goBack } as const;
  usePendingDefinitions();

  if (!saved) {
    return (
      <Screen {...frameProps}>
        <EmptyState
          icon={BookmarkX}
          title={t('words.detail.missing.title')}
          message={t('words.detail.missing.message')}
          action={<Button label={t('common.done')} onPress={goBack} />}
        />
      </Screen>
    );
  }
  const { word } = saved;

  async function deleteWord(): Promise<void> {
    await removeWord(context, word);
    deleteSheet.closeThen(goBack);
  }

  return (
    <>
      <Screen
        {...frameProps}
        actions={
          <IconButton
            icon={Trash2}
            label={t('words.detail.delete.action')}
            onPress={() => deleteSheet.open(saved)}
          />
        }
        footer={
          <ReviewButtons
            word={word}
            labels={{ known: t('words.detail.markKnown'), again: t('words.detail.reviewAgain') }}
            onReviewed={(result) => showToast({ message: t(`words.detail.reviewed.${result}`) })}
          />
        }
      >
        <SyncBanner />
        <FailedWriteActions write={findUnsyncedWrite('vocab_words', word.id)} />
        <View>
          <Headword size="hero" text={word.headword} />
          <WordMeaning word={word} />
        </View>
        <WordSourceCard word={word} />
        <WordFacts saved={saved} />
      </Screen>
      {deleteSheet.value && (
        <ConfirmActionSheet
          {...deleteSheet.sheetProps}
          isDestructive
          title={t('words.detail.delete.title', { headword: word.headword })}
          message={t('words.detail.delete.message')}
          confirmLabel={t('common.delete')}
          successMessage={t('words.detail.delete.success')}
          action={deleteWord}
        />
      )}
    </>
  );
}
