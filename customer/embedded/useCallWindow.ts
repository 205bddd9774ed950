import { useLayoutEffect } from 'preact/hooks';
import type { CallState } from '../../protocol/button';
import type { PanelSet } from '../panels/usePanels';
import { site } from './site';

/** Keeps the window around an embedded call told of one fact. */
export function useToldToWindow<Key extends keyof CallState>(
  key: Key,
  value: CallState[Key],
): void {
  useLayoutEffect(
    () => site?.tell({ type: 'state', change: { [key]: value } }),
    [key, value],
  );
}

/** The window grows for a panel. Made small, it closes the panel, which nobody could read there. */
export function useCallWindow(live: boolean, { all, open }: PanelSet): void {
  useToldToWindow('live', live);
  useToldToWindow('panel', open?.size ?? null);
  useLayoutEffect(() => {
    const stopListening = site?.listen(({ type }) => {
      if (type === 'minimised') {
        all.forEach(({ handles }) => handles.hide());
      }
    });
    return () => {
      stopListening?.();
      site?.tell({ type: 'state', change: { live: false, panel: null } });
    };
  }, [all]);
}
