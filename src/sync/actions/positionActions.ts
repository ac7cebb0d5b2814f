import { getLocalDate } from '../../domain/localDate';
import type { PositionChange } from '../../domain/position';
import { getReadingState } from '../../domain/readingState';
import { createTimestampAfter, type WriteContext } from './writeContext';

export type PositionFields = Pick<PositionChange, 'progress_pct'> &
  (Required<Pick<PositionChange, 'epub'>> | Required<Pick<PositionChange, 'audio'>>);

/** Call this only when the member has moved. It replaces a queued position of the same kind. */
export function savePosition(
  context: WriteContext,
  bookId: string,
  fields: PositionFields,
): Promise<void> {
  const { engine, device, memberId } = context;
  const state = getReadingState(engine.getSnapshot().tables, memberId, bookId);
  return engine.enqueueWrite({
    type: 'set_position',
    bookId,
    body: {
      ...fields,
      member_id: memberId,
      read_index: state.read_index,
      date: getLocalDate(device.clock.getNow()),
      changed_at: createTimestampAfter(context, [
        state.epub_position_updated_at,
        state.audio_position_updated_at,
      ]),
    },
  });
}
