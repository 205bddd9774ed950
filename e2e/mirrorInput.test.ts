import { expect, test } from 'vitest';
import { screenshot } from './support/browser';
import { mirrorsForFile } from './support/mirror/pages';

const { mirror } = mirrorsForFile();

test('typing on a slow link loses nothing, and takes the page’s formatting', async () => {
  const pair =
    await mirror(`<form onsubmit="sent = [...new FormData(this).values()]; return false">
    <input name="a" id="street" onchange="changed = this.value">
    <input name="b" id="code" oninput="this.value = this.value.toUpperCase(); if (this.value.length > 2) next.focus()">
    <input name="c" id="next"><select name="d"><option>One<option>Two</select>
    <label><input type="checkbox" name="e"> Agree</label></form><button>Send</button>`);
  await pair.leadFromMirror();
  const { host, viewer } = pair;
  const street = 'The quick brown fox jumps over the lazy dog';
  pair.delay = 40;
  await viewer.click('#street');
  await viewer.keyboard.type(street.slice(4), { delay: 15 });
  await viewer.keyboard.press('Home');
  await viewer.keyboard.type('The ', { delay: 60 });
  await viewer.keyboard.press('Tab');
  await viewer.keyboard.type('abc');
  await viewer.waitForSelector('#next:focus');
  await viewer.keyboard.type('on');
  await viewer.selectOption('select', 'Two');
  await viewer.click('text=Agree');
  await viewer.waitForSelector('input:checked');
  expect(await viewer.inputValue('#code')).toBe('ABC');
  expect(await viewer.inputValue('#street')).toBe(street);
  expect(await host.evaluate('changed')).toBe(street);
  await host.evaluate(
    `document.forms[0].append(document.querySelector('button'))`,
  );
  await viewer.waitForSelector('form button');
  await viewer.press('#next', 'Enter');
  await expect
    .poll(() => host.evaluate('window.sent'))
    .toEqual([street, 'ABC', 'on', 'Two', 'on']);
});

test('on a customer’s page, others fill fields and follow links, and cannot pay', async () => {
  const pair = await mirror(
    `<script>paid = []; pay = how => { paid.push(how); return false }</script>
    <form onsubmit="return pay('form')"><input id="name" onkeydown="event.key === 'Enter' && pay('key')">
      <input id="town" aria-expanded="true"><input id="card" autocomplete="cc-number" class="card">
      <p><button id="submit" onclick="pay('click')">Pay 1</button> <button type="button" onclick="pay('button')">Pay 2</button>
      <label for="submit">Pay 3</label> <input type="submit" value="Pay 4" aria-haspopup="dialog">
      <button aria-expanded="false" onclick="this.ariaExpanded = true">Help</button></form>
    <p><a href="#" id="link">Pay 5</a> <a href="/next" role="button" id="role">Pay 6</a> <span id="plain">Pay 7</span>
    <div aria-expanded="true"><span id="inner">Pay 8</span></div>
    <script>for (const id of ['link', 'role', 'plain', 'inner']) window[id].addEventListener('pointerdown', () => pay(id))</script>
    <a href="/next">Next</a>`,
    { customersPage: true },
    { '/next': 'The next page' },
  );
  await pair.leadFromMirror();
  const { host, viewer } = pair;
  await viewer.click('#name');
  await viewer.keyboard.type('Ada\n');
  await viewer.click('.card');
  await viewer.keyboard.type('1');
  await viewer.click('text=Help');
  for (let way = 1; way <= 8; way++) {
    await viewer.click(`text=Pay ${way}`);
  }
  await viewer.press('#submit', 'Enter');
  await expect
    .poll(() => pair.said('outcome').map(({ outcome }) => outcome))
    .toEqual([
      'applied',
      'highlighted',
      'masked',
      'applied',
      ...Array(7).fill('highlighted'),
      'applied',
      'highlighted',
    ]);
  await viewer.waitForSelector('button[aria-expanded=true]');
  for (const page of [host, viewer]) {
    await expect
      .poll(() =>
        page
          .locator('#submit')
          .evaluate(button => button.getAnimations().length),
      )
      .toBe(1);
  }
  await screenshot(host, 'press');

  // A mirror that has been tampered with gets no further.
  const { stream } = pair.said('chunk')[0].chunk;
  for (let node = 0; node < 40; node++) {
    pair.toHost({
      type: 'input',
      input: { stream, node, kind: 'edit', edit: ['x', node], value: 'Forged' },
    });
    pair.toHost({
      type: 'input',
      input: { stream, node, kind: 'key', key: 'Enter', shift: false },
    });
  }
  pair.toHost({ type: 'ping' });
  const pages = pair.said('page').length;
  await expect.poll(() => pair.said('page').length).toBeGreaterThan(pages);
  expect(await host.inputValue('#name')).toBe('Forged');
  expect(await host.evaluate('[card.value, paid]')).toEqual(['', []]);

  await host.click('#card');
  await host.keyboard.type('42');
  await viewer.fill('#name', 'Grace');
  await expect.poll(() => host.inputValue('#name')).toBe('Grace');
  await host.keyboard.type('43');
  expect(await host.inputValue('#card')).toBe('4243');
  await host.click('#submit');
  expect(await host.evaluate('paid')).toEqual(['click', 'form']);

  await viewer.click('text=Next');
  await viewer.getByText('The next page').waitFor();
});

test('the leader scrolls and points, and a follower can do neither', async () => {
  const pair =
    await mirror(`<a href="#end">To the end</a> <button onclick="this.textContent = 'Pressed'">Press</button>
    <p style="height: 3000px">Long</p><p id="end" style="height: 900px">End</p>`);
  const { host, viewer } = pair;
  const scrolls = () =>
    Promise.all([host, viewer].map(page => page.evaluate('scrollY')));
  await viewer.click('button');
  await viewer.mouse.wheel(0, 500);
  await host.mouse.move(30, 60);
  await host.mouse.wheel(0, 300);
  await expect.poll(scrolls).toEqual([300, 300]);
  await viewer.waitForSelector('video-desk-pointer');

  await pair.leadFromMirror();
  await viewer.mouse.wheel(0, -300);
  await expect.poll(scrolls).toEqual([0, 0]);
  await host.click('button');
  await viewer.click('a');
  const end = await host.evaluate('end.offsetTop');
  await expect.poll(scrolls).toEqual([end, end]);
  expect(await host.textContent('button')).toBe('Press');
});

test('a change to the page does not undo a scroll that the leader has just made', async () => {
  const pair = await mirror(
    '<h1>Before</h1><p style="height: 3000px">Long</p>',
  );
  const { host, viewer } = pair;
  await host.mouse.wheel(0, 100);
  await expect.poll(() => viewer.evaluate('scrollY')).toBe(100);
  await pair.leadFromMirror();

  // A scroll's event comes a frame late. Holding it back lets the change arrive first.
  await viewer.evaluate(`
    addEventListener('scroll', event => event.stopPropagation(), true);
    scrollTo(0, 400)`);
  await host.evaluate('document.querySelector("h1").textContent = "After"');
  await viewer.getByText('After').waitFor();
  expect(await viewer.evaluate('scrollY')).toBe(400);
  await expect.poll(() => host.evaluate('scrollY')).toBe(400);
});
