import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';

import { createPickedPath, type DocumentPicker, type PickedFile } from '../pickers';
import { importFile, runWrite } from './fileSystem';
import { createUuid } from './uuid';

async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: createUuid() }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') throw new Error(`Cannot copy uri ${uri}: ${copy.copyError}`);
  return copy.localUri;
}

async function importDocument(
  document: DocumentPickerResponse,
  directory: string,
): Promise<PickedFile> {
  const name = document.name ?? '';
  const path = createPickedPath(directory, createUuid(), name);
  const cacheUri = await runWrite(path, () => copyToCache(document.uri), document.size ?? 0);
  return { path, name, sizeBytes: await importFile(cacheUri, path) };
}

export const documentPicker: DocumentPicker = {
  async pickFiles({ directory, allowsMultiple }) {
    try {
      const documents = await pick({ mode: 'import', allowMultiSelection: allowsMultiple });
      return await Promise.all(documents.map((document) => importDocument(document, directory)));
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return [];
      throw error;
    }
  },
};
