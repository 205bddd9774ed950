import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { CallAddress } from '../../../protocol/callAddress';
import { Name } from '../../../protocol/fields';
import { validateWith } from '../../utils/validate';
import { Button, Field, FormScroll } from '../kit';
import type { Guest, GuestDraft } from './guestDraft';
import { LanguagePicker } from './LanguagePicker';

type Props = GuestDraft & { onInvite: (guest: Guest) => Promise<unknown> };

const validateName = validateWith<Guest>(z.object({ name: Name }));
const validateBoth = validateWith<Guest>(
  z.object({ name: Name, callAddress: CallAddress }),
);

/** Someone typed in on the spot, such as an interpreter or a relative. */
export function GuestForm({
  guest,
  onGuestChange,
  onInvite,
}: Props): ReactElement {
  const { t } = useTranslation('party');
  const form = useFormik<Guest>({
    initialValues: guest,
    validate: values =>
      values.callAddress.trim() ? validateBoth(values) : validateName(values),
    onSubmit: values => onInvite(values),
  });
  const errors = form.submitCount > 0 ? form.errors : {};

  function change(typed: Partial<Guest>): void {
    const values = { ...form.values, ...typed };
    void form.setValues(values);
    onGuestChange(values);
  }

  return (
    <FormScroll>
      <Field
        label={t('add.guestName')}
        hint={t('add.guestNameHint')}
        error={errors.name}
        value={form.values.name}
        onChangeText={name => change({ name })}
        autoCapitalize="words"
      />
      <Field
        label={t('add.guestAddress')}
        hint={t('add.guestAddressHint')}
        error={errors.callAddress}
        value={form.values.callAddress}
        onChangeText={callAddress => change({ callAddress })}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {form.values.callAddress.trim() ? (
        <LanguagePicker
          value={form.values.language}
          onChange={language => change({ language })}
        />
      ) : null}
      <Button
        label={t('add.createLink')}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </FormScroll>
  );
}
