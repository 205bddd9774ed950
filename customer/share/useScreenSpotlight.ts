import { useEffect } from 'preact/hooks';
import { CallSpotlight } from '../../client/spotlight';
import { useMediaState } from '../../media/stage/useMediaState';
import { engine } from '../engine';
import type { PanelProps } from '../panels/contract';
import { useCallStore } from '../panels/useCallStore';

/** Tells the call of this person's screen, and makes room for another's. */
export function useScreenSpotlight({
  connection,
  seat,
  setScreenLeads,
}: Pick<PanelProps, 'connection' | 'seat' | 'setScreenLeads'>): void {
  const spotlight = useCallStore(
    () => new CallSpotlight(connection, seat, 'screen'),
  );
  const { tiles, screen } = useMediaState(engine);
  const watching = spotlight.isWatching(tiles);

  useEffect(() => spotlight.setSharingScreen(!!screen), [spotlight, screen]);
  useEffect(() => spotlight.setSeen(watching), [spotlight, watching]);
  useEffect(() => setScreenLeads(watching), [setScreenLeads, watching]);
}
