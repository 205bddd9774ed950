import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../../protocol/callAddress';
import type { Contact } from '../../../protocol/contacts';
import { useContacts } from '../../hooks/useDirectory';
import { ListRow, PagedList } from '../kit';

type Props = { search: string; renderAction: (contact: Contact) => ReactNode };

export function ContactsToInvite({
  search,
  renderAction,
}: Props): ReactElement {
  const { t } = useTranslation('party');
  return (
    <PagedList
      query={useContacts(search)}
      keyOf={({ id }) => id}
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
  );
}
