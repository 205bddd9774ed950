import { assertUploadable } from '../../client/files';
import { takePhoto } from '../../media/capture/photo';
import { request } from '../http';
import { t } from './strings';

type Call = { token: string; sessionId: string };

export async function upload(
  { token, sessionId }: Call,
  file: File,
): Promise<void> {
  assertUploadable(file.size);
  const body = new FormData();
  body.append('file', file);
  await request('POST', `/sessions/${sessionId}/uploads`, { token, body });
}

export async function sendPhoto(
  call: Call,
  camera: MediaStreamTrack | null,
): Promise<void> {
  const title = t('photo.title', {
    time: new Date().toTimeString().slice(0, 8),
  });
  await upload(call, new File([await takePhoto(camera)], `${title}.jpg`));
}
