import { useLayoutEffect, useState } from 'preact/hooks';
import type { MediaState } from '../../protocol/media';
import type { MediaEngine, Scene } from '../MediaEngine';

export function useScene(engine: MediaEngine): Scene {
  const [, setScene] = useState(engine.scene);
  useLayoutEffect(() => {
    setScene(engine.scene);
    return engine.subscribe(() => setScene(engine.scene));
  }, [engine]);
  return engine.scene;
}

export function useMediaState(engine: MediaEngine): MediaState {
  return useScene(engine).state;
}
