import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { Devices } from './Devices';

beforeEach(() => {
  const stored = new Map();
  vi.stubGlobal('localStorage', {
    getItem: stored.get.bind(stored),
    setItem: stored.set.bind(stored),
  });
  vi.stubGlobal('HTMLMediaElement', { prototype: { setSinkId() {} } });
});

afterEach(() => {
  vi.unstubAllGlobals();
});

type Device = {
  kind: string;
  deviceId: string;
  facingMode?: string;
  plays?: boolean;
  busy?: boolean;
};

const MICROPHONE = { kind: 'audio', deviceId: 'built-in' };
const HEADSET = { kind: 'audio', deviceId: 'headset', plays: true };
const WEBCAM_MICROPHONE = { kind: 'audio', deviceId: 'webcam' };
const FRONT = { kind: 'video', deviceId: 'front', facingMode: 'user' };
const REAR = { kind: 'video', deviceId: 'rear', facingMode: 'environment' };

/** A machine's devices, of which the first of a kind is the default. Opening waits for `allow`. */
function machine(...plugged: Device[]) {
  const tracks: any[] = [];
  const prompts: (() => void)[] = [];
  const open = ([kind, { deviceId, facingMode }]: [string, any]) => {
    const device = plugged.find(
      each =>
        each.kind === kind &&
        each.deviceId === (deviceId?.exact ?? each.deviceId) &&
        each.facingMode === (facingMode?.exact ?? each.facingMode),
    );
    if (!device) {
      throw new DOMException('', 'NotFoundError');
    }
    if (device.busy) {
      throw new DOMException('', 'NotReadableError');
    }
    const getSettings = () => ({ ...device, groupId: device.deviceId });
    const track = {
      ...device,
      live: true,
      enabled: true,
      getSettings,
      stop: () => (track.live = false),
    };
    return track;
  };
  const mediaDevices = Object.assign(new EventTarget(), {
    enumerateDevices: async () =>
      plugged.flatMap(({ kind, deviceId, plays }) =>
        [`${kind}input`, ...(plays ? ['audiooutput'] : [])].map(listedAs => ({
          kind: listedAs,
          deviceId,
          label: deviceId.replace(/#.*/, ''),
          groupId: deviceId,
        })),
      ),
    async getUserMedia(constraints: object) {
      await new Promise<void>(resolve => prompts.push(resolve));
      const opened = Object.entries(constraints).map(open);
      tracks.push(...opened);
      return { getTracks: () => opened };
    },
  });
  vi.stubGlobal('navigator', { mediaDevices });
  vi.stubGlobal('document', new EventTarget());
  return {
    devices: new Devices(
      () => {},
      () => {},
    ),
    live: () => tracks.filter(track => track.live),
    allowOne: () => prompts.shift()?.(),
    /** Returns the devices that are then open. */
    async allow() {
      for (await settle(); prompts.length > 0; await settle()) {
        this.allowOne();
      }
      return this.live()
        .map(track => track.deviceId)
        .sort();
    },
    plug(...now: Device[]) {
      plugged = now;
      mediaDevices.dispatchEvent(new Event('devicechange'));
    },
  };
}

test('in any order of events, exactly what is wanted stays open, and muted stays muted', async () => {
  const step = fc.tuple(
    fc.constantFrom(
      'setActive',
      'mute',
      'setCamera',
      'switchCamera',
      'retry',
      'allow',
      'allow',
    ),
    fc.boolean(),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 30, size: 'max' }),
      async steps => {
        const phone = machine(MICROPHONE, FRONT, REAR);
        const wish: Record<string, boolean> = {
          setActive: false,
          mute: false,
          setCamera: true,
        };
        for (const [name, on] of steps) {
          wish[name] = on;
          name === 'allow' ? phone.allowOne() : phone.devices[name](on);
          await settle();
          expect(
            phone
              .live()
              .filter(
                ({ kind, enabled }) =>
                  kind === 'audio' && enabled === wish.mute,
              ),
          ).toEqual([]);
        }
        await phone.allow();
        const wanted = wish.setActive
          ? ['audio', ...(wish.setCamera ? ['video'] : [])]
          : [];
        expect(
          phone
            .live()
            .map(({ kind }) => kind)
            .sort(),
        ).toEqual(wanted);
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});

test('an unplugged headset gives way to the default microphone, even if its track does not end', async () => {
  const desk = machine(
    { kind: 'audio', deviceId: 'headset' },
    MICROPHONE,
    FRONT,
  );
  desk.devices.setActive(true);
  expect(await desk.allow()).toEqual(['front', 'headset']);
  desk.plug(MICROPHONE, FRONT);
  expect(await desk.allow()).toEqual(['built-in', 'front']);
});

test('without a camera the microphone opens alone, and a camera plugged in later is used', async () => {
  const desk = machine(MICROPHONE);
  desk.devices.setActive(true);
  expect(await desk.allow()).toEqual(['built-in']);
  expect(desk.devices).toMatchObject({
    camera: 'unavailable',
    faults: { audio: null, video: 'missing' },
  });
  desk.plug(MICROPHONE, FRONT);
  expect(await desk.allow()).toEqual(['built-in', 'front']);
});

test.each([
  [
    'a phone passes over its extra lenses',
    [FRONT, { ...FRONT, deviceId: 'wide' }, REAR],
    'rear',
  ],
  [
    'a laptop finds its document camera',
    [FRONT, { kind: 'video', deviceId: 'usb' }],
    'usb',
  ],
])(
  'switching the camera: %s, knows that it shows things, and comes back',
  async (_name, cameras, second) => {
    const device = machine(MICROPHONE, ...cameras);
    device.devices.setActive(true);
    await device.allow();
    for (const expected of [second, 'front', second]) {
      device.devices.switchCamera();
      expect(await device.allow()).toEqual(['built-in', expected]);
      expect(device.devices.showsThings).toBe(expected === second);
    }
  },
);

async function inUse(...plugged: Device[]) {
  const desk = machine(...plugged);
  desk.devices.setActive(true);
  await desk.allow();
  return desk;
}

test('a choice is remembered, by its name where the id has changed, and waits while its device is away', async () => {
  const desk = await inUse(
    MICROPHONE,
    { ...WEBCAM_MICROPHONE, deviceId: 'webcam#1' },
    FRONT,
    REAR,
  );
  desk.devices.choose('microphone', 'webcam#1');
  desk.devices.choose('camera', 'rear');
  expect(await desk.allow()).toEqual(['rear', 'webcam#1']);

  const nextDay = await inUse(MICROPHONE, FRONT, REAR);
  expect(await nextDay.allow()).toEqual(['built-in', 'rear']);
  nextDay.plug(
    MICROPHONE,
    { ...WEBCAM_MICROPHONE, deviceId: 'webcam#2' },
    FRONT,
    REAR,
  );
  expect(await nextDay.allow()).toEqual(['rear', 'webcam#2']);
});

test('a headset is followed in and out, still muted, and a webcam’s microphone is not', async () => {
  const desk = await inUse(MICROPHONE, FRONT);
  desk.devices.choose('microphone', 'built-in');
  desk.devices.mute(true);
  desk.plug(MICROPHONE, WEBCAM_MICROPHONE, FRONT);
  expect(await desk.allow()).toEqual(['built-in', 'front']);
  desk.plug(MICROPHONE, HEADSET, FRONT);
  expect(await desk.allow()).toEqual(['front', 'headset']);
  expect(desk.devices.menus.speaker.current).toBe('headset');
  expect(desk.devices.tracks.audio?.enabled).toBe(false);
  desk.plug(MICROPHONE, FRONT);
  expect(await desk.allow()).toEqual(['built-in', 'front']);
  expect(desk.devices.menus.speaker.current).toBeNull();
});

test('the system’s new default microphone is followed', async () => {
  const desk = await inUse(MICROPHONE, WEBCAM_MICROPHONE, FRONT);
  desk.plug(WEBCAM_MICROPHONE, MICROPHONE, FRONT);
  expect(await desk.allow()).toEqual(['front', 'webcam']);
});

test('the default stands in for a chosen device that will not open, and the menu says so', async () => {
  const desk = await inUse(MICROPHONE, { ...HEADSET, busy: true }, FRONT);
  desk.devices.choose('microphone', 'headset');
  expect(await desk.allow()).toEqual(['built-in', 'front']);
  expect(desk.devices.menus.microphone.current).toBeNull();
});

test('of two cameras chosen in quick succession, the second ends up open', async () => {
  const desk = await inUse(MICROPHONE, FRONT, REAR, {
    kind: 'video',
    deviceId: 'usb',
  });
  desk.devices.choose('camera', 'rear');
  desk.devices.choose('camera', 'usb');
  expect(await desk.allow()).toEqual(['built-in', 'usb']);
});
