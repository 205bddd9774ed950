import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { formatAddress } from '../../protocol/callAddress';
import { type Contact, ContactFields } from '../../protocol/contacts';
import { deleteContact, postContact, putContact } from '../api/directory';
import { ContactFormFields } from '../components/contacts/ContactFormFields';
import { AskFirst } from '../components/form/AskFirst';
import {
  Button,
  ConfirmDialog,
  ErrorBanner,
  FormScroll,
  Header,
  Screen,
} from '../components/kit';
import { useListChange } from '../hooks';
import type { ScreenProps } from '../navigation/routes';
import { validateWith } from '../utils/validate';

function valuesOf(contact?: Contact): ContactFields {
  return {
    name: contact?.name ?? '',
    kind: contact?.kind ?? 'customer',
    organisation: contact?.organisation ?? '',
    callAddress: formatAddress(contact?.callAddress ?? ''),
    email: contact?.email ?? '',
    notes: contact?.notes ?? '',
  };
}

export function ContactEditScreen({
  navigation,
  route,
}: ScreenProps<'ContactEdit'>): ReactElement {
  const { t } = useTranslation(['directory', 'common']);
  const { contact } = route.params;
  const [finished, setFinished] = useState(false);

  const [leaving, setLeaving] = useState<NavigationAction | null>(null);

  const save = useListChange('Contacts', async (fields: ContactFields) => {
    await (contact ? putContact(contact.id, fields) : postContact(fields));
    setFinished(true);
  });
  const remove = useListChange('Contacts', async () => {
    await deleteContact(contact!.id);
    setFinished(true);
  });
  const form = useFormik({
    initialValues: valuesOf(contact),
    validate: validateWith<ContactFields>(ContactFields),
    onSubmit: save.run,
  });

  usePreventRemove(form.dirty && !finished, ({ data }) =>
    setLeaving(data.action),
  );
  // From an effect, so that the guard above is already down.
  useEffect(() => {
    if (finished) {
      navigation.goBack();
    }
  }, [finished, navigation]);

  return (
    <Screen>
      <Header
        title={t(contact ? 'contact.edit' : 'contact.new')}
        onBack={navigation.goBack}
      >
        <Button
          label={t('common:save')}
          busy={save.busy}
          onPress={() => {
            // The keyboard could hide a field's error.
            Keyboard.dismiss();
            form.handleSubmit();
          }}
        />
      </Header>
      <ErrorBanner error={save.error} onRetry={form.handleSubmit} />
      <FormScroll>
        <FormikProvider value={form}>
          <ContactFormFields />
        </FormikProvider>
        {contact && (
          <AskFirst
            title={t('contact.deleteTitle', { name: contact.name })}
            message={t('contact.deleteMessage')}
            confirmLabel={t('common:delete')}
            action={remove}
          >
            {ask => (
              <Button
                variant="dangerText"
                label={t('contact.delete')}
                onPress={ask}
              />
            )}
          </AskFirst>
        )}
      </FormScroll>

      {leaving && (
        <ConfirmDialog
          destructive
          title={t('contact.discardTitle')}
          confirmLabel={t('contact.discard')}
          cancelLabel={t('contact.keepEditing')}
          onConfirm={() => navigation.dispatch(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
