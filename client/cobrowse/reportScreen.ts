import type { Viewport } from '../../protocol/cobrowse';
import { cobrowseLimits } from '../../protocol/cobrowse/place';
import type { Connection } from '../connection';
import type { CobrowseView } from './view';

const clamp = (
  value: number,
  { min, max }: { min: number; max: number },
): number => Math.min(max, Math.max(min, Math.floor(value)));

/** Tells the server whatever it has wrong about this screen. Only the viewport's owner has a `room`. */
export function reportScreen(
  connection: Connection,
  selfId: string,
  { shared, viewers, viewing }: CobrowseView,
  room: Viewport | null,
): void {
  if (!shared) {
    return;
  }
  if (viewers[selfId] !== viewing) {
    connection.send('cobrowse.status', { viewing });
  }
  if (room) {
    const width = clamp(room.width, cobrowseLimits.width);
    const height = clamp(room.height, cobrowseLimits.height);
    if (width !== shared.viewport.width || height !== shared.viewport.height) {
      connection.send('cobrowse.viewport', { width, height });
    }
  }
}
