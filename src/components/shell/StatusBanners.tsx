import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useAction,
  useAppDispatch,
  useAppSelector,
  useConnection,
  useMe,
} from '../../hooks';
import { chooseStatus } from '../../store/calls';
import { selectVideoFault } from '../../store/device';
import { selectOnline } from '../../store/selectors';
import { Banner, ErrorBanner } from '../kit';

const BRIEF_GAP_MS = 700;

/** Waits a moment, so that the first connect and a quick reconnect do not move the screen. */
function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation(['desk', 'common']);
  const connection = useConnection();
  const networked = useAppSelector(state => state.device.networked);
  const [lasting, setLasting] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLasting(true), BRIEF_GAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return lasting ? (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      text={t(networked ? 'status.serverDown' : 'status.offline')}
      actions={[{ label: t('common:retry'), onPress: () => connection.wake() }]}
    />
  ) : null;
}

/** Says why calls are not reaching an agent who did not choose that. */
export function StatusBanners(): ReactElement | null {
  const { t } = useTranslation(['desk', 'stage']);
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const videoFault = useAppSelector(selectVideoFault);
  const { statusReason } = useMe();
  const goAvailable = useAction(() => dispatch(chooseStatus('available')));

  if (!online) {
    return <OfflineBanner />;
  }
  if (videoFault) {
    return <Banner tone="danger" text={t(`stage:${videoFault}`)} />;
  }
  return (
    statusReason && (
      <>
        <Banner
          tone="warning"
          text={t(`status.reason.${statusReason}`)}
          actions={[
            {
              label: t('status.goAvailable'),
              onPress: goAvailable.run,
              busy: goAvailable.busy,
            },
          ]}
        />
        <ErrorBanner error={goAvailable.error} onRetry={goAvailable.retry} />
      </>
    )
  );
}
