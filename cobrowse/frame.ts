import type {
  MirrorClient,
  PageClient,
  Surface,
  SurfaceListener,
  ViewerSurface,
} from '../protocol/cobrowseSurface';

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
  frame.src = src;
  return frame;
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
  const onMessage = ({ source, data }: MessageEvent): void => {
    // Its origin is opaque, so it is known by its window.
    if (source === frame.contentWindow) {
      mirror.receive(data);
    }
  };
  addEventListener('message', onMessage);
  container.append(frame);
  mirror.attach({
    post: data => frame.contentWindow?.postMessage(data, '*'),
    labels,
  });
  return () => {
    mirror.attach(null);
    removeEventListener('message', onMessage);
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
  private notices: MessagePort | undefined;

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
    this.frame?.contentWindow?.postMessage(data, this.frameOrigin);
  }

  close(): void {
    this.clear();
    removeEventListener('message', this.onMessage);
  }

  private clear(): void {
    clearTimeout(this.graceTimer);
    this.notices?.close();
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
    // The recorder sends its notices through this channel, which only the expected site is given.
    const { port1, port2 } = new MessageChannel();
    const { site } = this;
    this.notices?.close();
    this.notices = port1;
    port1.onmessage = ({ data }) => this.listener.receive(data, site);
    this.frame?.contentWindow?.postMessage(
      JSON.stringify({ type: 'ping' }),
      this.frameOrigin,
      [port2],
    );
  }

  private readonly onMessage = ({
    source,
    origin,
    data,
  }: MessageEvent): void => {
    if (this.frame && source === this.frame.contentWindow) {
      clearTimeout(this.graceTimer);
      // A site that is framed directly may redirect to another.
      if (this.frameOrigin === this.site && origin !== 'null') {
        this.frameOrigin = this.site = origin;
      }
      this.listener.receive(
        data,
        origin === this.frameOrigin ? this.site : origin,
      );
    }
  };
}
