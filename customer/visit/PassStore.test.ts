import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { PassStore } from './PassStore';

function storage() {
  const items = new Map<string, string>();
  return {
    getItem: (key: string) => items.get(key) ?? null,
    setItem: (key: string, value: string) => items.set(key, value),
    removeItem: (key: string) => items.delete(key),
  };
}

const first = { id: 'first', token: 'a' };
const second = { id: 'second', token: 'b' };
const store = new PassStore('clinic');

function openTab(localStorage = storage()) {
  const tab = { localStorage, sessionStorage: storage() };
  vi.stubGlobal('window', tab);
  return tab;
}

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('another tab is offered the pass until the place in the queue would have lapsed', () => {
  const { localStorage } = openTab();
  store.keep(first);
  openTab(localStorage);
  vi.advanceTimersByTime(3 * 60_000);
  expect(store.ofThisTab()).toBeNull();
  expect(store.ofAnyTab()).toMatchObject(first);
  expect(new PassStore('bank').ofAnyTab()).toBeNull();

  vi.advanceTimersByTime(61_000);
  expect(store.ofAnyTab()).toBeNull();
});

test("one call's ending leaves the pass of a call in another tab", () => {
  const tab = openTab();
  store.keep(first);
  openTab(tab.localStorage);
  store.keep(second);
  vi.stubGlobal('window', tab);
  store.forget(first);
  expect(store.ofThisTab()).toBeNull();
  expect(store.ofAnyTab()).toMatchObject(second);
});

test('blocked storage keeps nothing and breaks nothing', () => {
  const blocked = () => {
    throw new DOMException('Access is denied', 'SecurityError');
  };
  vi.stubGlobal('window', new Proxy({}, { get: blocked }));
  store.keep(first);
  expect(store.ofThisTab()).toBeNull();
});

test('a Stop that the server has not heard is known after a reload and in another tab, for that call alone', () => {
  const { localStorage } = openTab();
  store.keep(first);
  store.unsentStop(first, 'call').isPending = true;
  store.keep({ ...first, muted: true });
  expect(store.unsentStop(first, 'call').isPending).toBe(true);
  expect(store.unsentStop(first, 'next call').isPending).toBe(false);

  openTab(localStorage);
  const resumed = store.ofAnyTab()!;
  const stop = store.unsentStop(resumed, 'call');
  expect(stop.isPending).toBe(true);
  stop.isPending = false;
  store.keep(resumed);
  expect(store.unsentStop(first, 'call').isPending).toBe(false);
  expect(store.ofThisTab()).toMatchObject({ muted: true });
});
