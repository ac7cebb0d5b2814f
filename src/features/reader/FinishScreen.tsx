import { StackActions, useNavigation } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Book } from '../../api/types';
import { Button } from '../../components/Button';
import { FadeInView } from '../../components/FadeInView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { getReviewId } from '../../domain/reviewMutations';
import { useCurrentMemberId, useSnapshot } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { FinishCelebration } from '../reading/FinishCelebration';

interface FinishScreenProps {
  book: Book;
  /** Returns to the last page. */
  onBack: () => void;
}

export function FinishScreen({ book, onBack }: FinishScreenProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasReview = useSnapshot().tables.reviews.has(getReviewId(useCurrentMemberId(), book.id));

  return (
    <FadeInView aria-modal style={StyleSheet.absoluteFill}>
      <Screen title={t('reading.celebration.title')} titleMode="custom" onBack={onBack}>
        <View style={styles.celebration}>
          <Text role="heading" variant="screenTitle" isCentered>
            {t('reading.celebration.title')}
          </Text>
          <FinishCelebration book={book} />
        </View>
        <View style={styles.actions}>
          <Text color="textSecondary" isCentered>
            {t('reader.finish.invitation')}
          </Text>
          <Button
            icon={Star}
            label={hasReview ? t('reader.finish.editReview') : t('reader.finish.writeReview')}
            onPress={() =>
              navigation.dispatch(StackActions.replace('ReviewEditor', { bookId: book.id }))
            }
          />
          <Button variant="raised" label={t('common.done')} onPress={() => navigation.goBack()} />
        </View>
      </Screen>
    </FadeInView>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  celebration: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  actions: { gap: spacing.md },
}));
