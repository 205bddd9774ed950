import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Seat } from '../../../protocol/events';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { panelClosed } from '../../store/callView';
import { selectOnline } from '../../store/selectors';
import { Banner } from '../kit';
import { CaptureBanner } from '../PermissionBanners';
import { panels } from './panels';

/** The banners above the video, each panel's among them. */
export function CallNotices({ seat }: { seat: Seat }): ReactElement {
  const { t } = useTranslation('call');
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const openId = useAppSelector(state => state.callView.panel);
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
      {panels.map(
        ({ id, Presence }) =>
          Presence && (
            <Presence
              key={id}
              seat={seat}
              isOpen={id === openId}
              close={() => id === openId && dispatch(panelClosed())}
            />
          ),
      )}
    </>
  );
}
