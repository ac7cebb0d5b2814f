import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { VocabWord } from '../../api/types';
import { Button } from '../../components/Button';
import { InlineAlert } from '../../components/InlineAlert';
import type { ReviewResult } from '../../domain/savedWords';
import { reviewWord } from '../../sync/actions/wordActions';
import { useWriteContext } from '../../sync/hooks';
import { createStyles } from '../../theme/createStyles';
import { useErrorText } from '../sync/useErrorText';

interface ReviewButtonsProps {
  word: VocabWord;
  labels: Record<ReviewResult, string>;
  onReviewed: (result: ReviewResult) => void;
}

/** Records one review of `word` for each press. */
export function ReviewButtons({ word, labels, onReviewed }: ReviewButtonsProps): ReactElement {
  const styles = useStyles();
  const context = useWriteContext();
  const review = useMutation({
    mutationFn: (result: ReviewResult) => reviewWord(context, word, result),
    onSuccess: (_data, result) => onReviewed(result),
  });
  const errorText = useErrorText(review.error);

  function recordReview(result: ReviewResult): void {
    if (!review.isPending) review.mutate(result);
  }

  return (
    <>
      <InlineAlert message={errorText} />
      <View style={styles.buttons}>
        <Button
          variant="raised"
          icon={RotateCcw}
          label={labels.again}
          onPress={() => recordReview('again')}
          style={styles.button}
        />
        <Button
          icon={Check}
          label={labels.known}
          onPress={() => recordReview('known')}
          style={styles.button}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
}));
