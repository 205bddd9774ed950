import { assertUploadable } from '../../client/files';
import { request } from '../http';

export async function upload(
  { token, sessionId }: { token: string; sessionId: string },
  file: File,
): Promise<void> {
  assertUploadable(file.size);
  const body = new FormData();
  body.append('file', file);
  await request('POST', `/sessions/${sessionId}/uploads`, { token, body });
}
