/** The Navigation API's event, which TypeScript's DOM types lack. */
type NavigateEvent = Event & {
  destination: { url: string; sameDocument: boolean };
  navigationType: 'push' | 'replace' | 'reload' | 'traverse';
  downloadRequest: string | null;
  formData: FormData | null;
};

export type Departure = {
  url: URL;
  /** The site says that this one cannot end in a frame. */
  needsWholeTab: boolean;
};

export type DepartureHandlers = {
  /** Takes over from a link. */
  link(departure: Departure): void;
  /** Names the window that a form is sent to. */
  form(departure: Departure): string;
  /** Any other GET, as by a script. True takes it over. */
  other(url: URL): boolean;
};

const THIS_TAB = ['', '_self', '_parent', '_top'];

function departureOf(
  from: Element,
  address: string,
  target: string | null,
): Departure | null {
  const { baseURI, head } = from.ownerDocument;
  const url = new URL(address, baseURI);
  const name =
    target ?? head.querySelector('base[target]')?.getAttribute('target') ?? '';
  return /^https?:$/.test(url.protocol) && THIS_TAB.includes(name.toLowerCase())
    ? { url, needsWholeTab: !!from.closest('[data-video-desk="whole-tab"]') }
    : null;
}

function isPlainClick(event: MouseEvent): boolean {
  const { defaultPrevented, ctrlKey, metaKey, shiftKey, altKey } = event;
  return !(defaultPrevented || ctrlKey || metaKey || shiftKey || altKey);
}

function followLink(
  page: Window,
  event: MouseEvent,
  handlers: DepartureHandlers,
): void {
  const link = (event.composedPath() as Partial<Element>[]).find(node =>
    node.matches?.('a[href], area[href]'),
  ) as Element | undefined;
  if (!link || link.hasAttribute('download') || !isPlainClick(event)) {
    return;
  }
  const departure = departureOf(
    link,
    link.getAttribute('href') ?? '',
    link.getAttribute('target'),
  );
  const [here] = page.location.href.split('#');
  if (departure && !departure.url.href.startsWith(`${here}#`)) {
    event.preventDefault();
    handlers.link(departure);
  }
}

/** The browser still sends the form, so its encoding, files and cookies are as ever. */
function aimForm(event: SubmitEvent, handlers: DepartureHandlers): void {
  const form = event.target as HTMLFormElement;
  const { submitter } = event;
  const read = (name: string): string | null =>
    submitter?.getAttribute(`form${name}`) ?? form.getAttribute(name);
  const target = read('target');
  const departure = departureOf(
    form,
    read('action') || form.ownerDocument.URL,
    target,
  );
  if (!departure || event.defaultPrevented || read('method') === 'dialog') {
    return;
  }
  const [owner, attribute] = submitter?.hasAttribute('formtarget')
    ? [submitter, 'formtarget']
    : [form, 'target'];
  owner.setAttribute(attribute, handlers.form(departure));
  setTimeout(() =>
    target === null
      ? owner.removeAttribute(attribute)
      : owner.setAttribute(attribute, target),
  );
}

/** Hears of each way that a page is about to be left, after the page's own scripts have had their say. */
export function watchDepartures(
  page: Window,
  handlers: DepartureHandlers,
  signal: AbortSignal,
): void {
  page.addEventListener('click', event => followLink(page, event, handlers), {
    signal,
  });
  page.addEventListener('submit', event => aimForm(event, handlers), {
    signal,
  });
  (page as { navigation?: EventTarget }).navigation?.addEventListener(
    'navigate',
    event => {
      const { destination, navigationType, downloadRequest, formData } =
        event as NavigateEvent;
      if (
        ['push', 'replace'].includes(navigationType) &&
        !destination.sameDocument &&
        downloadRequest === null &&
        !formData &&
        handlers.other(new URL(destination.url))
      ) {
        event.preventDefault();
      }
    },
    { signal },
  );
}
