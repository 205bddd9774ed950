import axe from 'axe-core';
import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';
import { screenshot } from './browser';

/** Checks the screen against WCAG 2.2 AA and for sideways scrolling, and saves its picture. */
export async function inspect(
  page: Page,
  name: string,
  moreRules: string[] = [],
) {
  await screenshot(page, name);
  await page.evaluate(axe.source);
  const faults = await page.evaluate(async more => {
    const { violations } = await (window as any).axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'],
      iframes: false,
      // Live video has no captions to give.
      rules: {
        'video-caption': { enabled: false },
        ...Object.fromEntries(more.map(id => [id, { enabled: true }])),
      },
    });
    const { scrollWidth, clientWidth } = document.documentElement;
    return [
      ...violations.flatMap(({ id, nodes }: any) =>
        nodes.map(({ html }: any) => `${id}: ${html}`),
      ),
      ...(scrollWidth > clientWidth ? ['scrolls sideways'] : []),
    ];
  }, moreRules);
  expect(faults, name).toEqual([]);
}

/** Waits until none of this text is cut off. */
export function expectWhole(text: Locator) {
  return expect
    .poll(() =>
      text.evaluate(box => [
        box.scrollWidth - box.clientWidth,
        box.scrollHeight - box.clientHeight,
      ]),
    )
    .toEqual([0, 0]);
}

const focused = (target: Locator) =>
  target.and(target.page().locator(':focus'));

export function expectFocus(target: Locator) {
  return focused(target).waitFor();
}

/** Presses Tab until the focus is on this control, and checks that nothing hides it. */
export async function tabTo(target: Locator, key = 'Tab') {
  await target.waitFor();
  for (let presses = 0; !(await focused(target).count()); presses += 1) {
    expect(presses, `presses to reach ${target}`).toBeLessThan(40);
    await target.page().keyboard.press(key);
  }
  const inSight = (control: Element) => {
    const root = control.getRootNode() as Document;
    const { left, right, top, height } = control.getBoundingClientRect();
    return [left + 4, right - 4].every(x =>
      control.contains(root.elementFromPoint(x, top + height / 2)),
    );
  };
  await expect.poll(() => target.evaluate(inSight)).toBe(true);
}
