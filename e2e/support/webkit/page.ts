import { writeFileSync } from 'node:fs';
import { By, type WebDriver, type WebElement } from 'selenium-webdriver';
import { expect, vi } from 'vitest';
import { screenshotPath } from '../browser';

const CONTROLS =
  'button, a, label, input, textarea, select, [role=button], [role=tab], [role=radio]';

/** Runs in the page: the control in view whose label or text starts with the name. */
function controlNamed(selector: string, name: string) {
  return [...document.querySelectorAll<HTMLInputElement>(selector)].findLast(
    control =>
      [control.ariaLabel, control.labels?.[0]?.innerText, control.innerText]
        // Icons are glyphs of a font.
        .map(words => words?.replace(/\p{Co}/gu, '').trim())
        .some(words => words?.startsWith(name)) &&
      control.checkVisibility({ visibilityProperty: true }) &&
      !control.closest('[aria-hidden=true], [aria-disabled=true], :disabled'),
  );
}

/** Runs in the page: whether a tap on its middle would reach it. A sheet slides in, for one. */
async function isAtRest(control: Element) {
  const before = JSON.stringify(control.getBoundingClientRect());
  for (let frame = 0; frame < 3; frame += 1) {
    await new Promise(requestAnimationFrame);
  }
  const box = control.getBoundingClientRect();
  const hit = document.elementFromPoint(
    box.x + box.width / 2,
    box.y + box.height / 2,
  );
  return (
    JSON.stringify(box) === before &&
    (control.closest('label') ?? control).contains(hit)
  );
}

/** Runs in the page: notes whether the next click reaches the control, and swallows one that does not. */
function watchTap(control: Element) {
  const page = Object.assign(window, { tapResult: 'awaited' });
  const target = control.closest('label') ?? control;
  addEventListener(
    'click',
    event => {
      const hit = event.composedPath().includes(target);
      page.tapResult = hit ? 'hit' : 'missed';
      if (!hit) {
        event.preventDefault();
        event.stopImmediatePropagation();
      }
    },
    { capture: true, once: true },
  );
}

const retried = <Result>(attempt: () => Promise<Result>) =>
  vi.waitFor(attempt, { timeout: 60_000, interval: 100 });

/** A top-level page in WebKit. Taps and keys are real input, and each waits for its control. */
export class WebKitPage {
  constructor(readonly driver: WebDriver) {}

  goto(url: string) {
    return this.driver.get(url);
  }

  reload() {
    return this.driver.navigate().refresh();
  }

  /** Runs a function, or a script's text, in the page. A promise that it returns is awaited. */
  evaluate<Result = any>(
    script: string | ((...args: any[]) => Result),
    ...args: unknown[]
  ): Promise<Awaited<Result>> {
    return this.driver.executeScript(script, ...args);
  }

  /** While `act` runs, every method works inside this frame, whatever its origin. Calls can nest. */
  async inFrame<Result>(selector: string, act: () => Promise<Result>) {
    await retried(async () => {
      const frame = await this.driver.findElement(By.css(selector));
      await this.driver.switchTo().frame(frame);
    });
    try {
      return await act();
    } finally {
      await this.driver.switchTo().parentFrame();
    }
  }

  /** A control can move as its neighbours arrive, so a tap that missed it is made again. */
  tap(name: string) {
    const result = () => this.evaluate('return window.tapResult');
    return this.use(CONTROLS, name, async control => {
      await this.evaluate(watchTap, control);
      await control.click();
      await expect.poll(result, { timeout: 10_000 }).not.toBe('awaited');
      expect(await result(), name).not.toBe('missed');
    });
  }

  /** The driver returns before its keys have all arrived, so this waits to see them. */
  async type(label: string, text: string) {
    const field = await this.use('input, textarea', label, found =>
      found.sendKeys(text),
    );
    await expect.poll(() => field.getProperty('value')).toContain(text);
  }

  choose(label: string, option: string) {
    return this.use('select', label, select =>
      select.findElement(By.xpath(`option[.="${option}"]`)).click(),
    );
  }

  async chooseFile(path: string) {
    await this.driver.findElement(By.css('input[type=file]')).sendKeys(path);
  }

  shows(text: string) {
    return expect
      .poll(() => this.evaluate(() => document.body.innerText))
      .toContain(text);
  }

  async screenshot(name: string) {
    const path = screenshotPath(name);
    if (path) {
      // The picture is of the last frame drawn.
      await this.evaluate(async () => {
        await new Promise(requestAnimationFrame);
        await new Promise(requestAnimationFrame);
      });
      writeFileSync(path, await this.driver.takeScreenshot(), 'base64');
    }
  }

  private use(
    selector: string,
    name: string,
    act: (control: WebElement) => Promise<void>,
  ) {
    return retried(async () => {
      const control = await this.evaluate<any>(controlNamed, selector, name);
      if (!control || !(await this.evaluate(isAtRest, control))) {
        const text = await this.evaluate(() => document.body.innerText);
        throw new Error(`No "${name}" is in view and at rest, in:\n${text}`);
      }
      await act(control);
      return control as WebElement;
    });
  }
}
