import { type ReactElement, useEffect, useRef } from 'react';
import { showPage } from '../../../cobrowse/frame';
import type { CobrowsePageProps } from './CobrowsePage.types';

export function CobrowsePage({ page, title }: CobrowsePageProps): ReactElement {
  const container = useRef<HTMLDivElement>(null);
  useEffect(() => showPage(container.current!, title, page), [page, title]);
  return <div ref={container} style={fill} />;
}

const fill = { height: '100%' };
