import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { isTransient } from '../../client/refusals';
import { explain } from '../errorText';
import { Loading } from '../ui/Sheet';
import { NotOpened } from './NotOpened';

type Props<Data> = {
  load: () => Promise<Data>;
  /** The heading when the server says no. */
  refusedTitle?: string;
  children: (data: Data, reload: () => void) => JSX.Element;
};

/** Shows its child once what the page is about has loaded, or else why it has not. */
export function Fetched<Data>({
  load,
  refusedTitle,
  children,
}: Props<Data>): JSX.Element {
  const [result, setResult] = useState<{ data: Data } | { error: unknown }>();

  function reload(): void {
    setResult(undefined);
    load().then(
      data => setResult({ data }),
      (error: unknown) => setResult({ error }),
    );
  }
  useEffect(reload, [load]);

  if (!result) {
    return <Loading />;
  }
  if ('data' in result) {
    return children(result.data, reload);
  }
  const text = explain(result.error);
  return isTransient(result.error) ? (
    <NotOpened text={text} onRetry={reload} />
  ) : (
    <NotOpened title={refusedTitle} text={text} />
  );
}
