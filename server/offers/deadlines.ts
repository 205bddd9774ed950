import { deadline } from '../desk/timers';
import { offerUnacknowledged } from './acknowledge';
import { offerExpired } from './refuse';

export const offerDeadlines = [
  deadline('offers', 'acknowledgeBy', offerUnacknowledged),
  deadline('offers', 'expiresAt', offerExpired),
];
