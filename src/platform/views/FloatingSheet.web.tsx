import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { type FloatingSheetProps, SLIDE_MS } from './FloatingSheet.types';

/** The browser's own animation spares the page the tablet's animation and gesture libraries. */
export function FloatingSheet({
  bottomInset,
  sideInset,
  children,
}: FloatingSheetProps): ReactElement {
  const sheet = useRef<HTMLDivElement>(null);
  useLayoutEffect(() => {
    if (!matchMedia('(prefers-reduced-motion)').matches) {
      sheet.current?.animate(
        { transform: ['translateY(100%)', 'none'] },
        { duration: SLIDE_MS, easing: 'ease-out' },
      );
    }
  }, []);
  const place = { bottom: bottomInset, left: sideInset, right: sideInset };
  return (
    <div ref={sheet} style={{ ...style, ...place }}>
      {children}
    </div>
  );
}

// Fixed, so that focusing it while it slides in scrolls nothing.
const style = { position: 'fixed', pointerEvents: 'auto' } as const;
