import { describe, expect, test } from 'vitest';
import { diagnose } from './diagnose';
import { PathMeter } from './PathMeter';
import { Watchdog } from './Watchdog';

/** Reads a second's traffic every tick, as the browser reports it. */
function meterAfter(
  ticks: number,
  { loss = 0, roundTrip = 0.05, estimate = 2e6, limitedBy = 'none' },
  meter = new PathMeter(),
) {
  for (let tick = 1; tick <= ticks; tick += 1) {
    meter.add([
      {
        type: 'candidate-pair',
        id: 'idle',
        bytesReceived: 10,
        currentRoundTripTime: 3,
      },
      {
        type: 'candidate-pair',
        id: 'used',
        bytesReceived: tick * 1000,
        currentRoundTripTime: roundTrip,
        availableOutgoingBitrate: estimate,
      },
      {
        type: 'inbound-rtp',
        packetsReceived: tick * (100 - loss),
        packetsLost: tick * loss,
        totalAudioEnergy: tick * 0.02,
        totalSamplesDuration: tick * 0.5,
      },
      {
        type: 'outbound-rtp',
        qualityLimitationReason: limitedBy,
        framesPerSecond: 15,
      },
    ] as never);
  }
  return meter;
}

describe('the meter', () => {
  test.each([
    [{}, 'good'],
    [{ loss: 3 }, 'fair'],
    [{ loss: 10 }, 'poor'],
    [{ roundTrip: 0.4 }, 'fair'],
    [{ roundTrip: 0.9 }, 'poor'],
    [{ estimate: 250_000, limitedBy: 'bandwidth' }, 'poor'],
    [{ estimate: 250_000, limitedBy: 'cpu' }, 'good'],
  ])('grades %j as %s', (path, quality) => {
    expect(meterAfter(12, path).quality).toBe(quality);
  });

  test('hears only new bytes, and measures loudness', () => {
    const meter = meterAfter(3, {});
    expect(meter.heard).toBe(true);
    expect(meter.level).toBeCloseTo(0.2);
    meter.add([
      { type: 'candidate-pair', id: 'used', bytesReceived: 3000 },
    ] as never);
    expect(meter.heard).toBe(false);
  });

  test('does not hold an outage against the path that follows it', () => {
    const meter = meterAfter(12, { loss: 50 });
    meter.forget();
    expect(meterAfter(5, {}, meter).quality).toBe('good');
  });
});

describe('the watchdog', () => {
  const silence = (watchdog: Watchdog, ticks: number) =>
    Array.from({ length: ticks }, () => watchdog.silentTick());

  test('restarts ICE after 1.5 s of silence, then every 5 s, and starts over after 20 s', () => {
    const watchdog = new Watchdog();
    watchdog.heard();
    expect(silence(watchdog, 3)).toEqual([null, null, 'restartIce']);
    expect(watchdog.path).toBe('reconnecting');
    expect(
      silence(watchdog, 37).filter(remedy => remedy && remedy !== 'repeat'),
    ).toEqual(['restartIce', 'restartIce', 'restartIce', 'startOver']);
    watchdog.heard();
    expect(watchdog.path).toBe('connected');
  });

  test.each([
    [0, true, [null, null, 'startOver']],
    [4, true, [null, 'startOver', 'repeat']],
    [10, true, ['restartIce', null, 'repeat']],
    [0, false, [null, null, null, 'restartIce']],
  ])(
    'when the socket returns after %i silent ticks, with the peer connected (%s), and the path does not: %j',
    (ticks, peerConnected, remedies) => {
      const watchdog = new Watchdog();
      watchdog.heard();
      silence(watchdog, ticks);
      expect([
        watchdog.socketReturned(peerConnected),
        ...silence(watchdog, remedies.length - 1),
      ]).toEqual(remedies);
      expect(
        silence(watchdog, 7).filter(remedy => remedy && remedy !== 'repeat'),
      ).toEqual([]);
    },
  );

  test('leaves alone a path that outlived the socket, through a brief stall and a later one', () => {
    const watchdog = new Watchdog();
    watchdog.heard();
    expect([watchdog.socketReturned(true), watchdog.silentTick()]).toEqual([
      null,
      null,
    ]);
    watchdog.heardTick();
    watchdog.heard();
    expect(silence(watchdog, 2)).toEqual([null, null]);
  });

  test('calls a path that never worked failed after 12 s, and goes on trying', () => {
    const watchdog = new Watchdog();
    expect(silence(watchdog, 23)).toContain('repeat');
    expect(watchdog.path).toBe('connecting');
    expect(silence(watchdog, 10)).toContain('restartIce');
    expect(watchdog.path).toBe('failed');
  });
});

const relay = ['candidate:1 1 udp 1 192.0.2.1 5000 typ relay'];
const host = ['candidate:1 1 udp 1 192.0.2.2 5000 typ host'];

test.each([
  ['noReply', { replied: false }],
  ['noRelay', { ice: { iceServers: [], iceTransportPolicy: 'all' as const } }],
  ['relayUnreachable', { localCandidates: host }],
  ['theirNetwork', { remoteCandidates: host }],
  ['blocked', {}],
])('a failure is put down to %s', (cause, evidence) => {
  const ice = {
    iceServers: [{ urls: ['turn:relay.example'] }],
    iceTransportPolicy: 'all' as const,
  };
  expect(
    diagnose({
      ice,
      replied: true,
      localCandidates: relay,
      remoteCandidates: relay,
      ...evidence,
    }),
  ).toBe(cause);
});
