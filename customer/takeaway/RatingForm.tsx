import { star, starOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useState } from 'preact/hooks';
import type { VisitorPass } from '../../protocol/queue';
import type { Rated } from '../../protocol/takeaway';
import { request } from '../http';
import { ActionButton } from '../ui/ActionButton';
import { Icon } from '../ui/Icon';
import { t } from './strings';

type Props = { pass: VisitorPass; given: number | null };

export function RatingForm({ pass: { id, token }, given }: Props): JSX.Element {
  const [chosen, setChosen] = useState(0);
  const [sent, setSent] = useState(given);

  async function send(): Promise<void> {
    const body: Rated = { rating: chosen };
    const reply = await request<Rated>('POST', `/requests/${id}/rating`, {
      token,
      body,
    });
    setSent(reply.rating);
  }

  return (
    <div class="takeaway rating">
      {sent === null && (
        <>
          <h2 id="rate">{t('rate')}</h2>
          <div role="radiogroup" aria-labelledby="rate">
            {[1, 2, 3, 4, 5].map(rating => (
              <label key={rating}>
                <input
                  type="radio"
                  name="rating"
                  aria-label={t('stars', { rating })}
                  checked={rating === chosen}
                  onChange={() => setChosen(rating)}
                />
                <Icon src={rating <= chosen ? star : starOutline} />
              </label>
            ))}
          </div>
          <div class="actions">
            {chosen > 0 && <ActionButton label={t('send')} act={send} />}
          </div>
        </>
      )}
      <p role="status">{sent !== null && t('thanks', { rating: sent })}</p>
    </div>
  );
}
