import type { JSX } from 'preact';
import type { Cobrowsing } from '../../client/cobrowse/cobrowsing';
import type { Wording } from '../../client/cobrowse/wording';
import type { Seat } from '../../protocol/events';
import { t } from './strings';

type Props = { cobrowsing: Cobrowsing; seat: Seat; wording: Wording };

/** Who leads and who sees the page, with the controls that change that. */
export function LeadBar({ cobrowsing, seat, wording }: Props): JSX.Element {
  const { leading } = cobrowsing.state;
  const { leader, followers, seenBy } = wording;
  const agent = seat.session.participants.find(({ kind }) => kind === 'agent');
  const nextLeader = leading ? agent?.id : seat.id;
  const follower =
    followers.find(({ tone }) => tone !== 'good') ?? followers[0];

  return (
    <div class={`cobrowse-bar cobrowse-lead ${seenBy ? 'sharing' : ''}`}>
      <p>
        <strong role="status">{seenBy ?? leader}</strong>
        <small>{seenBy ? leader : follower?.text}</small>
      </p>
      {nextLeader && (
        <button
          class="button"
          onClick={() =>
            cobrowsing.command('cobrowse.lead', { leaderId: nextLeader })
          }
        >
          {t(leading ? 'giveControl' : 'takeControl')}
        </button>
      )}
      <button
        class="button danger"
        aria-label={t('stopLabel')}
        onClick={() => cobrowsing.stop()}
      >
        {t('stop')}
      </button>
    </div>
  );
}
