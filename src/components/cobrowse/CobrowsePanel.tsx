import type { CallPanel } from '../call/CallPanel';

export const cobrowsePanel: CallPanel = {
  id: 'cobrowse',
  icon: 'globe',
  label: () => 'Co-browse',
  Body: () => null,
};
