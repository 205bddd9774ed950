import { nanoid } from '@reduxjs/toolkit';
import { version } from '../../package.json';
import type { Device } from './types';

const ID_KEY = 'video-desk.device';

// "Duplicate tab" copies sessionStorage, so the id is there only between two loads.
const tabId = sessionStorage.getItem(ID_KEY) ?? nanoid();
sessionStorage.removeItem(ID_KEY);
addEventListener('pagehide', () => sessionStorage.setItem(ID_KEY, tabId));

let wanted = false;
let wakeLock: Promise<WakeLockSentinel | null> | null = null;

function applyWakeLock(): void {
  void wakeLock?.then(lock => lock?.release());
  // A hidden tab, or one on a low battery, is refused.
  wakeLock = wanted
    ? navigator.wakeLock.request('screen').catch(() => null)
    : null;
}
document.addEventListener('visibilitychange', applyWakeLock);

export const device: Device = {
  version,
  defaultServerUrl: location.origin,
  hasWebRtc: typeof RTCPeerConnection !== 'undefined',
  id: async () => tabId,
  copyText: text => navigator.clipboard.writeText(text),
  keepAwake(awake) {
    wanted = awake;
    applyWakeLock();
  },
};
