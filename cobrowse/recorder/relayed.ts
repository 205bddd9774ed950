import { type Host, localAddress } from './host';

function memoryStorage(): Storage {
  const items = new Map<string, string>();
  return {
    get length() {
      return items.size;
    },
    key: index => [...items.keys()][index] ?? null,
    getItem: key => items.get(key) ?? null,
    setItem(key, value) {
      items.set(key, String(value));
    },
    removeItem(key) {
      items.delete(key);
    },
    clear: () => items.clear(),
  };
}

/** Where third-party storage is blocked, merely naming it throws, and many apps stop there. */
export function standInForStorage(): void {
  for (const name of ['localStorage', 'sessionStorage'] as const) {
    try {
      window[name].getItem('');
    } catch {
      Object.defineProperty(window, name, { value: memoryStorage() });
    }
  }
}

/** A relayed page that names its own site in full would be refused by it as another origin. */
export function relayOwnRequests(host: Host): void {
  const { fetch } = window;
  window.fetch = (input, init) =>
    fetch(
      input instanceof Request ? input : localAddress(host, String(input)),
      init,
    );
  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function (
    this: XMLHttpRequest,
    method: string,
    url: string | URL,
    ...rest: unknown[]
  ): void {
    Reflect.apply(open, this, [
      method,
      localAddress(host, String(url)),
      ...rest,
    ]);
  };
}
