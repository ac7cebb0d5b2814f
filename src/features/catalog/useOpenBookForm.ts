import { useNavigation } from '@react-navigation/native';

import type { BookDraft } from '../../navigation/routes';
import type { PickedBookFiles } from '../files/pickBookFiles';

/** The parameters of the `AddBookByHand` route. */
export interface BookFormParams {
  draft?: BookDraft;
  files?: PickedBookFiles;
  /** `unmatched_list` makes saving return to that list instead of opening Book Detail. */
  origin?: 'isbn_not_found' | 'unmatched_list';
}

export function useOpenBookForm(): (params: BookFormParams) => void {
  const navigation = useNavigation();
  return (params) => navigation.navigate('AddBookByHand', params);
}
