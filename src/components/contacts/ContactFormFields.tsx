import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContactKind } from '../../../protocol/contacts';
import { FormField } from '../form/FormField';
import { Picker } from '../kit';

export function ContactFormFields(): ReactElement {
  const { t } = useTranslation('directory');
  const [{ value: kind }, , { setValue: setKind }] =
    useField<ContactKind>('kind');
  // These are someone else's details, so the agent's own are not offered.
  const verbatim = { autoComplete: 'off', autoCorrect: false } as const;

  return (
    <>
      <FormField
        name="name"
        label={t('name')}
        autoCapitalize="words"
        {...verbatim}
      />
      <Picker
        label={t('contact.kind')}
        value={kind}
        options={ContactKind.options.map(value => ({
          value,
          label: t(`contacts.kinds.${value}`),
        }))}
        onChange={setKind}
      />
      <FormField
        name="organisation"
        label={t('contact.organisation')}
        placeholder={t('contact.optional')}
        autoCapitalize="words"
        {...verbatim}
      />
      <FormField
        name="callAddress"
        label={t('contact.callAddress')}
        hint={t('contact.callAddressHint')}
        inputMode="email"
        autoCapitalize="none"
        {...verbatim}
      />
      <FormField
        name="email"
        label={t('email')}
        placeholder={t('contact.optional')}
        inputMode="email"
        autoCapitalize="none"
        {...verbatim}
      />
      <FormField
        name="notes"
        label={t('contact.notes')}
        placeholder={t('contact.optional')}
        multiline
      />
    </>
  );
}
