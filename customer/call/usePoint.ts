import { useEffect, useState } from 'preact/hooks';
import type { Connection } from '../../client/connection';
import { onPoint } from '../../client/share/pointing';
import type { Point } from '../../protocol/pointing';

export function usePoint(
  connection: Connection,
  seatId?: string,
): Point | null {
  const [point, setPoint] = useState<Point | null>(null);
  useEffect(
    () => (seatId ? onPoint(connection, seatId, setPoint) : undefined),
    [connection, seatId],
  );
  return point;
}
