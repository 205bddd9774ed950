import { withStrings } from '../language';
import { Nothing, onDemand } from '../ui/onDemand';

/** The last page is whole without it, so a script that does not load goes unmentioned. */
export const TakeawayOnDemand = onDemand(
  async () => (await withStrings(import('./Takeaway'))).Takeaway,
  { Pending: Nothing, Failed: Nothing },
);
