import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguagesQuery } from '../../api/languages';
import { Picker } from '../kit';

type Props = { value?: string; onChange: (language: string) => void };

/** The language of the message that carries a link. */
export function LanguagePicker({
  value = 'en',
  onChange,
}: Props): ReactElement | null {
  const { t } = useTranslation('party');
  const { data = [] } = useLanguagesQuery();
  return data.length > 1 ? (
    <Picker
      label={t('link.language')}
      value={value}
      options={data.map(({ tag, name }) => ({ value: tag, label: name }))}
      onChange={onChange}
    />
  ) : null;
}
