const REPORT_EVERY_MS = 150;
/** Whoever is scrolling is not pulled about by the echo of where they just were. */
const OWN_FOR_MS = 400;

export type SharedScroll = {
  /** Goes where the call is, from 0 to 1. A new page overrules this person's own scrolling. */
  follow(fraction: number, newPage: boolean): void;
  /** Call when the frame or its content has changed size. */
  restore(): void;
  stop(): void;
};

/** Reports this person's scrolling of `frame`, and never that which only followed. */
export function sharedScroll(
  frame: HTMLElement,
  report: (fraction: number) => void,
): SharedScroll {
  let fraction = 0;
  let placedAt = 0;
  let reporting: ReturnType<typeof setTimeout> | undefined;
  let owning: ReturnType<typeof setTimeout> | undefined;
  let shared = 0;
  const range = (): number => frame.scrollHeight - frame.clientHeight;

  function restore(): void {
    frame.scrollTop = fraction * range();
    placedAt = frame.scrollTop;
  }

  function settle(): void {
    clearTimeout(reporting);
    clearTimeout(owning);
    reporting = owning = undefined;
    fraction = shared;
    restore();
  }

  function onScroll(): void {
    // A frame that shrinks its range moves the scroll itself.
    if (
      range() <= 0 ||
      Math.abs(frame.scrollTop - Math.min(placedAt, range())) < 1
    ) {
      return;
    }
    placedAt = frame.scrollTop;
    fraction = shared = Math.min(1, Math.max(0, placedAt / range()));
    clearTimeout(owning);
    owning = setTimeout(settle, OWN_FOR_MS);
    reporting ??= setTimeout(() => {
      reporting = undefined;
      report(fraction);
    }, REPORT_EVERY_MS);
  }

  frame.addEventListener('scroll', onScroll);
  return {
    follow(to, newPage) {
      shared = to;
      if (newPage || !owning) {
        settle();
      }
    },
    restore,
    stop() {
      clearTimeout(reporting);
      clearTimeout(owning);
      frame.removeEventListener('scroll', onScroll);
    },
  };
}
