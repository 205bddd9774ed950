import { t } from 'i18next';
import type { Offer } from '../../protocol/offers';

/** Why this is ringing, such as "Warm transfer from Ada". */
export function describeOffer({ kind, warm, fromName }: Offer): string {
  const key = kind === 'transfer' && warm ? 'warmTransfer' : kind;
  return t(`offer.kind.${key}`, { ns: 'call', name: fromName ?? '' });
}
