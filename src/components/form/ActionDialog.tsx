import type { ReactElement } from 'react';
import type { Action } from '../../hooks';
import { ConfirmDialog } from '../kit';

type Props = {
  title: string;
  message: string;
  confirmLabel: string;
  action: Action<[]>;
  onClose: () => void;
};

/** Asks before a destructive action, and stays open with the reason if it is refused. */
export function ActionDialog({
  action,
  onClose,
  ...words
}: Props): ReactElement {
  return (
    <ConfirmDialog
      {...words}
      destructive
      busy={action.busy}
      error={action.error}
      onConfirm={async () => (await action.run()) && onClose()}
      onClose={() => {
        action.clear();
        onClose();
      }}
    />
  );
}
