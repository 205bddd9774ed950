import { FRAME_CHANNEL } from '../protocol/cobrowse/mirrorPages';
import type {
  MirrorClient,
  PageClient,
  Surface,
  SurfaceListener,
  ViewerSurface,
} from '../protocol/cobrowse/surface';

// No popups, and no navigating of the page around it.
const SANDBOX =
  'allow-scripts allow-same-origin allow-forms allow-modals allow-downloads';
const DENIED = ['camera', 'microphone', 'display-capture', 'geolocation'];

/** How long after a page has loaded its recorder may take to speak. */
const RECORDER_GRACE_MS = 5000;

function frameOf(
  title: string,
  sandbox: string,
  src: string,
): HTMLIFrameElement {
  const frame = document.createElement('iframe');
  frame.title = title;
  frame.setAttribute('sandbox', sandbox);
  frame.allow = DENIED.map(feature => `${feature} 'none'`).join('; ');
  frame.referrerPolicy = 'no-referrer';
  frame.style.cssText =
    'display: block; width: 100%; height: 100%; border: 0; background: #fff; color-scheme: light';
  // Now and then Chromium draws a new frame, yet gives its input to this element until it moves.
  frame.onpointerdown = () => {
    frame.style.translate = frame.style.translate ? '' : '0 0.01px';
  };
  frame.src = src;
  return frame;
}

/** The channel that a frame's document hands over as it starts. An opaque origin is known by its window. */
function channelFrom(
  frame: HTMLIFrameElement | null,
  { source, data, ports }: MessageEvent,
): MessagePort | undefined {
  const isOffer = frame && source === frame.contentWindow;
  return isOffer && data === FRAME_CHANNEL ? ports[0] : undefined;
}

/** Shows the viewer in a frame that fills `container`, until the returned function is called. */
export function showMirror(
  container: HTMLElement,
  title: string,
  mirror: MirrorClient,
  url: string,
  labels: ViewerSurface['labels'],
): () => void {
  const frame = frameOf(title, 'allow-scripts', url);
  let channel: MessagePort | undefined;
  const onMessage = (event: MessageEvent): void => {
    const offered = channelFrom(frame, event);
    if (offered) {
      channel?.close();
      channel = offered;
      channel.onmessage = ({ data }) => mirror.receive(data);
    }
  };
  addEventListener('message', onMessage);
  container.append(frame);
  mirror.attach({
    post: data => channel?.postMessage(data),
    labels,
  });
  return () => {
    mirror.attach(null);
    removeEventListener('message', onMessage);
    channel?.close();
    frame.remove();
  };
}

/** Runs the live page in a frame that fills `container`, until the returned function is called. */
export function showPage(
  container: HTMLElement,
  title: string,
  page: PageClient,
): () => void {
  const surface = new FrameSurface(container, title, page);
  page.attach(surface);
  return () => {
    page.detach(surface);
    surface.close();
  };
}

class FrameSurface implements Surface {
  private readonly container: HTMLElement;
  private readonly title: string;
  private readonly listener: SurfaceListener;
  private frame: HTMLIFrameElement | null = null;
  private frameOrigin = '';
  private site = '';
  private graceTimer = 0;
  /** To the frame's latest document that has a recorder. */
  private channel: { port: MessagePort; origin: string } | null = null;

  constructor(
    container: HTMLElement,
    title: string,
    listener: SurfaceListener,
  ) {
    this.container = container;
    this.title = title;
    this.listener = listener;
    addEventListener('message', this.onMessage);
  }

  /** A new frame each time, which keeps co-browsed pages out of the tab's own history. */
  load({ url, frameOrigin }: Parameters<Surface['load']>[0]): void {
    this.clear();
    if (!frameOrigin) {
      this.listener.failed('no_gateway');
      return;
    }
    this.site = new URL(url).origin;
    this.frameOrigin = frameOrigin;
    const frame = frameOf(
      this.title,
      SANDBOX,
      frameOrigin + url.slice(this.site.length),
    );
    frame.addEventListener('load', () => this.awaitRecorder());
    this.frame = frame;
    this.container.append(frame);
  }

  post(data: string): void {
    if (this.channel?.origin === this.frameOrigin) {
      this.channel.port.postMessage(data);
    }
  }

  close(): void {
    this.clear();
    removeEventListener('message', this.onMessage);
  }

  private clear(): void {
    clearTimeout(this.graceTimer);
    this.channel?.port.close();
    this.channel = null;
    this.frame?.remove();
    this.frame = null;
  }

  /** A browser does not say why a frame is empty, so silence is the only sign. */
  private awaitRecorder(): void {
    clearTimeout(this.graceTimer);
    this.graceTimer = window.setTimeout(
      () =>
        this.listener.failed(
          this.frameOrigin === this.site ? 'no_bridge' : 'unreachable',
        ),
      RECORDER_GRACE_MS,
    );
    this.post(JSON.stringify({ type: 'ping' }));
  }

  private readonly onMessage = (event: MessageEvent): void => {
    const { origin } = event;
    const port = channelFrom(this.frame, event);
    if (!port) {
      return;
    }
    // A site that is framed directly may redirect to another.
    if (this.frameOrigin === this.site && origin !== 'null') {
      this.frameOrigin = this.site = origin;
    }
    const site = origin === this.frameOrigin ? this.site : origin;
    this.channel?.port.close();
    this.channel = { port, origin };
    port.onmessage = ({ data }) => {
      clearTimeout(this.graceTimer);
      this.listener.receive(data, site);
    };
  };
}
