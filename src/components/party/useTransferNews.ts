import { useTranslation } from 'react-i18next';
import type { Seat } from '../../../protocol/events';
import { useAppSelector, useMe, useServerEvent, useToast } from '../../hooks';

/** Fullscreen hides the banner, so it says there what became of this agent's transfer. */
export function useTransferNews({ session }: Seat): void {
  const { t } = useTranslation('party');
  const toast = useToast();
  const me = useMe();
  const fullscreen = useAppSelector(state => state.callView.fullscreen);
  useServerEvent(
    'transfer.update',
    ({ sessionId, fromAgentId, state, toName }) => {
      const isOwn = sessionId === session.id && fromAgentId === me.id;
      if (
        fullscreen &&
        isOwn &&
        (state === 'declined' || state === 'expired')
      ) {
        toast(t(`transfer.${state}`, { name: toName }));
      }
    },
  );
}
