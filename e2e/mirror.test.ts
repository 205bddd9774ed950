import { describe, expect, test } from 'vitest';
import { screenshot } from './support/browser';
import { expectAlike, mirrorsForFile } from './support/mirror/pages';

const { mirror, serve } = mirrorsForFile();

const square = (colour: string) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="80" height="80"><path d="M0 0h80v80H0z" fill="${colour}"/>
    <symbol id="dot" viewBox="0 0 2 2"><circle cx="1" cy="1" r="1"/></symbol></svg>`;

describe('the same page', () => {
  test('styles and pictures from behind a cookie, in the host’s colour scheme', async () => {
    const pair = await mirror(
      `<link rel="stylesheet" href="css/site.css"><body data-theme="sea">
      <h1>Rates</h1><p class="tiled">5.4%</p><img srcset="red.svg 2x"><img src="red.svg">
      <svg width="60" height="60"><use href="red.svg#dot"/></svg><div id="made">Made by a script</div>
      <style id="empty"></style>
      <script>empty.sheet.insertRule('#made { background: teal; height: 60px }')</script>`,
      { hostScreen: { colorScheme: 'dark' } },
      {
        '/css/site.css': `@import "more.css"; :root { --c: gold }
          h1 { background: var(--c); background-size: 2px } [data-theme=sea] { background: lightblue }
          @media (prefers-color-scheme: dark) { h1 { border: 20px solid } }`,
        '/css/more.css': '.tiled { height: 90px; background: url(../red.svg) }',
        '/red.svg': square('red'),
      },
    );
    await expectAlike(pair, 'assets', 100);
    await pair.host.evaluate(
      `empty.sheet.insertRule('#made { margin: 40px }'); document.body.dataset.theme = 'land'`,
    );
    await expectAlike(pair, 'assets-changed', 100);
  });

  test('menus, dialogs, popovers, hover and focus, whoever leads', async () => {
    const pair =
      await mirror(`<style>nav ul { display: none } nav:hover ul { display: block; background: pink }
        input:focus { background: gold; caret-color: transparent } button { all: unset; display: block }</style>
      <nav>Accounts<ul><li>Savings</ul></nav><input aria-label="Name">
      <details><summary>More</summary>The small print</details>
      <button popovertarget="tip">Help</button><div id="tip" popover>Call us</div>
      <button onclick="terms.showModal()">Terms</button>
      <dialog id="terms"><form method="dialog">Be kind<button>Agree</button></form></dialog>`);
    for (const page of [pair.host, pair.viewer]) {
      await page.getByText('Accounts').hover();
      await pair.viewer.getByText('Savings').waitFor();
      await expectAlike(pair, 'hover', 99.9);
      await page.mouse.move(200, 700);
      await pair.viewer.getByText('Savings').waitFor({ state: 'hidden' });
      for (const [press, shows] of [
        ['input', 'input[vd-focus]'],
        [
          'summary',
          page === pair.host ? 'details[open]' : 'details:not([open])',
        ],
        ['text=Help', ':popover-open#tip'],
        ['text=Terms', ':modal'],
        ['text=Agree', 'body:not(:has(:modal))'],
      ]) {
        await page.click(press);
        await pair.viewer.waitForSelector(shows);
        await expectAlike(pair, press.replace(/\W/g, ''), 99.8);
      }
      if (page === pair.host) {
        await pair.leadFromMirror();
      }
    }
  });

  test('shadow roots, a frame, a canvas and scrolled boxes, for a late viewer too', async () => {
    const pair = await mirror(
      `<style>:not(:defined) { display: none }</style><open-card>slotted</open-card><shut-card></shut-card>
      <iframe src="inner" height="120" style="border: 1px solid"></iframe><canvas id="chart" height="60"></canvas>
      <div id="list" style="height: 80px; overflow: auto"><p>One<p>Two<p>Three<p>Four<p>Five</div>
      <div style="height: 2000px; background: linear-gradient(red, blue)"></div>
      <script>
        const sheet = new CSSStyleSheet();
        sheet.replaceSync('b { background: orange; display: block; height: 40px }');
        for (const [name, mode] of [['open-card', 'open'], ['shut-card', 'closed']]) {
          customElements.define(name, class extends HTMLElement {
            connectedCallback() {
              const root = window[mode + 'Root'] = this.attachShadow({ mode });
              root.innerHTML = mode === 'open' ? '<b>Card <slot></slot></b>' : '<b></b>';
            }
          });
        }
      </script>`,
      {},
      {
        '/inner':
          '<style>body { background: #cfc } :root { color: purple }</style><h2>Inside</h2><input><p style="height: 300px">End',
      },
    );
    await pair.host
      .frameLocator('iframe')
      .locator('input')
      .fill('typed in a frame');
    await pair.host.evaluate(`
      openRoot.adoptedStyleSheets.push(sheet); closedRoot.adoptedStyleSheets.push(sheet);
      chart.getContext('2d').fillRect(10, 10, 200, 40);
      list.scrollTop = 50; frames[0].scrollTo(0, 30); scrollTo(0, 25)`);
    await expectAlike(pair, 'roots', 99.9);
    await pair.viewer.reload();
    await expectAlike(pair, 'roots-late', 99.9);
    expect(await pair.viewer.evaluate('scrollY')).toBe(25);
  });

  test('what cannot be mirrored is labelled, and the host is told', async () => {
    const other = await serve({ '/': 'Another site' });
    const pair = await mirror(
      `<iframe src="${other.origin}"></iframe><video></video>`,
    );
    await pair.viewer
      .getByRole('img', { name: 'A frame that is not shared' })
      .waitFor();
    await pair.viewer
      .getByRole('img', { name: 'A video that is not shared' })
      .waitFor();
    await expect
      .poll(() => pair.said('unmirrored').at(-1)?.kinds.sort())
      .toEqual(['frame', 'video']);
    await screenshot(pair.viewer, 'placeholders');
  });

  test('a validation message, a dialog, a download and a file picker are never silent', async () => {
    const pair =
      await mirror(`<form><input required><button>Send</button></form>
      <button onclick="confirm('Sure?')">Delete</button> <a href="/" download>Statement</a> <input type="file">`);
    await pair.leadFromMirror();
    await pair.viewer.click('text=Send');
    await pair.viewer.getByRole('alert').filter({ hasText: /fill/ }).waitFor();
    await screenshot(pair.viewer, 'validation');
    for (const control of ['text=Delete', 'text=Statement', '[type=file]']) {
      await pair.viewer.click(control);
    }
    await expect
      .poll(() => pair.said('notice').map(({ notice }) => notice))
      .toEqual(['dialog', 'dialog_closed', 'download', 'file_picker']);
  });

  test('any run of changes leaves the same tree', async () => {
    const pair = await mirror('<main></main>');
    await pair.host.evaluate(`(async () => {
      let seed = 7;
      const below = count => (seed = (seed * 48271) % 2147483647) % count;
      const main = document.querySelector('main');
      const all = [main];
      const any = () => all[below(all.length)];
      for (let step = 0; step < 1500; step++) {
        const [one, other] = [any(), any()];
        const before = one.childNodes[below(one.childNodes.length + 1)] ?? null;
        [
          () => all.push(one.insertBefore(document.createElement('div'), before)),
          () => one.insertBefore(new Text('t' + step), before),
          () => other.contains(one) || other === main || one.insertBefore(other, before),
          () => other.contains(main) || main.append(other),
          () => before?.remove(),
          () => one.setAttribute('class', 'c' + step),
          () => before?.nodeType === 3 && (before.data += '!'),
          () => one.normalize(),
        ][below(8)]();
        if (below(25) === 0) await new Promise(done => setTimeout(done, below(30)));
      }
    })()`);
    const expected = await pair.host.innerHTML('main');
    expect(expected.length).toBeGreaterThan(1000);
    await expect.poll(() => pair.viewer.innerHTML('main')).toBe(expected);
    expect(pair.fromViewer.filter(({ type }) => type === 'behind')).toEqual([]);
  });
});

describe('faults', () => {
  test('a page of 20,000 nodes that changes 1,000 a second, with an outage', async () => {
    const pair = await mirror(`<main></main><script>
      const main = document.querySelector('main');
      main.innerHTML = Array.from({ length: 200 }, () => '<p>' + Array.from({ length: 100 }, () => '<i>' + Math.random() + ' </i>').join('')).join('');
      const cells = main.querySelectorAll('i');
      let changed = 0;
      const churn = setInterval(() => {
        for (let at = 0; at < 50; at++) cells[(changed++ * 37) % cells.length].textContent = changed + ' ';
      }, 50);
    </script>`);
    const chunks = () => pair.said('chunk').map(({ chunk }) => chunk);
    expect(chunks()[0].parts).toBeGreaterThan(1);
    const sent = chunks().length;
    pair.isCut = true;
    await expect.poll(() => chunks().length).toBeGreaterThan(sent + 2);
    pair.isCut = false;
    await expect
      .poll(() => pair.fromViewer.filter(({ type }) => type === 'drawn').length)
      .toBeGreaterThan(1);
    await pair.host.evaluate('clearInterval(churn)');
    const expected = await pair.host.textContent('main');
    await expect
      .poll(async () => (await pair.viewer.textContent('main')) === expected)
      .toBe(true);
  });

  test('a page past the limit is said to be, and its mirror is blank', async () => {
    const pair = await mirror('<p>Small</p>');
    await pair.host.evaluate(`document.body.title = 'x'.repeat(33 * 2 ** 20)`);
    await expect
      .poll(() => pair.said('notice'))
      .toEqual([{ type: 'notice', notice: 'too_large' }]);
    await pair.viewer.getByText('Small').waitFor({ state: 'detached' });
  });
});
