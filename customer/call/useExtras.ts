import { useEffect, useState } from 'preact/hooks';
import { withStrings } from '../language';

type Extras = typeof import('./extras');

export function useExtras(inCall: boolean): { extras?: Extras; failed?: true } {
  const [result, setResult] = useState<ReturnType<typeof useExtras>>({});
  useEffect(() => {
    if (inCall) {
      withStrings(import('./extras')).then(
        extras => setResult({ extras }),
        () => setResult({ failed: true }),
      );
    }
  }, [inCall]);
  return result;
}
