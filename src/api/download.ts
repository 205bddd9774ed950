import { codeOf } from '../../client/refusals';
import { downloadFile } from '../platform/files/fileDownload';
import { saveFile } from '../platform/files/filePicker';
import type { LocalFile } from '../platform/files/types';
import { accessToken, serverUrl } from './client';

/** Copies the answer to a GET to this device. A token that has run out is renewed once. */
export async function download(path: string, name: string): Promise<LocalFile> {
  const url = serverUrl() + path;
  try {
    return await downloadFile(url, await accessToken(), name);
  } catch (error) {
    if (codeOf(error) === 'unauthenticated') {
      return downloadFile(url, await accessToken(true), name);
    }
    throw error;
  }
}

/** Lets the agent keep the answer to a GET as a file, and leaves no other copy. */
export async function saveDownload(
  path: string,
  name: string,
  mediaType: string,
): Promise<void> {
  const file = await download(path, name);
  await saveFile(file.uri, name, mediaType).finally(file.erase);
}
