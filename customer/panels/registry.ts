import { chatbubble, share, globeOutline } from 'ionicons/icons';
import type { ComponentType } from 'preact';
import type { PanelProps } from './contract';

export type Panel = {
  id: 'chat' | 'share' | 'cobrowse';
  icon: string;
  /** A wide panel takes most of the screen, and the video a strip. */
  size: 'narrow' | 'wide';
  load: () => Promise<ComponentType<PanelProps>>;
};

export const registry: Panel[] = [
  {
    id: 'chat',
    icon: chatbubble,
    size: 'narrow',
    load: async () => (await import('../chat/ChatPanel')).ChatPanel,
  },
  {
    id: 'share',
    icon: share,
    size: 'wide',
    load: async () => (await import('../share/SharePanel')).SharePanel,
  },
  {
    id: 'cobrowse',
    icon: globeOutline,
    size: 'wide',
    load: async () => (await import('../cobrowse/CobrowsePanel')).CobrowsePanel,
  },
];
