import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { CallAddress } from '../../../protocol/callAddress';
import { Name } from '../../../protocol/fields';
import { validateWith } from '../../utils/validate';
import { Button, Field, FormScroll } from '../kit';

type Guest = { name: string; callAddress: string };
type Props = { onInvite: (guest: Guest) => Promise<unknown> };

const validateName = validateWith<Guest>(z.object({ name: Name }));
const validateBoth = validateWith<Guest>(
  z.object({ name: Name, callAddress: CallAddress }),
);

/** Someone typed in on the spot, such as an interpreter or a relative. */
export function GuestForm({ onInvite }: Props): ReactElement {
  const { t } = useTranslation('party');
  const form = useFormik<Guest>({
    initialValues: { name: '', callAddress: '' },
    validate: guest =>
      guest.callAddress.trim() ? validateBoth(guest) : validateName(guest),
    onSubmit: guest => onInvite(guest),
  });
  const errors = form.submitCount > 0 ? form.errors : {};
  return (
    <FormScroll>
      <Field
        label={t('add.guestName')}
        hint={t('add.guestNameHint')}
        error={errors.name}
        value={form.values.name}
        onChangeText={form.handleChange('name')}
        autoCapitalize="words"
      />
      <Field
        label={t('add.guestAddress')}
        hint={t('add.guestAddressHint')}
        error={errors.callAddress}
        value={form.values.callAddress}
        onChangeText={form.handleChange('callAddress')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Button
        label={t('add.createLink')}
        busy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </FormScroll>
  );
}
