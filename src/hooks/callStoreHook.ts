import { useSyncExternalStore } from 'react';
import type { CallStore } from '../../client/callStore';
import type { Connection } from '../../client/connection';
import type { Seat } from '../../protocol/events';
import { useConnection } from './useConnection';

/** A hook that gives a panel's button, body and presence the same store, for one call. */
export function callStoreHook<Store extends CallStore<unknown>>(
  create: (connection: Connection, seat: Seat) => Store,
): (seat: Seat) => Store {
  const latest = new WeakMap<Connection, { key: string; store: Store }>();
  return function useCallStore(seat) {
    const connection = useConnection();
    const key = `${seat.session.id} ${seat.id}`;
    if (latest.get(connection)?.key !== key) {
      latest.set(connection, { key, store: create(connection, seat) });
    }
    const { store } = latest.get(connection)!;
    useSyncExternalStore(store.subscribe, () => store.state);
    return store;
  };
}
