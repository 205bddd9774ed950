import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListChange } from '../../hooks';
import { ActionDialog } from '../form/ActionDialog';
import { IconButton } from '../kit';

type Props = { title: string; message: string; remove: () => Promise<void> };

/** A row's Delete button, which asks first. */
export function Deletion({ title, message, remove }: Props): ReactElement {
  const { t } = useTranslation(['share', 'common']);
  const [asking, setAsking] = useState(false);
  const action = useListChange('Content', remove);
  return (
    <>
      <IconButton
        icon="trash-outline"
        label={t('deleteTitle', { title })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ActionDialog
          title={t('deleteQuestion', { title })}
          message={message}
          confirmLabel={t('common:delete')}
          action={action}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
