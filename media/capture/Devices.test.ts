import { setImmediate as settle } from 'node:timers/promises';
import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { Devices } from './Devices';

afterEach(() => {
  vi.unstubAllGlobals();
});

type Device = { kind: string; deviceId: string; facingMode?: string };

const MICROPHONE = { kind: 'audio', deviceId: 'built-in' };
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
      plugged.map(({ kind, deviceId }) => ({
        kind: `${kind}input`,
        deviceId,
        groupId: deviceId,
      })),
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
  'switching the camera: %s, shows it uncropped, and comes back',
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
