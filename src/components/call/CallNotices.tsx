import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Seat } from '../../../protocol/events';
import { useAppSelector } from '../../hooks';
import { selectOnline } from '../../store/selectors';
import { CaptureBanner } from '../devices/PermissionBanners';
import { HandOverBanner } from '../hold/HandOverNotes';
import { HoldBanner } from '../hold/HoldBanner';
import { Banner } from '../kit';
import type { CallPanel } from './CallPanel';
import { panels } from './panels';
import { usePanel } from './usePanel';

type Props = { seat: Seat };

function PanelNotices({
  seat,
  panel,
}: Props & { panel: CallPanel }): ReactElement | undefined {
  const { isOpen, close } = usePanel(panel);
  return (
    panel.Presence && (
      <panel.Presence seat={seat} isOpen={isOpen} close={close} />
    )
  );
}

/** The banners above the video, each panel's among them. */
export function CallNotices({ seat }: Props): ReactElement {
  const { t } = useTranslation('call');
  const online = useAppSelector(selectOnline);
  return (
    <>
      {!online && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          text={t('reconnecting')}
        />
      )}
      <CaptureBanner />
      <HoldBanner seat={seat} />
      <HandOverBanner seat={seat} />
      {panels.map(panel => (
        <PanelNotices key={panel.id} seat={seat} panel={panel} />
      ))}
    </>
  );
}
