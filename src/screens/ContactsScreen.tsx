import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ColleaguesToCall } from '../components/contacts/ColleaguesToCall';
import { ContactList } from '../components/contacts/ContactList';
import { CaptureBanner } from '../components/devices/PermissionBanners';
import { Button, Screen, SearchField, Segmented } from '../components/kit';
import { Toolbar } from '../components/Toolbar';

export function ContactsScreen(): ReactElement {
  const { t } = useTranslation(['directory', 'common']);
  const navigation = useNavigation();
  const [list, setList] = useState<'contacts' | 'colleagues'>('contacts');
  const [search, setSearch] = useState('');

  return (
    <Screen>
      <CaptureBanner />
      <Toolbar
        before={
          <Segmented
            label={t('contacts.lists')}
            value={list}
            options={[
              { value: 'contacts', label: t('contacts.mine') },
              { value: 'colleagues', label: t('colleagues.title') },
            ]}
            onChange={setList}
          />
        }
        main={
          <SearchField
            label={t(`${list}.search`)}
            value={search}
            onChangeText={setSearch}
          />
        }
      >
        {list === 'contacts' && (
          <Button
            icon="add"
            label={t('common:add')}
            accessibilityLabel={t('contacts.add')}
            onPress={() => {
              // A search would hide the new contact.
              setSearch('');
              navigation.navigate('ContactEdit', {});
            }}
          />
        )}
      </Toolbar>
      {list === 'contacts' ? (
        <ContactList search={search} />
      ) : (
        <ColleaguesToCall search={search} />
      )}
    </Screen>
  );
}
