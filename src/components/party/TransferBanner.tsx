import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Transfer } from '../../../protocol/sessions';
import { cancelTransfer } from '../../api/sessions';
import { useAction, useAppDispatch, useConnection } from '../../hooks';
import { leaveCall } from '../../store/calls';
import type { PanelProps } from '../call/CallPanel';
import { Banner, ErrorBanner } from '../kit';
import { mayCancel, ownTransfer, successorIn } from './rules';
import { useTimeLeft } from './useTimeLeft';
import { useTransferNews } from './useTransferNews';

type PendingProps = { transfer: Transfer; cancellable: boolean };

function Pending({ transfer, cancellable }: PendingProps): ReactElement {
  const { t } = useTranslation('party');
  const time = useTimeLeft(transfer.expiresAt);
  const cancel = useAction(() => cancelTransfer(transfer.sessionId));
  return (
    <>
      <Banner
        icon="swap-horizontal"
        text={t('transfer.pending', { name: transfer.toName, time })}
        actions={
          cancellable
            ? [
                {
                  label: t('transfer.cancel'),
                  busy: cancel.busy,
                  onPress: () => cancel.run(),
                },
              ]
            : []
        }
      />
      <ErrorBanner error={cancel.error} onDismiss={cancel.clear} />
    </>
  );
}

/** Follows a transfer from ringing to the hand-over, or to why it did not happen. */
export function TransferBanner({ seat }: PanelProps): ReactElement | null {
  const { t } = useTranslation('party');
  const dispatch = useAppDispatch();
  const connection = useConnection();
  const [dismissedId, setDismissedId] = useState<string | null>(null);
  const { transfer } = seat.session;
  const own = ownTransfer(seat);
  const successor = successorIn(seat);
  useTransferNews(seat);

  if (transfer?.state === 'pending') {
    return (
      <Pending transfer={transfer} cancellable={mayCancel(seat, transfer)} />
    );
  }
  if (successor?.connected === false) {
    return (
      <Banner
        tone="warning"
        text={t('transfer.reconnecting', { name: successor.displayName })}
      />
    );
  }
  if (successor) {
    return (
      <Banner
        tone="good"
        text={t('transfer.joined', { name: successor.displayName })}
        actions={[
          {
            label: t('transfer.complete'),
            variant: 'primary',
            onPress: () => dispatch(leaveCall(connection)),
          },
        ]}
      />
    );
  }
  if (own?.state !== 'declined' && own?.state !== 'expired') {
    return null;
  }
  return own.id === dismissedId ? null : (
    <Banner
      tone="warning"
      text={t(`transfer.${own.state}`, { name: own.toName })}
      onDismiss={() => setDismissedId(own.id)}
    />
  );
}
