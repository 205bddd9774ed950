import { setImmediate as settle } from 'node:timers/promises';
import { expect, test, vi } from 'vitest';
import { Senders, type Sending } from './Senders';

const camera = (height: number): any => ({
  getSettings: () => ({ width: 2 * height, height }),
});

function sending() {
  const sender: any = {
    track: null,
    encodings: [{}],
    getParameters: () => ({ encodings: sender.encodings }),
    setParameters: vi.fn(async ({ encodings }) => {
      sender.encodings = encodings;
    }),
    replaceTrack: vi.fn(async track => {
      sender.track = track;
    }),
  };
  const microphone: any = { track: null, replaceTrack: vi.fn() };
  const wanted: Sending = {
    tracks: { microphone: null, camera: camera(720), screen: null },
    live: true,
    connected: false,
    status: { muted: false },
    wants: { camera: 'large', screen: 'hidden' },
    line: 'clean',
  };
  const senders = new Senders([microphone, sender], () => wanted, vi.fn());
  async function update() {
    senders.update();
    await settle();
  }
  return { senders, sender, wanted, update };
}

test('a picture whose restart was refused once is restarted by the next update', async () => {
  const { sender, wanted, update } = sending();
  wanted.wants.camera = 'hidden';
  await update();
  sender.setParameters.mockRejectedValueOnce(new Error());
  wanted.wants.camera = 'large';
  await update();
  await update();
  expect(sender.encodings[0].active).toBe(true);
});

test('parameters that are always refused are given up on', async () => {
  const { sender, update } = sending();
  sender.setParameters.mockRejectedValue(new Error());
  for (let count = 0; count < 10; count += 1) {
    await update();
  }
  expect(sender.setParameters).toHaveBeenCalledTimes(3);
});

test('a slow change of track is not overtaken when something beside it fails', async () => {
  const { sender, wanted, update } = sending();
  let finish = () => {};
  sender.replaceTrack.mockImplementationOnce(async (track: unknown) => {
    await new Promise<void>(resolve => (finish = resolve));
    sender.track = track;
  });
  sender.setParameters.mockRejectedValueOnce(new Error());
  await update();
  wanted.tracks.camera = camera(1080);
  await update();
  finish();
  await settle();
  expect(sender.track).toBe(wanted.tracks.camera);
});

test('on a bad line the picture gives way', async () => {
  const { sender, wanted, update } = sending();
  wanted.line = 'bad';
  await update();
  expect(sender.encodings[0].maxBitrate).toBe(400_000);
});

test('a hold takes the tracks off even if the browser refuses parameters, and says so only then', async () => {
  const { senders, sender, wanted, update } = sending();
  await update();
  sender.setParameters.mockRejectedValue(new Error());
  wanted.live = false;
  expect(senders.withholding).toBe(false);
  await update();
  expect(sender.track).toBeNull();
  expect(senders.withholding).toBe(true);
});
