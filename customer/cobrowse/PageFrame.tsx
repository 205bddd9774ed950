import type { ComponentChildren, JSX } from 'preact';
import { useEffect, useLayoutEffect, useRef, useState } from 'preact/hooks';
import type { Cobrowsing } from '../../client/cobrowse/cobrowsing';
import { contentOf, scaleToFit } from '../../client/cobrowse/view';
import { mirrorLabels } from '../../client/cobrowse/wording';
import { showMirror, showPage } from '../../cobrowse/frame';
import type { Viewport } from '../../protocol/cobrowse';
import { t } from './strings';

type Props = {
  cobrowsing: Cobrowsing;
  viewport: Viewport;
  ownsViewport: boolean;
  covered: boolean;
  /** Drawn over the page, since taking room from it would lay it out anew for everyone. */
  children: ComponentChildren;
};

export function PageFrame({
  cobrowsing,
  viewport,
  ownsViewport,
  covered,
  children,
}: Props): JSX.Element {
  const outer = useRef<HTMLDivElement>(null);
  const inner = useRef<HTMLDivElement>(null);
  const [room, setRoom] = useState<Viewport | null>(null);

  useLayoutEffect(() => {
    const sizes = new ResizeObserver(([entry]) => {
      const { width, height } = entry!.contentRect;
      // A closed panel measures nothing, and keeps its last size.
      if (width > 0 && height > 0) {
        setRoom({ width, height });
      }
    });
    sizes.observe(outer.current!);
    return () => sizes.disconnect();
  }, []);

  const content = contentOf(cobrowsing.state);
  const viewerUrl = content?.kind === 'mirror' ? content.url : null;
  useLayoutEffect(() => {
    const { page, mirror } = cobrowsing;
    if (viewerUrl) {
      return showMirror(
        inner.current!,
        t('page'),
        mirror,
        viewerUrl,
        mirrorLabels({ t }),
      );
    }
    return content?.key ? showPage(inner.current!, t('page'), page) : undefined;
  }, [cobrowsing, content?.key, viewerUrl]);

  useEffect(
    () => cobrowsing.offerRoom(ownsViewport ? room : null),
    [cobrowsing, ownsViewport, room],
  );

  const style = {
    width: `${viewport.width}px`,
    height: `${viewport.height}px`,
    scale: String(room ? scaleToFit(viewport, room) : 1),
  };
  return (
    <div ref={outer} class="cobrowse-room">
      <div ref={inner} class="cobrowse-page" style={style} inert={covered} />
      {children}
    </div>
  );
}
