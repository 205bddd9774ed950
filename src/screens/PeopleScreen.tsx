import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeopleInfiniteQuery } from '../api/privacy';
import {
  EmptyState,
  Header,
  PagedList,
  Screen,
  SearchField,
} from '../components/kit';
import { PersonRow } from '../components/privacy/PersonRow';
import { Toolbar } from '../components/Toolbar';
import { useDebounced } from '../hooks';
import type { ScreenProps } from '../navigation/routes';

function Found({ search }: { search: string }): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'people' });
  return (
    <PagedList
      query={usePeopleInfiniteQuery(search)}
      keyOf={({ id }) => id}
      renderRow={person => <PersonRow person={person} />}
      empty={{ icon: 'search', title: t('none'), hint: t('noneHint') }}
    />
  );
}

export function PeopleScreen({
  navigation,
}: ScreenProps<'People'>): ReactElement {
  const { t } = useTranslation('privacy', { keyPrefix: 'people' });
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed.trim());
  return (
    <Screen>
      <Header title={t('title')} onBack={navigation.goBack} />
      <Toolbar
        main={
          <SearchField
            label={t('search')}
            value={typed}
            onChangeText={setTyped}
          />
        }
      />
      {search ? (
        // Keyed, so that nobody of an earlier search is offered for erasing while the next one loads.
        <Found key={search} search={search} />
      ) : (
        <EmptyState
          icon="person-outline"
          title={t('prompt')}
          hint={t('several')}
        />
      )}
    </Screen>
  );
}
