import { BRIDGE_PATH } from '../../protocol/cobrowseBridge';
import { http } from './client';

/** GET /cobrowse/bridge.js. From the server, so that tablets and browsers run one version. */
export async function fetchBridge(): Promise<string> {
  const { data } = await http.get<string>(BRIDGE_PATH, {
    responseType: 'text',
  });
  return data;
}
