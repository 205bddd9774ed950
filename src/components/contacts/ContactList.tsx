import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAddress } from '../../../protocol/callAddress';
import type { Contact } from '../../../protocol/contacts';
import { useContacts } from '../../hooks/useDirectory';
import { factLine } from '../../utils/factLine';
import { Badge, ListRow, PagedList } from '../kit';
import { ContactCard } from './ContactCard';
import { noMatch } from './noMatch';

export function ContactList({ search }: { search: string }): ReactElement {
  const { t } = useTranslation('directory');
  const navigation = useNavigation();
  const contacts = useContacts(search);
  const [opened, setOpened] = useState<Contact | null>(null);

  return (
    <>
      <PagedList
        query={contacts}
        keyOf={({ id }) => id}
        renderRow={contact => (
          <ListRow
            icon={
              contact.kind === 'partner' ? 'business-outline' : 'person-outline'
            }
            title={contact.name}
            subtitle={factLine([
              contact.organisation,
              formatAddress(contact.callAddress),
            ])}
            trailing={<Badge label={t(`contacts.kinds.${contact.kind}`)} />}
            onPress={() => setOpened(contact)}
          />
        )}
        empty={
          search
            ? noMatch()
            : {
                icon: 'people-outline',
                title: t('contacts.empty'),
                hint: t('contacts.emptyHint'),
              }
        }
      />
      {opened && (
        <ContactCard
          contact={opened}
          onClose={() => setOpened(null)}
          onEdit={() => {
            setOpened(null);
            navigation.navigate('ContactEdit', { contact: opened });
          }}
        />
      )}
    </>
  );
}
