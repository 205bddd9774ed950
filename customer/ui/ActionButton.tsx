import type { JSX } from 'preact';
import { errorText } from '../errorText';
import { useAction } from './useAction';

type Props = { label: string; act: () => Promise<unknown> };

/** A screen's main button, with its progress and its failure. */
export function ActionButton({ label, act }: Props): JSX.Element {
  const { run, busy, fault } = useAction();

  return (
    <>
      {fault && (
        <p class="note danger" role="alert">
          {errorText(fault)}
        </p>
      )}
      <button class="button primary" aria-busy={busy} onClick={() => run(act)}>
        {busy && <span class="spinner" />}
        {label}
      </button>
    </>
  );
}
