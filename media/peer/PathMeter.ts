import type { Quality } from '../../protocol/media';

type Reading = {
  /** Counters, each under its report's id. */
  pairBytes: Map<string, number>;
  received: number;
  lost: number;
  audioEnergy: number;
  audioSeconds: number;
  roundTripSeconds: number;
  /** The estimate of the uplink, while it is what holds video back. */
  starvedBitrate: number;
};

const WINDOW = 10;
const SETTLING_READINGS = 4;
const MIN_PACKETS = 30;
const LASTING_READINGS = 3;
const LARGE_LINES = 360;
const THRESHOLDS = [
  { quality: 'poor', loss: 0.05, roundTripSeconds: 0.7, bitrate: 350_000 },
  { quality: 'fair', loss: 0.02, roundTripSeconds: 0.35, bitrate: 500_000 },
] as const;

function read(report: RTCStatsReport): Reading {
  const reading: Reading = {
    pairBytes: new Map(),
    received: 0,
    lost: 0,
    audioEnergy: 0,
    audioSeconds: 0,
    roundTripSeconds: 0,
    starvedBitrate: Infinity,
  };
  let estimate = Infinity;
  let starved = false;
  report.forEach(stats => {
    if (stats.type === 'candidate-pair') {
      reading.pairBytes.set(stats.id, stats.bytesReceived ?? 0);
      // Only the pair in use has an estimate. Firefox has none, and marks that pair instead.
      if (stats.availableOutgoingBitrate || stats.selected) {
        estimate = stats.availableOutgoingBitrate ?? Infinity;
        reading.roundTripSeconds = stats.currentRoundTripTime ?? 0;
      }
    } else if (stats.type === 'inbound-rtp') {
      const resent = stats.retransmittedPacketsReceived ?? 0;
      reading.received += (stats.packetsReceived ?? 0) - resent;
      reading.lost += stats.packetsLost ?? 0;
      // Speech that is sent again counts as never lost, so the requests for it stand in.
      reading.lost += stats.kind === 'audio' ? stats.nackCount ?? 0 : 0;
      reading.audioEnergy += stats.totalAudioEnergy ?? 0;
      reading.audioSeconds += stats.totalSamplesDuration ?? 0;
    } else if (stats.type === 'outbound-rtp') {
      // A thumbnail asks for little, so a low estimate beside it proves nothing.
      const wantsMore =
        stats.qualityLimitationReason === 'bandwidth' ||
        Math.min(stats.frameWidth, stats.frameHeight) >= LARGE_LINES;
      starved ||= wantsMore && stats.framesPerSecond > 0;
    }
  });
  return { ...reading, starvedBitrate: starved ? estimate : Infinity };
}

/** Turns one connection's statistics, read once a tick, into what the call needs to know. */
export class PathMeter {
  /** Something arrived since the reading before. */
  heard = false;
  /** The peer's loudness since the reading before, from 0 to 1. */
  level = 0;
  quality: Quality = 'unknown';
  private readings: Reading[] = [];
  private settling = 0;

  get roundTripMs(): number {
    return 1000 * (this.readings.at(-1)?.roundTripSeconds ?? 0);
  }

  /** The share of packets lost lately, unless they all went in one outage. */
  get lastingLoss(): number {
    const losing = this.readings.filter(
      ({ lost }, index, all) => lost > (all[index - 1]?.lost ?? lost),
    );
    return losing.length < LASTING_READINGS ? 0 : this.loss();
  }

  /** What an outage lost says nothing of the path that follows it. */
  forget(): void {
    this.settling = SETTLING_READINGS;
  }

  /** Whether anything has arrived since the last reading. */
  hasNews(report: RTCStatsReport): boolean {
    const before = this.readings.at(-1)?.pairBytes;
    return [...read(report).pairBytes].some(
      ([id, bytes]) => bytes > (before?.get(id) ?? 0),
    );
  }

  add(report: RTCStatsReport): void {
    const now = read(report);
    const before = this.readings.at(-1) ?? now;
    this.heard = this.hasNews(report);
    this.settling -= 1;
    this.readings =
      this.settling > 0 ? [now] : [...this.readings.slice(1 - WINDOW), now];

    const seconds = now.audioSeconds - before.audioSeconds;
    this.level =
      seconds > 0
        ? Math.sqrt((now.audioEnergy - before.audioEnergy) / seconds)
        : 0;
    this.quality = this.settling > 0 ? 'unknown' : this.grade();
  }

  private loss(): number {
    const [first, last] = [this.readings[0], this.readings.at(-1)];
    if (!first || !last) {
      return 0;
    }
    const lost = last.lost - first.lost;
    const packets = lost + last.received - first.received;
    return packets < MIN_PACKETS ? 0 : lost / packets;
  }

  /** Delay and bandwidth count only when bad for the last few readings, so that a blip does not show. */
  private grade(): Quality {
    const loss = this.loss();
    const recent = this.readings.slice(-4);
    const crossed = THRESHOLDS.find(
      limit =>
        loss >= limit.loss ||
        recent.every(each => each.roundTripSeconds >= limit.roundTripSeconds) ||
        recent.every(each => each.starvedBitrate < limit.bitrate),
    );
    return crossed?.quality ?? 'good';
  }
}
