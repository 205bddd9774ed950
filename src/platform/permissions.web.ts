import type { PermissionName, Permissions, PermissionStatus } from './types';

const NAMES: PermissionName[] = ['camera', 'microphone', 'notifications'];

// Safari and Firefox go back to "prompt" after an answer that was not remembered.
let captureAnswer: PermissionStatus = 'unasked';

async function statusOf(
  name: PermissionName,
  onPrompt: PermissionStatus,
): Promise<PermissionStatus> {
  const { state } = await navigator.permissions.query({ name });
  return state === 'prompt' ? onPrompt : state;
}

export const permissions: Permissions = {
  check: async () => ({
    camera: await statusOf('camera', captureAnswer),
    microphone: await statusOf('microphone', captureAnswer),
    // Safari on an iPad has none.
    notifications:
      'Notification' in globalThis
        ? await statusOf('notifications', 'unasked')
        : 'denied',
  }),
  async requestCapture() {
    const { camera, microphone } = await permissions.check();
    if (camera !== 'granted' || microphone !== 'granted') {
      try {
        const stream = await navigator.mediaDevices.getUserMedia({
          audio: true,
          video: true,
        });
        stream.getTracks().forEach(track => track.stop());
        captureAnswer = 'granted';
      } catch (error) {
        // A missing or busy camera is not a refusal: the stage says what it lacks.
        const refused = (error as DOMException).name === 'NotAllowedError';
        captureAnswer = refused ? 'denied' : 'granted';
      }
    }
    return permissions.check();
  },
  async requestNotifications() {
    await globalThis.Notification?.requestPermission();
    return permissions.check();
  },
  onChange(listener) {
    const watching = new AbortController();
    const { signal } = watching;
    NAMES.forEach(async name => {
      const status = await navigator.permissions.query({ name });
      status.addEventListener('change', listener, { signal });
    });
    addEventListener('focus', listener, { signal });
    return () => watching.abort();
  },
  openSettings: null,
};
