import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import { explain } from '../i18n';

type Props = { label: string; act: () => Promise<unknown> };

/** A screen's main button, with its progress and its failure. */
export function ActionButton({ label, act }: Props): JSX.Element {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  function run(): void {
    if (busy) {
      return;
    }
    setBusy(true);
    setError(null);
    act()
      .catch((cause: unknown) => setError(explain(cause)))
      .finally(() => setBusy(false));
  }

  return (
    <>
      {error && (
        <p class="note danger" role="alert">
          {error}
        </p>
      )}
      <button class="button primary" aria-busy={busy} onClick={run}>
        {busy && <span class="spinner" />}
        {label}
      </button>
    </>
  );
}
