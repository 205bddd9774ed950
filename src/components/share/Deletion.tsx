import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useListChange } from '../../hooks';
import { AskFirst } from '../form/AskFirst';
import { IconButton } from '../kit';

type Props = { title: string; message: string; remove: () => Promise<void> };

/** A row's Delete button, which asks first. */
export function Deletion({ title, message, remove }: Props): ReactElement {
  const { t } = useTranslation(['share', 'common']);
  return (
    <AskFirst
      title={t('deleteQuestion', { title })}
      message={message}
      confirmLabel={t('common:delete')}
      action={useListChange('Content', remove)}
    >
      {ask => (
        <IconButton
          icon="trash-outline"
          label={t('deleteTitle', { title })}
          onPress={ask}
        />
      )}
    </AskFirst>
  );
}
