import { type ComponentProps, type ReactElement, useState } from 'react';
import { ActionDialog } from './ActionDialog';

type Props = Omit<ComponentProps<typeof ActionDialog>, 'onClose'> & {
  /** Draws the control that opens the question. */
  children: (ask: () => void) => ReactElement;
};

/** A control for a destructive action, with its question. */
export function AskFirst({ children, ...question }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  return (
    <>
      {children(() => setAsking(true))}
      {asking && (
        <ActionDialog {...question} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
