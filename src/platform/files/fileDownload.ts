import BlobUtil from 'react-native-blob-util';
import { refusalIn } from '../../../client/refusals';
import { Refusal } from '../../../protocol/errors';
import type { DownloadFile } from './types';

export const downloadFile: DownloadFile = async (url, token, name) => {
  // iOS saves a file under the name that it has here.
  const path = `${BlobUtil.fs.dirs.CacheDir}/${name}`;
  const response = await BlobUtil.config({ path })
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
