import { onDemand } from '../ui/onDemand';

export const ClosedPage = onDemand(
  async () => (await import('./ClosedPage')).ClosedPage,
);
