import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PasswordChange, passwordLength } from '../../../protocol/auth';
import { putPassword } from '../../api/directory';
import { useAction, useToast } from '../../hooks';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';

export function PasswordForm({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('directory');
  const toast = useToast();
  const save = useAction(async (change: PasswordChange) => {
    await putPassword(change);
    toast(t('settings.passwordChanged'));
  });

  return (
    <FormDialog
      title={t('settings.password')}
      schema={PasswordChange}
      initialValues={{ currentPassword: '', newPassword: '' }}
      save={save}
      onClose={onClose}
    >
      {({ submitForm }) => (
        <>
          <FormField
            name="currentPassword"
            label={t('settings.currentPassword')}
            secureTextEntry
            autoCapitalize="none"
            autoComplete="current-password"
            autoFocus
          />
          <FormField
            name="newPassword"
            label={t('settings.newPassword')}
            hint={t('settings.newPasswordHint', { min: passwordLength.min })}
            secureTextEntry
            autoCapitalize="none"
            autoComplete="new-password"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormDialog>
  );
}
