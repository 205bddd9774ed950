import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { Refusal } from '../protocol/errors';
import { sharedScroll } from './scroll';

export type PdfViewer = {
  /** `scroll` runs from 0 to 1, so the line that far down the page is in view on any screen. */
  turnTo(page: number, scroll?: number): void;
  close(): void;
};

type Options = {
  url: string;
  onLoad: (pages: number) => void;
  /** This person scrolled. */
  onScroll: (page: number, scroll: number) => void;
  onError: (refusal: Refusal) => void;
};

/** Sharp enough to pinch into on a phone. */
const MIN_PIXEL_RATIO = 2;
/** Under the size at which Safari gives a blank canvas. */
const MAX_PIXELS = 8_000_000;

/** Not `getTextContent`, which reads this stream with `for await`. Safari cannot. */
async function textOf(page: PDFPageProxy): Promise<string> {
  const words: string[] = [];
  await page.streamTextContent().pipeTo(
    new WritableStream<{ items: { str?: string }[] }>({
      write({ items }) {
        items.forEach(({ str }) => str && words.push(str));
      },
    }),
  );
  return words.join(' ');
}

async function drawPage(
  page: PDFPageProxy,
  width: number,
): Promise<HTMLCanvasElement> {
  const natural = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.min(
      (width * Math.max(devicePixelRatio, MIN_PIXEL_RATIO)) / natural.width,
      Math.sqrt(MAX_PIXELS / (natural.width * natural.height)),
    ),
  });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  Object.assign(canvas.style, { display: 'block', width: '100%' });
  await page.render({ canvas, viewport }).promise;
  // Screen readers read what is inside a canvas.
  canvas.textContent = await textOf(page);
  return canvas;
}

/** Shows one page at a time at the width of `frame`, which scrolls. Loads pdf.js on first use. */
export function showPdf(
  frame: HTMLElement,
  { url, onLoad, onScroll, onError }: Options,
): PdfViewer {
  const loading = import('./document').then(({ loadDocument }) =>
    loadDocument(url),
  );
  let pdf: PDFDocumentProxy | null = null;
  let wanted = 1;
  let drawn = { page: 0, width: 0 };
  let drawing = false;
  let closed = false;
  const scroll = sharedScroll(frame, down => {
    if (drawn.page === Math.min(wanted, pdf?.numPages ?? 0)) {
      onScroll(drawn.page, down);
    }
  });

  function fail(error: Error): void {
    if (!closed) {
      const locked = error.name === 'PasswordException';
      onError(new Refusal(locked ? 'file_password' : 'file_corrupt'));
    }
  }

  /** One drawing at a time, and then whatever is wanted by then. A hidden frame has no width. */
  async function draw(): Promise<void> {
    const width = frame.offsetWidth;
    const page = Math.min(wanted, pdf?.numPages ?? 0);
    const current = page === drawn.page && width <= drawn.width;
    if (!pdf || closed || drawing || width === 0 || current) {
      return;
    }
    drawing = true;
    const canvas = await drawPage(await pdf.getPage(page), width);
    drawing = false;
    if (!closed) {
      frame.replaceChildren(canvas);
      drawn = { page, width };
      scroll.restore();
      await draw();
    }
  }

  const redraw = (): Promise<void> => draw().catch(fail);
  const resizes = new ResizeObserver(() => {
    scroll.restore();
    void redraw();
  });
  resizes.observe(frame);
  loading.then(
    task =>
      task.promise.then(loaded => {
        pdf = loaded;
        onLoad(loaded.numPages);
        return redraw();
      }, fail),
    () => onError(new Refusal('unreachable')),
  );

  return {
    turnTo(page, down = 0) {
      scroll.follow(down, page !== wanted);
      wanted = page;
      void redraw();
    },
    close() {
      closed = true;
      resizes.disconnect();
      scroll.stop();
      loading.then(task => task.destroy()).catch(fail);
    },
  };
}
