import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '../kit';

type Props = { label: string; onDiscard: () => void };

/** Asks first, since this device holds the only copy of the text. */
export function DiscardNotes({ label, onDiscard }: Props): ReactElement {
  const { t } = useTranslation('records', { keyPrefix: 'discard' });
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="dangerText"
        label={label}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmDialog
          destructive
          title={t('title')}
          message={t('message')}
          confirmLabel={t('confirm')}
          onConfirm={onDiscard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
