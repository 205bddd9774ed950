import type { OtherTabs } from '../types';

const channel = new BroadcastChannel('video-desk.sign-out');

export const otherTabs: OtherTabs = {
  announceSignOut: problem => channel.postMessage(problem),

  onSignOut(listener) {
    const hear = ({ data }: MessageEvent): void => listener(data);
    channel.addEventListener('message', hear);
    return () => channel.removeEventListener('message', hear);
  },
};
