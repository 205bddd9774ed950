import type { JSX } from 'preact';
import type { QueuePlace } from '../../protocol/queue';
import type { Transfer } from '../../protocol/sessions';
import { t } from '../strings';
import { placeLine } from './wording';

type Props = { transfer: Transfer; place: QueuePlace | null };

/** Whom a pending transfer is for, and the customer's place if they wait for it alone. */
export function TransferStatus({ transfer, place }: Props): JSX.Element {
  const { toAgentId, toName, warm } = transfer;
  const target = toAgentId ? 'Agent' : 'Skill';
  return (
    <p>
      <span class="spinner" />
      <span>
        {t(`transfer${warm ? 'With' : 'To'}${target}`, { name: toName })}
        {place && !warm && (
          <small>
            {place.agentsOnline
              ? placeLine(place)
              : t('nobodyOnline', { topic: toName })}
          </small>
        )}
      </span>
    </p>
  );
}
