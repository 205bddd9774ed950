import { type ReactElement, useEffect, useRef } from 'react';
import { showMirror } from '../../../cobrowse/frame';
import type { CobrowseMirrorProps } from './CobrowsePage.types';

export function CobrowseMirror({
  mirror,
  title,
  url,
  labels,
}: CobrowseMirrorProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  useEffect(
    () => showMirror(container.current!, title, mirror, url, labels),
    [mirror, title, url, labels],
  );
  return <div ref={container} style={fill} />;
}

const fill = { height: '100%' };
