import type { Point } from '../../protocol/pointing';
import type { ServerConnection } from '../callStore';

/** How long the question about a photo stands. */
export const PHOTO_PATIENCE_MS = 60_000;

/** Hears each point, for the stage of the person in seat `selfId`. */
export function onPoint(
  server: ServerConnection,
  selfId: string,
  listener: (point: Point) => void,
): () => void {
  return server.on('point', ({ ownerId, x, y, byName }) =>
    listener({ ownerId, x, y, byName, own: ownerId === selfId }),
  );
}
