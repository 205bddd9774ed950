import { deflateRawSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { MASK } from '../cobrowse/common/content';
import { toParts } from '../cobrowse/common/parts';
import { screenshot } from './support/browser';
import { mirrorsForFile } from './support/mirror/pages';

const { mirror, mirrorOf, serve } = mirrorsForFile();

describe('masking', () => {
  const PAGE = `<title>SECRET-title</title><meta name="csrf" content="SECRET-meta">
    <style>[data-account] { color: red } [href^="/pay"] { color: green } .gone { display: none }</style>
    <script>const token = 'SECRET-script'</script><!-- SECRET-comment --><template>SECRET-template</template>
    <form action="/pay?SECRET-action" data-account="SECRET-named-data" data-user="SECRET-data">
      <input type="hidden" value="SECRET-hidden-input">
      <input id="a" type="password" value="SECRET-password-attribute">
      <span><input id="b" type="password"></span><span><input id="c" type="password"></span>
      <input id="d" autocomplete="billing cc-number"><input id="e" autocomplete="cc-csc">
      <input id="f" autocomplete="one-time-code"><input id="g" name="cardNumber">
      <label>Security code <input id="h"></label><input id="i" class="listed"><input id="j">
      <select autocomplete="cc-exp-month"><option>SECRET-month</select>
      <input id="k" type="email" data-video-desk="private" placeholder="SECRET-own-placeholder">
      <input id="file" type="file"><input id="plain"><p id="preview"></p>
      <input type="radio" value="SECRET-radio-value"><select><option value="SECRET-option-value">Savings</select>
    </form>
    <a href="/pay/SECRET-path?token=SECRET-link">Pay</a><img src="/me/SECRET-photo.svg?SECRET-picture">
    <img src="https://pictures.invalid/me.png?SECRET-signature"><img src="/account.json">
    <p hidden>SECRET-hidden<img alt="SECRET-hidden-alt"><p class="gone">SECRET-undisplayed</p>
    <div id="SECRET-id" data-video-desk="private" title="SECRET-tooltip" aria-label="SECRET-label" style="--n: SECRET-style">
      SECRET-text <img alt="SECRET-alt" src="/cheque.svg"><input placeholder="SECRET-placeholder" value="SECRET-value">
      <select><option value="SECRET-inner-value">SECRET-option</select><x-late></x-late></div>
    <p class="listed">SECRET-listed</p><p id="stuck" data-video-desk="private">SECRET-stuck</p>
    <x-card>SECRET-slotted</x-card><section><p class="balance"><b id="later"></b></p></section><p id="moved"></p>
    <iframe srcdoc="<input type=password value=SECRET-framed><p class=listed>SECRET-framed-text"></iframe>
    <script>document.querySelector('x-card').attachShadow({ mode: 'open' }).innerHTML =
      '<p data-video-desk="private"><slot></slot></p><input type="password" value="SECRET-shadow">'</script>`;

  test('no planted secret is in any byte that leaves a customer’s device', async () => {
    const { origin } = await serve({
      '/': PAGE,
      '/cheque.svg':
        '<svg xmlns="http://www.w3.org/2000/svg"><text>SECRET-cheque</text></svg>',
      '/account.json': '"SECRET-json"',
    });
    const pair = await mirrorOf(`${origin}/?SECRET-query#SECRET-fragment`, {
      customersPage: true,
      masked: ['.listed', '.open .balance'],
    });
    const { host, viewer } = pair;
    for (const id of 'abcdefghik') {
      await host.fill(`#${id}`, `SECRET-typed-${id}`);
    }
    await host.fill('#j', '4242 4242 4242 4242');
    await host.setInputFiles('#file', {
      name: 'SECRET-file.txt',
      mimeType: 'text/plain',
      buffer: Buffer.from(''),
    });
    await host.evaluate(`
      a.type = 'text';
      b.replaceWith(Object.assign(document.createElement('input'), { id: 'swapped' }));
      document.forms[0].append(Object.assign(document.createElement('input'), { value: c.value }));
      preview.textContent = d.value;
      stuck.removeAttribute('data-video-desk'); stuck.textContent = 'SECRET-unmarked';
      document.querySelector('x-late').attachShadow({ mode: 'open' }).innerHTML = 'SECRET-late-shadow';
      document.querySelector('section').className = 'open'; later.textContent = 'SECRET-later';
      moved.textContent = 'SECRET-moved'; stuck.append(moved);
      history.pushState(null, '', '/step;jsessionid=SECRET-session?SECRET-pushed');
      k.reportValidity()`);
    await viewer.getByRole('alert').waitFor();
    await host.fill('#a', 'SECRET-revealed');
    await host.fill('#swapped', 'SECRET-swapped');
    await host.fill('#plain', 'Ordinary words');
    await expect.poll(() => viewer.inputValue('#plain')).toBe('Ordinary words');
    await screenshot(viewer, 'masked');
    await viewer.reload();
    await viewer.waitForSelector('#plain');

    const sent = await pair.everythingSent();
    expect(sent).toContain('Ordinary words');
    expect(sent.match(/SECRET[\w-]*|4242 ?4242/g)).toBeNull();
    expect(pair.said('page').at(-1)!.url).toBe(`${origin}/step`);
    expect(
      await viewer
        .locator('form')
        .evaluate(form => getComputedStyle(form).color),
    ).toBe('rgb(255, 0, 0)');
  });

  test('a card number is hidden as it is typed in any field, and another number shows once it is left', async () => {
    const pair = await mirror('<input id="a"><input id="b">');
    const { host, viewer } = pair;
    const [card, phone] = [0, 1].map(n => viewer.locator('input').nth(n));
    const shown = field => expect.poll(() => field.inputValue());

    await host.locator('#a').pressSequentially('4000 0566 5566 555');
    await shown(card).toBe(MASK);
    await host.keyboard.type('6');
    await host.locator('#b').pressSequentially('415 555 0132');
    await shown(phone).toBe(MASK);
    await host.locator('#b').blur();
    await shown(phone).toBe('415 555 0132');

    expect(await card.inputValue()).toBe(MASK);
    expect(await phone.isEditable()).toBe(true);
    expect(await pair.everythingSent()).not.toContain('4000 056');
  });

  test.each([
    ['a wrong digit', '4000 0566 5576 5556'],
    ['a digit left out', '3782 822463 1000'],
  ])('a card number with %s stays hidden once it is left', async (_, typed) => {
    const pair = await mirror('<input id="a"><input id="b">');
    const { host, viewer } = pair;
    await host.locator('#a').pressSequentially(typed);
    await host.locator('#b').pressSequentially('Next');
    await expect
      .poll(() => viewer.locator('input').last().inputValue())
      .toBe('Next');

    expect(await viewer.locator('input').first().inputValue()).toBe(MASK);
    expect(await pair.everythingSent()).not.toContain(typed.slice(0, 8));
  });

  test('a text is masked that repeats a field further down, in the first view and in a later step', async () => {
    const card = (number: string) =>
      `<p>${number}</p><div><input autocomplete="cc-number" value="${number}"></div>`;
    const pair = await mirror(card('SECRET-first'), { customersPage: true });
    await pair.host.evaluate(
      html => (document.body.innerHTML = html),
      `${card('SECRET-second')}<h1>Next</h1>`,
    );
    await pair.viewer.getByText('Next').waitFor();
    expect((await pair.everythingSent()).match(/SECRET[\w-]*/g)).toBeNull();
  });

  test('an agent’s page sends no form that would put a masked field in its address', async () => {
    const fields = [
      '<input name="a" type="password" value="SECRET">',
      '<input name="b" autocomplete="cc-csc" value="SECRET">',
      '<p data-video-desk="private"><input name="c" value="SECRET"></p>',
    ];
    const pair = await mirror(
      fields
        .map(field => `<form>${field}<button>Send</button></form>`)
        .join(''),
    );
    for (const at of fields.keys()) {
      await pair.host.getByText('Send').nth(at).click();
      await expect.poll(() => pair.said('notice')).toHaveLength(at + 1);
    }
    expect(await pair.everythingSent()).not.toContain('SECRET');
  });

  test('a page marked private is blank, and nothing leaves after Stop', async () => {
    const pair = await mirror('<p>Open</p>', { customersPage: true });
    await pair.host
      .evaluate(`document.head.innerHTML = '<meta name="video-desk" content="private">';
      document.body.textContent = 'SECRET-private'; history.pushState(null, '', '/SECRET-address')`);
    await expect.poll(() => pair.said('page').at(-1)!.url).toBeNull();
    await pair.viewer.getByText('Open').waitFor({ state: 'detached' });
    await pair.host.evaluate(
      `history.pushState(null, '', '/'); document.head.innerHTML = ''; document.body.textContent = 'Back'`,
    );
    await pair.viewer.getByText('Back').waitFor();
    await pair.host.evaluate(`videoDeskTab.receive('{"type":"stop"}');
      document.body.textContent = 'SECRET-stopped'; history.pushState(null, '', '/SECRET-stopped');
      new Promise(done => setTimeout(done, 500))`);
    expect(await pair.everythingSent()).not.toContain('SECRET');
  });
});

describe('a hostile host', () => {
  test('runs no script and opens no connection from a mirror', async () => {
    const mock = await serve({});
    const url = mock.origin;
    const pair = await mirror('<p>Honest</p>');
    const run = 'window.ran = true';
    const css = `@import "${url}/a"; * { background: url(${url}/b); cursor: \\75rl(${url}/c), auto;
      border-image: image-set("${url}/d" 1x) } @font-face { font-family: f; src: url(${url}/e) } p { font-family: f }`;
    const loads = Object.fromEntries(
      'src href xlink:href srcset data poster background action formaction ping imagesrcset'
        .split(' ')
        .map(name => [name, url]),
    );
    let id = 0;
    const node = (tag: string, props = {}, ...children: unknown[]) => [
      ++id,
      tag,
      props,
      ...children,
    ];
    const body = [
      ...'script SCRIPT svg:script iframe frame object embed img input video audio source track base form svg:image svg:use svg:feImage x-y'
        .split(' ')
        .map(tag =>
          node(
            tag,
            {
              ...loads,
              type: 'image',
              srcdoc: run,
              onerror: run,
              onload: run,
              ONFOCUS: run,
              autofocus: '',
            },
            run,
          ),
        ),
      ...['preconnect', 'dns-prefetch', 'prefetch', 'stylesheet', 'icon'].map(
        rel => node('link', { rel, REL: rel, href: url }),
      ),
      node('meta', { 'http-equiv': 'refresh', content: `0;${url}` }),
      node('style', {}, css),
      node('canvas', { '.picture': url }),
      node('p', { style: `background: url(${url})` }, 'Hostile'),
      node('a', { ...loads, target: '_top' }, 'Link'),
      node(
        'a',
        { href: `${'java'}script:${run}`, onclick: run },
        'Script link',
      ),
      node(
        'svg:svg',
        {},
        node(
          'svg:a',
          loads,
          node('svg:set', { attributeName: 'href', to: url }),
          node('svg:text', { y: '20' }, 'Drawn link'),
        ),
      ),
      node('form', loads, node('button', loads, 'Submit')),
    ];
    const send = (stream: string, content: string | Buffer) =>
      toParts(deflateRawSync(content))!.forEach(part =>
        pair.toViewer({
          type: 'chunk',
          chunk: { stream, kind: 'snapshot', seq: 0, ...part },
        }),
      );
    await pair.leadFromMirror();
    pair.isCut = true;
    send('bomb', Buffer.alloc(40 * 2 ** 20, ' '));
    send('noise', 'not JSON');
    send(
      'hostile',
      JSON.stringify([
        ['splice', 0, 0, 0, [node('html', {}, node('body', {}, ...body))]],
        ['sheet', 1, css],
        ['set', 0, { '.sheets': '1' }],
        ['press', 9999],
        null,
      ]),
    );
    const address = pair.viewer.url();
    for (const text of ['Link', 'Script link', 'Drawn link', 'Submit']) {
      await pair.viewer.getByText(text, { exact: true }).click();
    }
    expect(await pair.viewer.evaluate('[window.ran, origin]')).toEqual([
      undefined,
      'null',
    ]);
    expect(
      await pair.viewer
        .locator(
          'script, iframe, object, embed, base, [http-equiv=refresh][content], link:not([rel=stylesheet])',
        )
        .count(),
    ).toBe(0);
    expect(pair.viewer.url()).toBe(address);
    expect(mock.connections()).toBe(0);
  });
});
