import { useRef, useState } from 'react';

export type Action<Args extends unknown[]> = {
  /** Never rejects. Resolves to whether it worked. */
  run: (...args: Args) => Promise<boolean>;
  /** Runs again with the last arguments. */
  retry: () => void;
  busy: boolean;
  error: unknown;
  clear: () => void;
};

/** A command that the user starts, with what a `Button` and an `ErrorBanner` show of it. */
export function useAction<Args extends unknown[]>(
  command: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>(null);
  const lastArgs = useRef<Args>(null);

  async function run(...args: Args): Promise<boolean> {
    lastArgs.current = args;
    setBusy(true);
    setError(null);
    try {
      await command(...args);
      return true;
    } catch (failure) {
      setError(failure);
      return false;
    } finally {
      setBusy(false);
    }
  }

  return {
    run,
    retry: () => lastArgs.current && run(...lastArgs.current),
    busy,
    error,
    clear: () => setError(null),
  };
}
