import { useEffect, useState } from 'preact/hooks';

/** The value, until it has stayed the same for `ms`. */
export function useRecent<Value>(
  value: Value | null,
  ms: number,
): Value | null {
  const [stale, setStale] = useState<Value | null>(null);
  useEffect(() => {
    const timer = setTimeout(() => setStale(value), ms);
    return () => clearTimeout(timer);
  }, [value, ms]);
  return value === stale ? null : value;
}
