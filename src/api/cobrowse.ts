import { RECORDER_PATH } from '../../protocol/cobrowse/mirrorPages';
import { http } from './client';

/** GET /cobrowse/recorder.js. From the server, so that tablets and browsers run one version. */
export async function fetchRecorder(): Promise<string> {
  const { data } = await http.get<string>(RECORDER_PATH, {
    responseType: 'text',
  });
  return data;
}
