import type { Notice } from '../../protocol/cobrowse/mirror';
import { type Host, localAddress, realAddress } from './host';
import { holdsSecret } from './masks';

/** The parts of the Navigation API in use here. Older Safari and Firefox have none of it. */
type NavigateEvent = Event & {
  destination: { url: string; sameDocument: boolean };
  navigationType: string;
  formData: FormData | null;
  downloadRequest: string | null;
};
const { navigation } = window as { navigation?: EventTarget };

export type Departures = {
  /** Another page of this site has begun to load. */
  leaving(replace: boolean): void;
  open(url: string, replace: boolean): void;
  blocked(notice: Notice): void;
};

const STAYS_PUT = /^(javascript|blob|data|about):/i;
const withoutHash = (url: string): string => url.replace(/#.*/, '');

const isWithinPage = (url: string): boolean =>
  url.includes('#') && withoutHash(url) === withoutHash(location.href);

/** The one address on another site that the host has asked for. */
let commanded: string | undefined;

export function load(url: string): void {
  const onlyScrolls = isWithinPage(url);
  commanded = url;
  location.replace(url);
  if (onlyScrolls) {
    location.reload();
  }
}

function linkIn(event: Event): HTMLAnchorElement | undefined {
  return event
    .composedPath()
    .find(
      (node): node is HTMLAnchorElement =>
        (node instanceof HTMLAnchorElement ||
          node instanceof HTMLAreaElement) &&
        node.hasAttribute('href'),
    );
}

/** Points a new-window link or form at this page. False if it is meant for a frame inside it. */
function keepInPage(element: Element, attribute = 'target'): boolean {
  const target =
    element.getAttribute(attribute) ?? document.querySelector('base')?.target;
  if (
    target &&
    document.getElementsByName(target)[0]?.matches('iframe, frame')
  ) {
    return false;
  }
  if (target) {
    element.setAttribute(attribute, '_self');
  }
  return true;
}

/** Attributes, because a field named `action` or `method` hides the form's own property. */
function formSetting({ target, submitter }: SubmitEvent, name: string): string {
  return (
    submitter?.getAttribute(`form${name}`) ??
    (target as HTMLFormElement).getAttribute(name) ??
    ''
  );
}

function addressOf(event: SubmitEvent): string {
  const url = new URL(
    formSetting(event, 'action') || location.href,
    document.baseURI,
  );
  const fields = new FormData(event.target as HTMLFormElement, event.submitter);
  url.search = String(new URLSearchParams(fields as never));
  return url.href;
}

/** Lets the page move within its site, and hands every other move to the host. */
export function watchDepartures(host: Host, on: Departures): void {
  const isRelayed = host.site !== location.origin;
  const isLocal = (url: string): boolean =>
    url.startsWith(`${location.origin}/`);

  function depart(event: Event, url: string, replace: boolean): void {
    if (STAYS_PUT.test(url) || url === commanded) {
      return;
    }
    if (isLocal(url)) {
      on.leaving(replace);
      return;
    }
    event.preventDefault();
    const local = localAddress(host, url);
    if (isLocal(local)) {
      setTimeout(() => location[replace ? 'replace' : 'assign'](local));
    } else {
      on.open(url, replace);
    }
  }

  function block(event: Event, notice: Notice): void {
    event.preventDefault();
    on.blocked(notice);
  }

  function onClick(event: Event): void {
    const link = linkIn(event);
    const url = link?.href ?? '';
    const isDownload = link?.hasAttribute('download') && isLocal(url);
    if (!event.defaultPrevented && !isWithinPage(url) && !isDownload) {
      depart(event, url, false);
    }
  }

  function onSubmit(event: SubmitEvent): void {
    const method = formSetting(event, 'method').toLowerCase();
    if (event.defaultPrevented || method === 'dialog') {
      return;
    }
    const url = addressOf(event);
    if (method === 'post') {
      if (isRelayed || !isLocal(url)) {
        block(event, 'form_post');
      }
    } else if (holdsSecret(event.target as HTMLFormElement)) {
      // The secret would become part of an address that everyone is shown.
      block(event, 'form_secret');
    } else if (!navigation) {
      depart(event, url, false);
    }
  }

  /** Runs after the page's own handlers, so that its router has the first say. */
  function afterPage<Seen extends Event>(
    event: Seen,
    handle: (event: Seen) => void,
  ): void {
    const done = new AbortController();
    addEventListener(event.type, seen => seen === event && handle(event), done);
    setTimeout(() => done.abort());
  }

  addEventListener(
    'click',
    event => {
      const link = linkIn(event);
      if (link && keepInPage(link)) {
        afterPage(event, onClick);
      }
    },
    true,
  );
  addEventListener(
    'submit',
    event => {
      if (keepInPage(event.target as Element)) {
        afterPage(event, onSubmit);
      }
    },
    true,
  );

  navigation?.addEventListener('navigate', event => {
    const { destination, navigationType, formData, downloadRequest } =
      event as NavigateEvent;
    if (formData && (isRelayed || !isLocal(destination.url))) {
      block(event, 'form_post');
    } else if (!destination.sameDocument && downloadRequest === null) {
      depart(event, destination.url, navigationType !== 'push');
    }
  });

  window.open = url => {
    if (url) {
      const { href } = new URL(url, document.baseURI);
      const local = localAddress(host, href);
      if (isLocal(local)) {
        location.assign(local);
      } else {
        on.open(href, false);
      }
    }
    return null;
  };
}

/** Calls back whenever the address may have changed within this document. */
export function watchAddress(
  host: Host,
  changed: (replace: boolean) => void,
): void {
  for (const method of ['pushState', 'replaceState'] as const) {
    const original = history[method].bind(history);
    history[method] = (state, unused, url) => {
      original(state, unused, url && localAddress(host, String(url)));
      changed(method === 'replaceState');
    };
  }
  addEventListener('popstate', () => changed(false));
  addEventListener('hashchange', () => changed(false));
  navigation?.addEventListener('currententrychange', event =>
    changed((event as NavigateEvent).navigationType === 'replace'),
  );
}

const ROUTER_GRACE_MS = 800;
let routerCheck = 0;

/** Shows another route as the Back button would, and reloads a page whose router ignores that. */
export function route(host: Host, url: string): void {
  const local = localAddress(host, url);
  if (realAddress(host, location.href) === url) {
    return;
  }
  if (isWithinPage(local)) {
    location.replace(local);
    return;
  }
  const { pathname, hash, href: oldURL } = location;
  history.replaceState(null, '', local);
  clearTimeout(routerCheck);
  if (location.pathname !== pathname) {
    routerCheck = window.setTimeout(() => location.reload(), ROUTER_GRACE_MS);
    new MutationObserver((_changes, observer) => {
      clearTimeout(routerCheck);
      observer.disconnect();
    }).observe(document.body, {
      childList: true,
      subtree: true,
      attributes: true,
      characterData: true,
    });
  }
  dispatchEvent(new PopStateEvent('popstate', { state: null }));
  if (location.hash !== hash) {
    dispatchEvent(new HashChangeEvent('hashchange', { oldURL, newURL: local }));
  }
}
