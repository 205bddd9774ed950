import BlobUtil from 'react-native-blob-util';
import { refusalIn } from '../../client/replies';
import { Refusal } from '../../protocol/errors';
import type { DownloadFile } from './sharing.types';

export const downloadFile: DownloadFile = async (url, token, type) => {
  // iOS wants an extension on an image's path, and then goes by its content.
  const appendExt = type === 'pdf' ? 'pdf' : 'jpg';
  const response = await BlobUtil.config({ fileCache: true, appendExt })
    .fetch('GET', url, { Authorization: `Bearer ${token}` })
    .catch(() => {
      throw new Refusal('unreachable');
    });
  if (response.info().status !== 200) {
    const body: unknown = await response.json().catch(() => null);
    response.flush();
    throw refusalIn(response.info().status, body);
  }
  return { uri: `file://${response.path()}`, erase: () => response.flush() };
};
