import { setTimeout as pause } from 'node:timers/promises';
import type { Frame, Locator, Page } from 'playwright-core';

/** Test sites have a certificate of their own, which browsers meet when they load them directly. */
export const TRUST_TEST_SITES = ['--ignore-certificate-errors'];

/** Polls without a test runner, since the benchmark has none. */
async function until(check: () => Promise<unknown>, what: string) {
  const deadline = Date.now() + 30_000;
  while (!(await check())) {
    if (Date.now() > deadline) {
      throw new Error(`Gave up waiting for ${what}.`);
    }
    await pause(50);
  }
}

/** The co-browsed page on one person's screen: the live one, or a mirror. */
export abstract class PageCopy {
  /** The present document. A frame is replaced at each load, so never keep one. */
  abstract frame(): Frame | undefined;

  /** Undefined between two documents, so that it can be polled. */
  read<Value, Argument>(
    reader: (argument: Argument) => Value,
    argument?: Argument,
  ): Promise<Value | undefined> {
    return Promise.resolve(
      this.frame()?.evaluate(reader as never, argument) as Promise<Value>,
    ).catch(() => undefined);
  }

  /** Waits until the page with this heading has loaded. */
  async shows(heading: string) {
    await until(
      () =>
        this.read(
          wanted =>
            document.readyState === 'complete' &&
            document.querySelector('h1')?.checkVisibility() &&
            document.querySelector('h1')?.textContent === wanted,
          heading,
        ),
      `the heading "${heading}"`,
    );
  }

  /** Waits until the page has loaded, and holds these words. */
  async holds(words: string) {
    await until(
      () =>
        this.read(
          wanted =>
            document.readyState === 'complete' &&
            document.body.checkVisibility() &&
            document.body.textContent!.includes(wanted),
          words,
        ),
      `a page that says "${words}"`,
    );
  }

  scrollY() {
    return this.read(() => scrollY);
  }

  /** Where a smooth scroll ends: its last pixel can take several frames. */
  restingScrollY() {
    return this.frame()!.evaluate(async () => {
      for (let stillFrames = 0; stillFrames < 15; ) {
        const before = scrollY;
        await new Promise(requestAnimationFrame);
        stillFrames = scrollY === before ? stillFrames + 1 : 0;
      }
      return scrollY;
    });
  }

  /** The document once it has drawn twice more, by when it knows who leads and can be hit. */
  async drawn() {
    const frame = this.frame()!;
    await frame.evaluate(async () => {
      await new Promise(requestAnimationFrame);
      await new Promise(requestAnimationFrame);
    });
    return frame;
  }

  async scrollTo(top: number, left = 0, box = 'html') {
    await (
      await this.drawn()
    ).evaluate(
      to =>
        document
          .querySelector(to.box)!
          .scrollTo({ ...to, behavior: 'instant' }),
      { top, left, box },
    );
  }

  /** Scrolls the paragraph that holds these words to the middle. */
  async centre(words: string) {
    await (
      await this.drawn()
    ).evaluate(
      wanted =>
        [...document.querySelectorAll('p')]
          .find(({ textContent }) => textContent!.includes(wanted))!
          .scrollIntoView({ block: 'center', behavior: 'instant' }),
      words,
    );
  }

  /** A point of the page's viewport, on this person's screen. */
  async onScreen(x: number, y: number) {
    const frame = this.frame()!;
    const box = frame.parentFrame()
      ? (await (await frame.frameElement()).boundingBox())!
      : null;
    const scale = box
      ? box.width / (await frame.evaluate(() => innerWidth))
      : 1;
    return [(box?.x ?? 0) + x * scale, (box?.y ?? 0) + y * scale] as const;
  }

  /** A touch that Chromium gives to the frame's element wakes the frame (see `frameOf`), and is made again. */
  private async touch(frame: Frame, x: number, y: number) {
    const holder = frame.parentFrame() && (await frame.frameElement());
    await until(async () => {
      const watch = await holder?.evaluateHandle(element => {
        const seen = { missed: false };
        element.addEventListener('pointerdown', () => (seen.missed = true), {
          once: true,
        });
        return seen;
      });
      await frame.page().touchscreen.tap(...(await this.onScreen(x, y)));
      return !(await watch?.evaluate(async seen => {
        await new Promise(requestAnimationFrame);
        return seen.missed;
      }));
    }, 'a touch to reach the page');
  }

  /** Taps the middle of a text, as a finger would. Playwright's own taps misjudge a scaled frame. */
  async tap(words: string) {
    const frame = await this.drawn();
    const { x, y } = await frame.evaluate(wanted => {
      const texts = document.createTreeWalker(
        document.body,
        NodeFilter.SHOW_TEXT,
      );
      while (texts.nextNode()) {
        const at = texts.currentNode.nodeValue!.indexOf(wanted);
        if (at >= 0) {
          const range = new Range();
          range.setStart(texts.currentNode, at);
          range.setEnd(texts.currentNode, at + wanted.length);
          const [box] = range.getClientRects();
          return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
        }
      }
      throw new Error(`The page does not say "${wanted}".`);
    }, words);
    await this.touch(frame, x, y);
  }

  /** Taps the middle of an element. */
  async tapOn(selector: string) {
    const frame = await this.drawn();
    const { x, y } = await frame.evaluate(wanted => {
      const element = document.querySelector(wanted)!;
      element.scrollIntoView({ block: 'nearest', behavior: 'instant' });
      const box = element.getBoundingClientRect();
      return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    }, selector);
    await this.drawn();
    await this.touch(frame, x, y);
  }

  async typeIn(selector: string, text: string) {
    await this.tapOn(selector);
    await until(
      () =>
        this.read(wanted => document.activeElement?.matches(wanted), selector),
      `the focus in ${selector}`,
    );
    await this.frame()!.page().keyboard.type(text);
  }

  valueOf(selector: string) {
    return this.read(
      wanted => document.querySelector<HTMLInputElement>(wanted)?.value,
      selector,
    );
  }

  async wheel(by: number) {
    const { mouse } = (await this.drawn()).page();
    await mouse.move(...(await this.onScreen(150, 200)));
    await mouse.wheel(0, by);
  }

  /** The word under the highlight ring. */
  pointedWord() {
    return this.read(() => {
      const { x, y, width, height } = document
        .querySelector('video-desk-pointer')!
        .getBoundingClientRect();
      const caret = document.caretRangeFromPoint(
        x + width / 2,
        y + height / 2,
      )!;
      const line = caret.startContainer.nodeValue!;
      return (
        /\w*$/.exec(line.slice(0, caret.startOffset))![0] +
        /^\w*/.exec(line.slice(caret.startOffset))![0]
      );
    });
  }
}

/** The co-browse panel of the agent app or of the customer's page. */
export class Panel extends PageCopy {
  page: Page;
  region: Locator;

  constructor(page: Page) {
    super();
    this.page = page;
    this.region = page.getByRole('region', { name: 'Co-browse', exact: true });
  }

  frame() {
    return this.page
      .mainFrame()
      .childFrames()
      .find(frame => /^http(?!.*\/stage\/$)/.test(frame.url()));
  }

  get address() {
    return this.region.getByLabel('Web address');
  }

  async open(url: string) {
    await this.address.fill(url);
    await this.address.press('Enter');
  }

  press(name: string) {
    return this.region.getByRole('button', { name, exact: true }).click();
  }

  says(words: string | RegExp) {
    return this.region.getByText(words).first().waitFor();
  }

  async takeControl() {
    await this.press('Take control');
    await this.says('You are leading');
  }
}
