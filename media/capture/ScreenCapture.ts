import type { ScreenSource } from '../../protocol/media';

/** A canvas yields a frame only when drawn on, and a late joiner needs one. */
const REDRAW_MS = 500;
/** This tab cannot be chosen, now or by switching, so a shared tab is always another. */
const DISPLAY = {
  video: { frameRate: 15 },
  selfBrowserSurface: 'exclude',
  surfaceSwitching: 'exclude',
};

/** The second video track: the browser's screen capture, or pictures that a tablet pushes. */
export class ScreenCapture {
  source: ScreenSource | null = null;
  track: MediaStreamTrack | null = null;
  failed = false;
  private choosing = false;
  private canvas: HTMLCanvasElement | null = null;
  private redrawTimer: ReturnType<typeof setInterval> | undefined;
  private attempt = 0;

  constructor(
    private readonly onChange: () => void,
    private readonly log: (line: string) => void,
  ) {}

  get canShareDisplay(): boolean {
    return navigator.mediaDevices?.getDisplayMedia !== undefined;
  }

  /**
   * Any window or monitor may hold this page. It is true while the person chooses too, so that
   * what is private is covered before the first frame.
   */
  get mayShowPage(): boolean {
    return (
      this.choosing ||
      (this.source === 'display' &&
        this.track?.getSettings().displaySurface !== 'browser')
    );
  }

  share(source: ScreenSource | null): void {
    this.attempt += 1;
    clearInterval(this.redrawTimer);
    this.track?.stop();
    this.canvas = source === 'frames' ? document.createElement('canvas') : null;
    this.track = null;
    this.source = source === 'frames' ? source : null;
    this.failed = false;
    this.choosing = source === 'display';
    if (this.choosing) {
      void this.captureDisplay();
    }
    this.onChange();
  }

  pushFrame(dataUrl: string): void {
    const { canvas } = this;
    const picture = new Image();
    picture.onload = () => {
      if (canvas && canvas === this.canvas) {
        this.show(canvas, picture);
      }
    };
    picture.onerror = () => this.log('screen frame is not an image');
    picture.src = dataUrl;
  }

  private show(canvas: HTMLCanvasElement, picture: HTMLImageElement): void {
    const draw = (): void => canvas.getContext('2d')?.drawImage(picture, 0, 0);
    canvas.width = picture.width;
    canvas.height = picture.height;
    draw();
    clearInterval(this.redrawTimer);
    this.redrawTimer = setInterval(draw, REDRAW_MS);
    if (!this.track) {
      this.adopt(canvas.captureStream(), 'frames');
    }
  }

  private async captureDisplay(): Promise<void> {
    const { attempt } = this;
    const stream = await navigator.mediaDevices
      .getDisplayMedia(DISPLAY)
      .catch((error: Error) =>
        this.log(`screen capture failed: ${error.name}`),
      );
    if (attempt !== this.attempt) {
      stream?.getTracks().forEach(track => track.stop());
      return;
    }
    this.choosing = false;
    if (stream) {
      this.adopt(stream, 'display');
    } else {
      this.failed = true;
      this.onChange();
    }
  }

  private adopt(stream: MediaStream, source: ScreenSource): void {
    for (const track of stream.getVideoTracks()) {
      track.contentHint = 'detail';
      track.onended = () => this.share(null);
      this.track = track;
    }
    this.source = source;
    this.onChange();
  }
}
