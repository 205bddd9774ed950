import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Seat } from '../../../protocol/events';
import { onHoldAmong } from '../../../protocol/hold';
import { useAppDispatch, useAppSelector } from '../../hooks';
import { holdAsked, resumeCall, selectAside } from '../../store/hold';
import { CallButton } from '../call/CallButton';

/** The second half of a double tap would undo the first, unnoticed. */
const DOUBLE_TAP_MS = 400;

export function HoldButton({
  seat: { session },
}: {
  seat: Seat;
}): ReactElement {
  const { t } = useTranslation('hold');
  const dispatch = useAppDispatch();
  const aside = useAppSelector(selectAside);
  const heldAt = useRef(-Infinity);

  function toggle(): void {
    if (!aside) {
      heldAt.current = Date.now();
      dispatch(holdAsked());
    } else if (Math.abs(Date.now() - heldAt.current) > DOUBLE_TAP_MS) {
      void dispatch(resumeCall(session.id));
    }
  }

  return (
    <CallButton
      icon={aside ? 'play' : 'pause'}
      caption={t(aside ? 'resume' : 'hold')}
      look={aside ? 'on' : 'plain'}
      disabled={!aside && onHoldAmong(session.participants).length === 0}
      onPress={toggle}
    />
  );
}
