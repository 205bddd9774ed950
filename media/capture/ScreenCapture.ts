import type { ScreenSource } from '../../protocol/media';

/** A canvas yields a frame only when drawn on, and a late joiner needs one. */
const REDRAW_MS = 500;

/** The second video track: the browser's screen capture, or pictures that a tablet pushes. */
export class ScreenCapture {
  source: ScreenSource | null = null;
  track: MediaStreamTrack | null = null;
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

  share(source: ScreenSource | null): void {
    this.attempt += 1;
    clearInterval(this.redrawTimer);
    this.track?.stop();
    this.canvas = source === 'frames' ? document.createElement('canvas') : null;
    this.track = null;
    this.source = source === 'frames' ? source : null;
    if (source === 'display') {
      this.captureDisplay().catch((error: Error) =>
        this.log(`screen capture failed: ${error.name}`),
      );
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
    const stream = await navigator.mediaDevices.getDisplayMedia({
      video: { frameRate: 15 },
    });
    if (attempt === this.attempt) {
      this.adopt(stream, 'display');
    } else {
      stream.getTracks().forEach(track => track.stop());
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
