import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Searched } from '../Searched';
import { Colleagues } from './Colleagues';

type Props = Pick<ComponentProps<typeof Colleagues>, 'renderAction'>;

export function SearchedColleagues({ renderAction }: Props): ReactElement {
  const { t } = useTranslation('party');
  return (
    <Searched label={t('searchColleagues')}>
      {search => <Colleagues search={search} renderAction={renderAction} />}
    </Searched>
  );
}
