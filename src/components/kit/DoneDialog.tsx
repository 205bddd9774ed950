import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';

/** A dialog with nothing to confirm: it only tells, or its choices apply at once. */
export function DoneDialog({
  children,
  ...props
}: ComponentProps<typeof Dialog>): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog {...props}>
      {children}
      <DialogActions>
        <Button label={t('done')} onPress={props.onClose} />
      </DialogActions>
    </Dialog>
  );
}
