import { type ReactElement, useEffect, useRef } from 'react';
import { FrameSurface } from '../../cobrowse/frame';
import type { CobrowsePageProps } from './CobrowsePage.types';

export function CobrowsePage({ page, title }: CobrowsePageProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const surface = new FrameSurface(container.current!, title, page);
    page.attach(surface);
    return () => {
      page.attach(null);
      surface.close();
    };
  }, [page, title]);
  return <div ref={container} style={fill} />;
}

const fill = { height: '100%' };
