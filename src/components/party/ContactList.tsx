import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../../protocol/callAddress';
import type { Contact } from '../../../protocol/contacts';
import { useContacts } from '../../store/directory';
import { ListRow, PagedList, SearchField } from '../kit';
import { inset } from './inset';

type Props = { renderAction: (contact: Contact) => ReactNode };

export function ContactList({ renderAction }: Props): ReactElement {
  const { t } = useTranslation('party');
  const [search, setSearch] = useState('');
  return (
    <>
      <SearchField
        label={t('add.searchContacts')}
        value={search}
        onChangeText={setSearch}
        style={inset}
      />
      <PagedList
        query={useContacts(search)}
        keyOf={({ id }) => id}
        extraData={renderAction}
        renderRow={contact => (
          <ListRow
            title={contact.name}
            subtitle={formatAddress(contact.callAddress)}
            snippet={contact.organisation ?? undefined}
            actions={renderAction(contact)}
          />
        )}
        empty={{
          icon: 'person-outline',
          title: t('add.noContacts'),
          hint: t('add.noContactsHint'),
        }}
      />
    </>
  );
}
