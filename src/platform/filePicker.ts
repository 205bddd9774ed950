import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { PickFile } from './sharing.types';

export const pickFile: PickFile = async () => {
  try {
    const [{ uri, name, size }] = await pick({
      type: [types.pdf, types.images],
    });
    // The server goes by the content, but Android sends no part without a type.
    const part = { uri, name: 'upload', type: 'application/octet-stream' };
    return { name: name ?? '', size: size ?? 0, part };
  } catch (error) {
    if (
      isErrorWithCode(error) &&
      error.code === errorCodes.OPERATION_CANCELED
    ) {
      return null;
    }
    throw error;
  }
};
