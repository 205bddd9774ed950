import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Seat } from '../../../protocol/events';
import { useAppDispatch, useConnection } from '../../hooks';
import { leaveCall } from '../../store/calls';
import { CallButton } from '../call/CallButton';
import { ConfirmDialog } from '../kit';
import { isPending, ownTransfer } from './rules';

/** End. It asks first while a colleague is being rung for a transfer, which leaving would cancel. */
export function EndButton({ seat }: { seat: Seat }): ReactElement {
  const { t } = useTranslation(['party', 'call']);
  const dispatch = useAppDispatch();
  const connection = useConnection();
  const [askedAboutId, setAskedAboutId] = useState<string | null>(null);
  const own = ownTransfer(seat);
  const ringing = isPending(own) && own?.toAgentId ? own : null;
  const end = (): void => dispatch(leaveCall(connection));
  return (
    <>
      <CallButton
        icon="call"
        caption={t('call:controls.end')}
        look="hangUp"
        onPress={() => (ringing ? setAskedAboutId(ringing.id) : end())}
      />
      {ringing?.id === askedAboutId && (
        <ConfirmDialog
          title={t('transfer.endTitle', { name: ringing.toName })}
          message={t('transfer.endMessage')}
          confirmLabel={t('transfer.endConfirm')}
          cancelLabel={t('transfer.keepWaiting')}
          destructive
          onConfirm={end}
          onClose={() => setAskedAboutId(null)}
        />
      )}
    </>
  );
}
