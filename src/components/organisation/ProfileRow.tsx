import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OrganisationChange,
  type OrganisationProfile,
} from '../../../protocol/organisation';
import { putOrganisation } from '../../api/organisation';
import { useListChange } from '../../hooks';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';
import { Icon, ListRow } from '../kit';

const icons = {
  name: 'business-outline',
  timeZone: 'time-outline',
  privacyUrl: 'shield-checkmark-outline',
} as const;

type Props = { profile: OrganisationProfile; field: keyof typeof icons };

/** Each field is saved by itself, so another supervisor's change to the rest stands. */
function ProfileForm({
  profile,
  field,
  onClose,
}: Props & { onClose: () => void }): ReactElement {
  const { t } = useTranslation('organisation');
  return (
    <FormDialog<OrganisationChange>
      title={t(`${field}.title`)}
      schema={OrganisationChange}
      initialValues={{ [field]: profile[field] ?? '' }}
      save={useListChange('Organisation', putOrganisation)}
      onClose={onClose}
    >
      {({ submitForm }) => (
        <FormField
          name={field}
          label={t(`${field}.label`)}
          hint={t(`${field}.hint`)}
          inputMode={field === 'privacyUrl' ? 'url' : 'text'}
          autoCapitalize={field === 'privacyUrl' ? 'none' : 'words'}
          autoCorrect={false}
          autoFocus
          onSubmitEditing={submitForm}
        />
      )}
    </FormDialog>
  );
}

export function ProfileRow({ profile, field }: Props): ReactElement {
  const { t } = useTranslation('organisation');
  const [open, setOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={icons[field]}
        title={t(`${field}.title`)}
        subtitle={profile[field] ?? t('none')}
        trailing={<Icon name="chevron-forward" color="secondary" />}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ProfileForm
          profile={profile}
          field={field}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
