import { assertUploadable } from '../../client/files';
import { pickFile } from '../platform/files/filePicker';
import type { PickedFile } from '../platform/files/types';
import { http } from './client';

const TIMEOUT_MS = 5 * 60_000;

/** Null if the agent chose nothing. A file that is too large is refused at once. */
export async function pickUpload(): Promise<PickedFile | null> {
  const file = await pickFile();
  assertUploadable(file?.size ?? 0);
  return file;
}

export async function upload(
  path: string,
  file: PickedFile,
  { title, signal }: { title?: string; signal?: AbortSignal } = {},
): Promise<void> {
  const form = new FormData();
  if (title) {
    form.append('title', title);
  }
  form.append('file', file.part as Blob);
  await http.postForm(path, form, { timeout: TIMEOUT_MS, signal });
}
