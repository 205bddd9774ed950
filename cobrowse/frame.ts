import type { Surface, SurfaceListener } from '../protocol/cobrowseBridge';

// No popups, downloads, dialogs or navigating of the page around it.
const SANDBOX = 'allow-scripts allow-same-origin allow-forms';
const DENIED = ['camera', 'microphone', 'display-capture', 'geolocation'];

/** How long after a page has loaded its bridge may take to speak. */
const BRIDGE_GRACE_MS = 3000;

/** Shows the co-browsed page in a frame that fills `container`. */
export class FrameSurface implements Surface {
  private readonly container: HTMLElement;
  private readonly title: string;
  private readonly listener: SurfaceListener;
  private frame: HTMLIFrameElement | null = null;
  private frameOrigin = '';
  private site = '';
  private graceTimer = 0;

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
    const frame = document.createElement('iframe');
    frame.title = this.title;
    frame.setAttribute('sandbox', SANDBOX);
    frame.allow = DENIED.map(feature => `${feature} 'none'`).join('; ');
    frame.referrerPolicy = 'no-referrer';
    frame.style.cssText =
      'display: block; width: 100%; height: 100%; border: 0; background: #fff; color-scheme: light';
    frame.src = frameOrigin + url.slice(this.site.length);
    frame.addEventListener('load', () => this.awaitBridge());
    this.frame = frame;
    this.container.append(frame);
  }

  post(message: Parameters<Surface['post']>[0]): void {
    this.frame?.contentWindow?.postMessage(
      JSON.stringify(message),
      this.frameOrigin,
    );
  }

  close(): void {
    this.clear();
    removeEventListener('message', this.onMessage);
  }

  private clear(): void {
    clearTimeout(this.graceTimer);
    this.frame?.remove();
    this.frame = null;
  }

  /** A browser does not say why a frame is empty, so silence is the only sign. */
  private awaitBridge(): void {
    clearTimeout(this.graceTimer);
    this.graceTimer = window.setTimeout(
      () =>
        this.listener.failed(
          this.frameOrigin === this.site ? 'no_bridge' : 'unreachable',
        ),
      BRIDGE_GRACE_MS,
    );
    this.post({ type: 'ping' });
  }

  private readonly onMessage = ({
    source,
    origin,
    data,
  }: MessageEvent): void => {
    if (this.frame && source === this.frame.contentWindow) {
      clearTimeout(this.graceTimer);
      this.listener.heard(
        data,
        origin === this.frameOrigin ? this.site : origin,
      );
    }
  };
}
