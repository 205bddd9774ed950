import {
  errorCodes,
  isErrorWithCode,
  pick,
  saveDocuments,
  types,
} from '@react-native-documents/picker';
import type { PickFile, SaveFile } from './types';

function unlessCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

export const pickFile: PickFile = () =>
  pick({ type: [types.pdf, types.images] }).then(([{ uri, name, size }]) => {
    // The server goes by the content, but Android sends no part without a type.
    const part = { uri, name: 'upload', type: 'application/octet-stream' };
    return { name: name ?? '', size: size ?? 0, part };
  }, unlessCancelled);

export const saveFile: SaveFile = async (uri, fileName, mimeType) => {
  const saved = await saveDocuments({
    sourceUris: [uri],
    fileName,
    mimeType,
    copy: true,
  }).catch(unlessCancelled);
  if (saved?.[0].error) {
    throw new Error(saved[0].error);
  }
};
