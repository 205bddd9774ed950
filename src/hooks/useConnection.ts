import { createContext, useContext, useEffect, useState } from 'react';
import type { Connection } from '../../client/connection';
import type { Events } from '../../protocol/events';
import { useLatest } from './useLatest';

export const ConnectionContext = createContext<Connection | null>(null);

/** The socket to the server: one object for as long as the agent is signed in. */
export function useConnection(): Connection {
  return useContext(ConnectionContext)!;
}

export function useServerEvent<Name extends keyof Events>(
  name: Name,
  listener: (data: Events[Name]) => void,
): void {
  const connection = useConnection();
  const latest = useLatest(listener);
  useEffect(
    () => connection.on(name, data => latest.current(data)),
    [connection, name, latest],
  );
}

const TICK_MS = 1000;

/** The server's clock. The caller renders again once a second. */
export function useNow(): number {
  const connection = useConnection();
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks(ticks => ticks + 1), TICK_MS);
    return () => clearInterval(timer);
  }, []);
  return connection.now();
}
