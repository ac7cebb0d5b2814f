import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import type { VocabWord } from '../../api/types';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { InlineAlert } from '../../components/InlineAlert';
import type { ReviewResult } from '../../domain/savedWords';
import { reviewWord } from '../../sync/actions/wordActions';
import { useWriteContext } from '../../sync/hooks';
import { useErrorText } from '../sync/useErrorText';

interface ReviewButtonsProps {
  word: VocabWord;
  labels: Record<ReviewResult, string>;
  onReviewed: (result: ReviewResult) => void;
}

/** Records one review of `word` for each press. */
export function ReviewButtons({ word, labels, onReviewed }: ReviewButtonsProps): ReactElement {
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
      <ButtonRow>
        <Button
          variant="raised"
          icon={RotateCcw}
          label={labels.again}
          onPress={() => recordReview('again')}
        />
        <Button icon={Check} label={labels.known} onPress={() => recordReview('known')} />
      </ButtonRow>
    </>
  );
}
