import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks';
import { permissions } from '../../platform/permissions';
import { selectCaptureDenied } from '../../store/selectors';
import type { Tone } from '../../theme';
import { Banner, DoneDialog, type IconName, Text } from '../kit';

type Props = { text: string; tone: Tone; icon: IconName };

/** A browser cannot open its own settings, so there the button says how to. */
function SettingsBanner(props: Props): ReactElement {
  const { t } = useTranslation(['desk', 'common']);
  const [explaining, setExplaining] = useState(false);
  const onPress = permissions.openSettings ?? (() => setExplaining(true));
  return (
    <>
      <Banner
        {...props}
        actions={[{ label: t('common:openSettings'), onPress }]}
      />
      {explaining && (
        <DoneDialog
          title={t('permissions.browserTitle')}
          onClose={() => setExplaining(false)}
        >
          <Text color="label">{t('permissions.browserSteps')}</Text>
        </DoneDialog>
      )}
    </>
  );
}

export function CaptureBanner(): ReactElement | null {
  const { t } = useTranslation('desk');
  const denied = useAppSelector(selectCaptureDenied);
  return (
    denied && (
      <SettingsBanner
        tone="danger"
        icon={
          denied === 'microphone' ? 'mic-off-outline' : 'videocam-off-outline'
        }
        text={t(`permissions.${denied}`)}
      />
    )
  );
}

export function NotificationsBanner(): ReactElement | null {
  const { t } = useTranslation('desk');
  const denied = useAppSelector(
    ({ device }) => device.permissions.notifications === 'denied',
  );
  return denied ? (
    <SettingsBanner
      tone="warning"
      icon="notifications-off-outline"
      text={t('permissions.notifications')}
    />
  ) : null;
}
