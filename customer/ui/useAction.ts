import { useState } from 'preact/hooks';
import { codeOf } from '../../client/refusals';
import type { ErrorCode } from '../../protocol/errors';

type Action = {
  /** Does nothing while the last command is still under way. */
  run: (command: () => Promise<unknown>) => void;
  busy: boolean;
  fault: ErrorCode | null;
};

/** Something that the user starts, with its progress and its failure. */
export function useAction(): Action {
  const [busy, setBusy] = useState(false);
  const [fault, setFault] = useState<ErrorCode | null>(null);

  function run(command: () => Promise<unknown>): void {
    if (!busy) {
      setBusy(true);
      setFault(null);
      command()
        .catch((error: unknown) => setFault(codeOf(error)))
        .finally(() => setBusy(false));
    }
  }

  return { run, busy, fault };
}
