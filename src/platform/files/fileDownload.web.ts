import { fetchFile } from '../../../client/files';
import type { DownloadFile } from './types';

export const downloadFile: DownloadFile = async (url, token) => {
  const uri = URL.createObjectURL(await fetchFile(url, token));
  return { uri, erase: () => URL.revokeObjectURL(uri) };
};
