import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { browserBundles, distDir } from '../../../scripts/lib/bundles';
import { skippingClock } from '../../../server/testing/clocks';
import { scratchFolder, startServer } from '../../../server/testing/setup';

declare global {
  /** What nothing caught, and what the page's policy blocked, since it loaded. */
  var faults: string[];
}

function recordFaults() {
  globalThis.faults = [];
  addEventListener('error', ({ message }) => faults.push(message));
  addEventListener('unhandledrejection', ({ reason }) =>
    faults.push(String(reason)),
  );
  addEventListener('securitypolicyviolation', event =>
    faults.push(`${event.violatedDirective} ${event.blockedURI}`),
  );
}

/** With no GPU, drawing the mock camera at full size leaves the page no time for anything else. */
function shrinkCamera() {
  const { getUserMedia } = MediaDevices.prototype;
  MediaDevices.prototype.getUserMedia = function ({ audio, video } = {}) {
    const small = { width: 320, height: 180, frameRate: 5 };
    return getUserMedia.call(this, { audio, video: video && small });
  };
}

/** WebKitGTK is built without WebRTC. This connection takes every call, and never connects. */
export function standInForWebRtc() {
  const never = () => new Promise(() => {});
  (window as any).RTCPeerConnection = class extends EventTarget {
    signalingState = 'stable';
    connectionState = 'new';
    iceConnectionState = 'new';
    createOffer = never;
    setRemoteDescription = never;
    getStats = async () => new Map();
    getTransceivers = () => [];
    createDataChannel = () => Object.assign(new EventTarget(), { close() {} });
    addTransceiver() {}
    setConfiguration() {}
    close() {}
  };
}

/**
 * The real server, on a copy of the built pages that run `first` before their own scripts.
 * WebDriver has no way to add a script to a page as it loads.
 */
export function startServerForWebKit(
  first: (() => void)[] = [standInForWebRtc],
  options: Parameters<typeof startServer>[0] = {},
) {
  const copy = scratchFolder();
  const script = [recordFaults, shrinkCamera, ...first]
    .map(run => `(${run})();`)
    .join('\n');
  for (const bundle of browserBundles) {
    const folder = join(copy, bundle);
    cpSync(join(distDir, bundle), folder, { recursive: true });
    writeFileSync(join(folder, 'first.js'), script);
    for (const name of readdirSync(folder).filter(n => n.endsWith('.html'))) {
      const html = readFileSync(join(folder, name), 'utf8');
      const tag = `<script src="/${bundle}/first.js"></script>`;
      writeFileSync(join(folder, name), html.replace('<script', `${tag}$&`));
    }
  }
  return startServer({ clock: skippingClock(), distDir: copy, ...options });
}
