import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import { PasswordChange } from '../../../protocol/auth';
import { passwordLength } from '../../../protocol/passwordLength';
import { putPassword } from '../../api/directory';
import { useAction, useToast } from '../../hooks';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';
import { Toggle } from '../kit';

function PasswordFields(): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'settings' });
  const { submitForm } = useFormikContext();
  const [shown, setShown] = useState(false);
  const secret = {
    secureTextEntry: !shown,
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
  } as const;
  return (
    <>
      <FormField
        {...secret}
        name="currentPassword"
        label={t('currentPassword')}
        autoComplete="current-password"
        autoFocus
      />
      <FormField
        {...secret}
        name="newPassword"
        label={t('newPassword')}
        hint={t('newPasswordHint', { min: passwordLength.min })}
        autoComplete="new-password"
      />
      <FormField
        {...secret}
        name="repeated"
        label={t('repeatPassword')}
        autoComplete="new-password"
        onSubmitEditing={submitForm}
      />
      <Toggle label={t('showPasswords')} value={shown} onChange={setShown} />
    </>
  );
}

export function PasswordForm({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('directory', { keyPrefix: 'settings' });
  const toast = useToast();
  const schema = z
    .extend(PasswordChange, { repeated: z.string().check(z.trim()) })
    .check(
      z.refine(({ newPassword, repeated }) => newPassword === repeated, {
        path: ['repeated'],
        error: t('passwordsDiffer'),
      }),
    );
  const save = useAction(
    async ({ currentPassword, newPassword }: z.infer<typeof schema>) => {
      await putPassword({ currentPassword, newPassword });
      toast(t('passwordChanged'));
    },
  );

  return (
    <FormDialog
      title={t('password')}
      schema={schema}
      initialValues={{ currentPassword: '', newPassword: '', repeated: '' }}
      save={save}
      onClose={onClose}
    >
      {() => <PasswordFields />}
    </FormDialog>
  );
}
