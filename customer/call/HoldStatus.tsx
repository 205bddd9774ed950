import type { JSX } from 'preact';
import { useEffect } from 'preact/hooks';
import type { Connection } from '../../client/connection';
import { isHoldInForce } from '../../client/hold';
import { namesOf } from '../../client/names';
import type { hold } from '../../locales/en/customer/hold';
import { translator } from '../../locales/i18n';
import { useMediaState } from '../../media/stage/useMediaState';
import type { Seat } from '../../protocol/events';
import { onHoldAmong, placeOf } from '../../protocol/hold';
import { engine } from '../engine';
import { holdTone } from './chime';
import { Elapsed } from './Elapsed';

const t = translator<typeof hold>('hold');

const TONE_EVERY_MS = 8000;

type Props = {
  connection: Connection;
  seat: Seat;
  since: number;
  online: boolean;
};

function linesFor(seat: Seat, inForce: boolean): string[] {
  const { participants } = seat.session;
  const others = onHoldAmong(participants).filter(({ id }) => id !== seat.id);
  const names = namesOf(others);
  if (placeOf(seat) === 'aside') {
    return inForce
      ? [t('aside'), names && t('unheardBy', { names })]
      : [t('goingAside')];
  }
  const hasAgent = participants.some(
    ({ kind, connected }) => kind === 'agent' && connected,
  );
  return [
    t(inForce ? 'onHold' : 'starting'),
    inForce ? (names ? t('heardBy', { names }) : t('unheard')) : '',
    hasAgent ? '' : t('agentAway'),
  ];
}

/** Says that the call is held, for how long, and who can hear this person. */
export function HoldStatus({
  connection,
  seat,
  since,
  online,
}: Props): JSX.Element {
  const inForce = isHoldInForce(seat, useMediaState(engine));
  const [headline, ...details] = linesFor(seat, inForce);
  const isWaiting = online && placeOf(seat) === 'main';
  useEffect(() => {
    if (isWaiting) {
      holdTone();
      const timer = setInterval(holdTone, TONE_EVERY_MS);
      return () => clearInterval(timer);
    }
  }, [isWaiting]);

  return (
    <p class="hold">
      <span class="pulse" />
      <span>
        {headline}
        {details.map(detail => detail && <small key={detail}>{detail}</small>)}
      </span>
      <Elapsed connection={connection} since={since} label={t('length')} />
    </p>
  );
}
