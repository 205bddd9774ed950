import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { OLDEST_BROWSERS } from '../scripts/lib/browsers';
import { browserBundles, distDir, root } from '../scripts/lib/bundles';
import { screens, screenshot } from './support/browser';
import { tooNewIn } from './support/compatibility';
import {
  browser,
  browserForFile,
  server,
  serverForEachTest,
} from './support/fixture';

/** Newer APIs whose use is safe in a way that the check cannot see, each with the reason. */
const HARMLESS: Record<string, string> = {
  '.caretRangeFromPoint': 'Only where caretPositionFromPoint is missing',
  '.togglePopover': 'Only on an element that has `popover`',
  'JSON.rawJSON': "pdf.js's polyfill tries it to see whether it is there",
  'JSON.isRawJSON': 'The same',
  WebTransport: 'A transport of Socket.IO that is never chosen',
  clearImmediate: "react-native-web's native animations, which never run",
  Accelerometer: "Reanimated's sensors, which the app does not use",
  AbsoluteOrientationSensor: 'The same',
  GravitySensor: 'The same',
  Gyroscope: 'The same',
  Magnetometer: 'The same',
};

browserForFile();

test.each(browserBundles)(
  'the %s bundle needs nothing that the oldest browsers lack',
  bundle => {
    const folder = join(distDir, bundle);
    const scripts = readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter(file => /\.m?js$/.test(file))
      .map(file => [file, readFileSync(join(folder, file), 'utf8')]);
    expect(scripts).not.toEqual([]);
    expect(
      tooNewIn(Object.fromEntries(scripts)).filter(
        fault => !(fault.split(': ')[1] in HARMLESS),
      ),
    ).toEqual([]);
  },
);

test.each([
  ['Promise.withResolvers()', ['Promise.withResolvers']],
  ['URL.canParse(a)', ['URL.canParse']],
  ['a.isSubsetOf(b)', ['.isSubsetOf']],
  ['window.requestIdleCallback(a)', ['requestIdleCallback']],
  ['new ImageCapture(a)', ['ImageCapture']],
  ['/[a]/v', [expect.stringContaining('SyntaxError')]],
  ['{ using a = b }', [expect.stringContaining('SyntaxError')]],
  ['a.toSorted(); structuredClone(a); new ResizeObserver(a)', []],
  ['typeof ImageCapture < "u" && new ImageCapture(a)', []],
  ['URL.canParse?.(a)', []],
  ['a?.getDisplayMedia !== void 0 && a.getDisplayMedia()', []],
  ['Promise.withResolvers ??= a; Promise.withResolvers()', []],
])('the check reads %s', (code, faults) => {
  expect(tooNewIn({ a: code }).map(fault => fault.slice(3))).toEqual(faults);
});

test('the docs state the versions that are built for', () => {
  const { chrome, firefox, safari } = OLDEST_BROWSERS;
  expect(readFileSync(join(root, 'docs/customers.md'), 'utf8')).toContain(
    `Safari ${safari}, Chrome and Edge ${chrome}, and Firefox ${firefox}`,
  );
});

describe('an older browser', () => {
  serverForEachTest();

  test.each([
    ['/join/clinic', 'can'],
    ['/join/clinic', 'cannot'],
    ['/agent/', 'cannot'],
  ])('gets a sentence at %s when it %s read the bundle', async (path, able) => {
    const page = await browser.newPage(screens.phone);
    await page.addInitScript('CSS.supports = () => false');
    if (able === 'cannot') {
      await page.route('**/assets/index-*.js', route =>
        route.fulfill({ contentType: 'text/javascript', body: '@' }),
      );
    }
    await page.goto(server.url + path);
    await page.getByText('This browser is too old').waitFor();
    expect(await page.locator('body').isVisible()).toBe(false);
    await screenshot(page, 'old-browser');
  });
});
