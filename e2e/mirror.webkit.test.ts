import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished } from 'vitest';
import {
  RECORDER_PATH,
  VIEWER_PAGE,
  VIEWER_PATH,
  viewerPolicy,
} from '../protocol/cobrowse/mirrorPages';
import { built, LABELS } from './support/mirror/pair';
import { launchWebKit, webKitTest } from './support/webkit';

const form = (
  desk: string,
) => `<!doctype html><script src="${desk}${RECORDER_PATH}"></script>
  <style>:focus { background: gold }</style>
  <form onsubmit="said.textContent = 'Paid'; return false"><label>Name <input id="who"></label>
  <label>Password <input type="password" value="hunter22"></label>
  <label>Plan <select id="plan"><option>Gold<option>Silver</select></label>
  <label><input type="checkbox" id="agreed"> Agree</label><button>Pay</button></form>
  <button aria-haspopup="dialog" onclick="terms.showModal()">Terms</button><p id="said"></p>
  <dialog id="terms">Be kind</dialog><video></video><p style="height: 2000px">`;

/** A customer's page in one frame and its mirror, which leads, in another. */
const sideBySide = (desk: string, site: string) => `<!doctype html><script>
  const place = { scrolls: [], pointer: null };
  const channels = [];
  const post = (to, ...messages) => messages.forEach(message => channels[to].postMessage(JSON.stringify(message)));
  const outcomes = [];
  let isStarted = false;
  addEventListener('message', ({ source, ports: [port] }) => {
    const from = source === frames[0] ? 0 : 1;
    channels[from] = port;
    port.onmessage = ({ data }) => hear(from, JSON.parse(data));
  });
  function hear(from, message) {
    if (message.type === 'ready') {
      post(0, { type: 'start', assetBase: '${desk}/assets/', labels: ${JSON.stringify(
  LABELS,
)} }, { type: 'place', leading: true, place });
      live.src = '${site}/form';
    } else if (message.type === 'page' && !isStarted) {
      isStarted = true;
      post(1, { type: 'start', customersPage: true, masked: [], salt: '' });
    } else if (message.type === 'outcome') {
      outcomes.push(message.outcome);
    } else {
      post(1 - from, message);
    }
  }
  </script><iframe id="mirror" src="/viewer" width="390" height="600"></iframe><iframe id="live" width="390" height="600"></iframe>`;

webKitTest(
  'a form is recorded, drawn and filled in from its mirror',
  async () => {
    const server = createServer(({ url }, response) => {
      const files: Record<string, string> = {
        '/': sideBySide(desk, `http://localhost:${port}`),
        '/form': form(desk),
        '/viewer': VIEWER_PAGE,
        [VIEWER_PATH]: built('viewer'),
        [RECORDER_PATH]: built('recorder'),
      };
      response
        .writeHead(200, {
          'content-type': url!.endsWith('.js')
            ? 'text/javascript'
            : 'text/html',
          ...(url === '/viewer' && {
            'content-security-policy': viewerPolicy(desk, `${desk}/assets/`),
          }),
        })
        .end(files[url!]);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => {
      server.close();
    });
    const { port } = server.address() as AddressInfo;
    const desk = `http://127.0.0.1:${port}`;
    const page = await launchWebKit();
    await page.goto(desk);
    await page.inFrame('#mirror', async () => {
      await page.tap('Name');
      await page.type('Name', 'Ada');
      await page.choose('Plan', 'Silver');
      await page.tap('Agree');
      await page.tap('Pay');
      await page.tap('Terms');
      await page.shows('Be kind');
      expect(
        await page.evaluate(
          'return document.querySelector("[type=password]").value',
        ),
      ).toBe('••••••••');
      await page.evaluate('scrollTo(0, 20)');
    });
    await page.inFrame('#live', () =>
      expect
        .poll(() =>
          page.evaluate(
            'return [who.value, plan.value, agreed.checked, said.textContent, scrollY]',
          ),
        )
        .toEqual(['Ada', 'Silver', true, '', 20]),
    );
    expect(await page.evaluate('return outcomes')).toContain('highlighted');
    await page.screenshot('webkit-mirror');
  },
);
