import type { BrowserContext, Frame, Page } from 'playwright-core';

export type Capture = { width: number; height: number; frameRate: number };

/** Small enough for six people on two cores. */
export const SMALL_CAPTURE: Capture = {
  width: 320,
  height: 180,
  frameRate: 15,
};

type Picture = { frames: number; lines: number; packetsSent: number };
export type Flow = {
  /** Tells one connection from another. */
  connection: number;
  state: RTCPeerConnectionState;
  camera: Picture;
  screen: Picture;
  audioEnergy: number;
  audioPacketsSent: number;
  bytesSent: number;
  /** How this end reaches the other: `host`, `relay/udp`, `relay/tcp`… */
  route: string;
};

declare global {
  /** What `installProbe` leaves in each page and frame. */
  var probe: {
    tracks: MediaStreamTrack[];
    inMemory(): RTCPeerConnection[];
    open(): RTCPeerConnection[];
    flows(): Promise<Flow[]>;
  };
}

/** Runs in the page. It watches the browser's own API, and leaves the product's code alone. */
export function installProbe(capture: Capture | null) {
  // Held weakly, so that the probe itself keeps no finished call in memory.
  const connections: WeakRef<RTCPeerConnection>[] = [];
  const numbers = new WeakMap<RTCPeerConnection, number>();
  const closings = new WeakMap<RTCPeerConnection, Promise<void>>();

  /** No event tells of a close on this side. */
  function watchForClose(connection: RTCPeerConnection) {
    const close = connection.close.bind(connection);
    return new Promise<void>(resolve => {
      connection.close = () => resolve(close());
    });
  }

  async function flowOf(connection: RTCPeerConnection): Promise<Flow> {
    // Firefox never answers if the connection closes meanwhile.
    const report = await Promise.race([
      connection.getStats(),
      closings.get(connection),
    ]);
    if (!report) {
      throw new Error('The connection closed while it was being read.');
    }
    const all = [...report.values()];
    const [microphone, camera, screen] = connection.getTransceivers();
    const find = (type: string, from?: RTCRtpTransceiver) =>
      all.find(each => each.type === type && each.mid === from?.mid) ?? {};
    const picture = (from?: RTCRtpTransceiver) => {
      const {
        framesDecoded = 0,
        frameWidth = 0,
        frameHeight = 0,
      } = find('inbound-rtp', from);
      return {
        frames: framesDecoded,
        lines: Math.min(frameWidth, frameHeight),
        packetsSent: find('outbound-rtp', from).packetsSent ?? 0,
      };
    };
    const transport = all.find(each => each.type === 'transport');
    const local = report.get(
      report.get(transport?.selectedCandidatePairId)?.localCandidateId,
    );
    return {
      connection: numbers.get(connection)!,
      state: connection.connectionState,
      camera: picture(camera),
      screen: picture(screen),
      audioEnergy: find('inbound-rtp', microphone).totalAudioEnergy ?? 0,
      audioPacketsSent: find('outbound-rtp', microphone).packetsSent ?? 0,
      bytesSent: transport?.bytesSent ?? 0,
      route: local?.relayProtocol
        ? `relay/${local.relayProtocol}`
        : local?.candidateType,
    };
  }

  globalThis.probe = {
    tracks: [],
    inMemory: () => connections.flatMap(reference => reference.deref() ?? []),
    open: () =>
      probe
        .inMemory()
        .filter(({ signalingState }) => signalingState !== 'closed'),
    flows: async () =>
      (await Promise.allSettled(probe.open().map(flowOf))).flatMap(result =>
        result.status === 'fulfilled' ? [result.value] : [],
      ),
  };

  window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
    construct(Connection, [configuration]) {
      const connection = new Connection(configuration);
      numbers.set(connection, connections.push(new WeakRef(connection)));
      closings.set(connection, watchForClose(connection));
      return connection;
    },
  });

  const devices = navigator.mediaDevices;
  const getUserMedia = devices?.getUserMedia.bind(devices);
  if (devices) {
    // Chromium's second fake camera gives depth, which no call can carry. Its third gives a picture.
    const enumerate = devices.enumerateDevices.bind(devices);
    devices.enumerateDevices = async () =>
      (await enumerate()).filter(({ label }) => label !== 'fake_device_1');
    devices.getUserMedia = async ({ audio, video } = {}) => {
      const stream = await getUserMedia({
        // A fake microphone has no echo or noise, and looking for them costs much CPU.
        audio:
          audio &&
          (capture
            ? {
                ...(audio as object),
                echoCancellation: false,
                noiseSuppression: false,
                autoGainControl: false,
              }
            : audio),
        video: video && capture ? { ...(video as object), ...capture } : video,
      });
      probe.tracks = [
        ...probe.tracks.filter(track => track.readyState === 'live'),
        ...stream.getTracks(),
      ];
      return stream;
    };
  }
}

/** A null `capture` leaves the camera and microphone as the product asks for them. */
export async function probeMedia(
  context: BrowserContext,
  capture: Capture | null,
) {
  // tsx, which runs the benchmarks, wraps named functions in a helper that a page lacks.
  await context.addInitScript('globalThis.__name = value => value');
  await context.addInitScript(installProbe, capture);
}

/** Where the engine runs: the stage's frame in the agent app, and the page itself for a customer. */
export async function stageOf(target: Page | Frame): Promise<Frame> {
  if (!('mainFrame' in target)) {
    return target;
  }
  if (!target.url().includes('/agent/')) {
    return target.mainFrame();
  }
  const element = await target.waitForSelector('iframe[src$="/stage/"]', {
    state: 'attached',
  });
  const frame = (await element.contentFrame())!;
  await element.dispose();
  await frame.waitForURL('**/stage/');
  return frame;
}

/** What has been received and sent on each open connection. */
export async function readFlows(target: Page | Frame): Promise<Flow[]> {
  return (await stageOf(target)).evaluate(() => probe.flows());
}
