import { PAGE_ARRIVED } from '../contract';
import { element } from '../dom';

const FULL_SIZE = `all: initial; position: fixed; inset: 0; width: 100%; height: 100%;
  z-index: 2147483646; background: #fff;`;

let made = 0;

function hiddenFrame(attributes: Record<string, string>): HTMLIFrameElement {
  const frame = element('iframe', {
    'data-video-desk': 'ignore',
    ...attributes,
  });
  frame.style.cssText = `${FULL_SIZE} visibility: hidden`;
  return frame;
}

/** Whether the site lets itself be framed, judged by its home page, whose scripts are not run. */
export function siteAllowsFrames(): Promise<boolean> {
  const probe = hiddenFrame({ src: '/', sandbox: 'allow-same-origin' });
  document.documentElement.append(probe);
  return new Promise(resolve => {
    probe.onload = () => {
      resolve(probe.contentDocument !== null);
      probe.remove();
    };
  });
}

/** A frame that takes the place of the tab's own page, which stays alive under it. */
export class PageFrame {
  readonly name = `video-desk-page-${(made += 1)}`;
  private readonly frame = hiddenFrame({
    name: this.name,
    allow: 'fullscreen',
  });
  private readonly hiding = new CSSStyleSheet();
  private latest: Document | null = null;

  /** `onPage` hears of each new document, and `onRefused` of one that is out of reach. */
  constructor(onPage: () => void, onRefused: () => void) {
    this.hiding.replaceSync(
      'html { overflow: hidden !important } body, body * { visibility: hidden !important }',
    );
    document.documentElement.append(this.frame);
    const arrived = (): void => {
      const page = this.frame.contentDocument;
      if (!page) {
        onRefused();
      } else if (page !== this.latest && page.URL !== 'about:blank') {
        this.latest = page;
        onPage();
      }
    };
    this.frame.addEventListener(PAGE_ARRIVED, arrived);
    this.frame.addEventListener('load', arrived);
  }

  get window(): Window {
    return this.frame.contentWindow!;
  }

  /** Null while another origin's page is in the frame. */
  get document(): Document | null {
    return this.frame.contentDocument;
  }

  set title(title: string) {
    this.frame.title = title;
  }

  show(shown: boolean): void {
    this.frame.style.visibility = shown ? 'visible' : 'hidden';
    document.adoptedStyleSheets = [
      ...document.adoptedStyleSheets.filter(sheet => sheet !== this.hiding),
      ...(shown ? [this.hiding] : []),
    ];
    if (shown) {
      // A modal dialog would leave everything else inert, this frame too.
      document
        .querySelectorAll<HTMLDialogElement>('dialog:modal')
        .forEach(dialog => dialog.close());
      this.window.focus();
    }
  }

  remove(): void {
    this.frame.remove();
  }
}
