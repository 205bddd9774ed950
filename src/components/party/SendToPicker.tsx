import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SendTo } from '../../../protocol/sessions';
import { Picker } from '../kit';

type Props = { value: SendTo | undefined; onChange: (sendTo: SendTo) => void };

/** Which of a contact's addresses gets the link. */
export function SendToPicker({
  value: chosen = 'callAddress',
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('followUps');
  return (
    <Picker
      value={chosen}
      onChange={onChange}
      label={t('sendTo.label')}
      options={SendTo.options.map(value => ({
        value,
        label: t(`sendTo.${value}`),
      }))}
    />
  );
}
