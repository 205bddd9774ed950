import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import type { OrganisationProfile } from '../../../protocol/organisation';
import { serverUrl } from '../../api/client';
import { deleteLogo, postLogo } from '../../api/organisation';
import { pickUpload } from '../../api/upload';
import { useListChange } from '../../hooks';
import { AskFirst } from '../form/AskFirst';
import { Button, ErrorBanner, IconButton, ListRow } from '../kit';

export function LogoRow({
  profile: { logoUrl },
}: {
  profile: OrganisationProfile;
}): ReactElement {
  const { t } = useTranslation('organisation');

  const remove = useListChange('Organisation', deleteLogo);
  const upload = useListChange('Organisation', async () => {
    const file = await pickUpload();
    if (file) {
      await postLogo(file);
    }
  });

  return (
    <>
      <ListRow
        icon="image-outline"
        title={t('logo.title')}
        subtitle={logoUrl ? undefined : t('none')}
        trailing={
          logoUrl && (
            <Image
              accessibilityLabel={t('logo.title')}
              source={{ uri: serverUrl() + logoUrl }}
              resizeMode="contain"
              style={styles.logo}
            />
          )
        }
        actions={
          <>
            <Button
              variant="secondary"
              label={t('logo.choose')}
              accessibilityLabel={t('logo.chooseLogo')}
              busy={upload.busy}
              onPress={() => upload.run()}
            />
            {logoUrl && (
              <AskFirst
                title={t('logo.removeTitle')}
                message={t('logo.removeMessage')}
                confirmLabel={t('logo.remove')}
                action={remove}
              >
                {ask => (
                  <IconButton
                    icon="trash-outline"
                    label={t('logo.removeLogo')}
                    onPress={ask}
                  />
                )}
              </AskFirst>
            )}
          </>
        }
      />
      <ErrorBanner error={upload.error} />
    </>
  );
}

const styles = StyleSheet.create({ logo: { width: 96, height: 36 } });
