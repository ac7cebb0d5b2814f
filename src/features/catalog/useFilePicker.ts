import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../state/appServices';
import { getFileErrorText } from '../files/failureText';
import { pickBookFiles, type FileRefusal, type PickedBookFiles } from '../files/pickBookFiles';

export interface FilePicker {
  isReading: boolean;
  /** Of the latest selection. Undefined before the first, and during one. */
  refusals: FileRefusal[] | undefined;
  errorText: string | undefined;
  pickFiles(): void;
}

/** Calls `onPicked` for a selection in which at least one file is accepted. */
export function useFilePicker(onPicked: (picked: PickedBookFiles) => void): FilePicker {
  const { t } = useTranslation();
  const device = useDevice();
  const picking = useMutation({ mutationFn: () => pickBookFiles(device) });

  function handleSuccess(picked: PickedBookFiles): void {
    if (picked.epub !== null || picked.tracks.length > 0) onPicked(picked);
  }

  return {
    isReading: picking.isPending,
    refusals: picking.data?.refusals,
    errorText: getFileErrorText(t, picking.error),
    pickFiles: () => {
      if (!picking.isPending) picking.mutate(undefined, { onSuccess: handleSuccess });
    },
  };
}
