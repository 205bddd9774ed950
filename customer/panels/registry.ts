export type Panel = {
  id: 'chat' | 'share' | 'cobrowse';
  /** A wide panel takes most of the screen, and the video a strip. */
  size: 'narrow' | 'wide';
};

export const registry: Panel[] = [
  { id: 'chat', size: 'narrow' },
  { id: 'share', size: 'wide' },
  { id: 'cobrowse', size: 'wide' },
];
