import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
} from 'react';
import { type PdfViewer, showPdf } from '../../../pdf/viewer';
import type { PdfViewProps } from './PdfView.types';

export function PdfView({
  uri,
  title,
  page,
  scroll,
  onLoad,
  onTurn,
  onError,
}: PdfViewProps): ReactElement {
  const frame = useRef<HTMLDivElement>(null);
  const viewer = useRef<PdfViewer>(null);
  const loaded = useEffectEvent(onLoad);
  const scrolled = useEffectEvent(onTurn);
  const failed = useEffectEvent(onError);

  useEffect(() => {
    viewer.current = showPdf(frame.current!, {
      url: uri,
      onLoad: pages => loaded(pages),
      onScroll: (onPage, down) => scrolled(onPage, down),
      onError: refusal => failed(refusal),
    });
    return viewer.current.close;
  }, [uri]);
  useEffect(() => viewer.current?.turnTo(page, scroll), [uri, page, scroll]);

  return (
    <div
      ref={frame}
      role="document"
      aria-label={title}
      tabIndex={0}
      style={style}
    />
  );
}

const style: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflowY: 'auto',
  outlineOffset: -2,
};
