import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PickedFile } from '../../device/pickers';
import { useDevice } from '../../state/appServices';
import { useCurrentMemberId, useSyncEngine } from '../../sync/hooks';
import { PICKED_DIRECTORY } from '../../transfers/transferStore';
import { getFileErrorText } from '../files/failureText';
import { useErrorText } from '../sync/useErrorText';
import {
  importFile,
  type DateOrder,
  type ImportRefusal,
  type ImportRequest,
  type ImportSummary,
} from './importFile';

export type ImportStep =
  | { name: 'instructions' | 'checking' | 'check_failed' }
  | { name: 'refused'; refusal: ImportRefusal }
  | { name: 'preview' | 'result'; summary: ImportSummary };

export interface ImportFlow {
  step: ImportStep;
  fileName: string | undefined;
  errorText: string | undefined;
  isPicking: boolean;
  isImporting: boolean;
  pickFile(): void;
  /** Previews the same file again, with the previous date order by default. */
  checkFile(dateOrder?: DateOrder): void;
  startImport(): void;
}

type Selection = Pick<ImportRequest, 'file' | 'dateOrder'>;

export function useImport(): ImportFlow {
  const { t } = useTranslation();
  const { documentPicker, files } = useDevice();
  const engine = useSyncEngine();
  const memberId = useCurrentMemberId();

  const checking = useMutation({
    async mutationFn(selection: Selection) {
      // Rows can match a book that is still queued only once the server has it.
      await engine.syncNow();
      return importFile(engine.api, files, { ...selection, memberId, isDryRun: true });
    },
  });
  const selection = checking.variables;

  const importing = useMutation({
    mutationFn: (confirmed: Selection) =>
      importFile(engine.api, files, { ...confirmed, memberId, isDryRun: false }),
    onSuccess: (_reply, { file }) => removeFile(file),
    // The server may have saved the rows even if its reply was lost.
    onSettled: () => void engine.syncNow(),
  });

  const picking = useMutation({
    mutationFn: () =>
      documentPicker.pickFiles({ directory: PICKED_DIRECTORY, allowsMultiple: false }),
    onSuccess([file]) {
      if (!file) return;
      if (selection) removeFile(selection.file);
      importing.reset();
      checking.mutate({ file });
    },
  });

  /** A copy that is left behind is removed at the next launch. */
  function removeFile(file: PickedFile): void {
    files.remove(file.path).catch(console.warn);
  }

  function getStep(): ImportStep {
    const reply = importing.data ?? checking.data;
    if (reply?.refusal) return { name: 'refused', refusal: reply.refusal };
    if (reply?.summary) {
      return { name: importing.isSuccess ? 'result' : 'preview', summary: reply.summary };
    }
    if (checking.isIdle) return { name: 'instructions' };
    return { name: checking.isError ? 'check_failed' : 'checking' };
  }

  const requestErrorText = useErrorText(importing.error ?? checking.error);
  return {
    step: getStep(),
    fileName: selection?.file.name,
    errorText: getFileErrorText(t, picking.error) ?? requestErrorText,
    isPicking: picking.isPending,
    isImporting: importing.isPending,
    pickFile: () => picking.mutate(),
    checkFile(dateOrder = selection?.dateOrder) {
      picking.reset();
      if (selection) checking.mutate({ file: selection.file, dateOrder });
    },
    startImport() {
      picking.reset();
      if (selection) importing.mutate(selection);
    },
  };
}
