import { act, screen } from '@testing-library/react-native';
import { recorderWith } from '../protocol/cobrowse/mirrorPages';
import { inCall, pass, script, server } from './support/desk';

// The view's props and commands, in place of the native view.
const mockPosted: string[] = [];
jest.mock('react-native-webview', () => {
  const { createElement, useImperativeHandle } = require('react');
  return {
    WebView({ ref, ...props }: any) {
      useImperativeHandle(ref, () => ({
        postMessage: (data: string) => mockPosted.push(data),
      }));
      return createElement('WebView', props);
    },
  };
});

const HELP = 'https://shop.example/help';
const views = () =>
  screen
    .UNSAFE_queryAllByType('WebView' as never)
    .filter(({ props }) => props.profile);
const view = () => views()[0].props;
const posted = () => mockPosted.map(data => JSON.parse(data));

let asked: jest.SpyInstance;
let sent: jest.SpyInstance;
const inputs = (spy: jest.SpyInstance, command: string) =>
  spy.mock.calls
    .filter(([name]) => name === `cobrowse.${command}`)
    .map(([, input]) => input);

function share(changes = {}) {
  return server.emit('cobrowse.state', {
    sessionId: 'call-1',
    turn: 1,
    leaderId: 'seat',
    hostId: 'seat',
    home: 'agent',
    consent: null,
    load: 1,
    hosting: { frameOrigin: null, masked: ['.iban'], salt: 'salt' },
    assetBase: 'https://desk.example/mirror/pass/',
    url: HELP,
    document: 'first',
    viewport: { width: 390, height: 350 },
    request: null,
    scrolls: [],
    pointer: null,
    ...changes,
  });
}

async function fire(handler: string, nativeEvent = {}) {
  await act(async () => view()[handler]({ nativeEvent }));
  await pass();
}

const say = (message: object, url = 'https://shop.example') =>
  fire('onMessage', { url, data: JSON.stringify(message) });
const page = {
  type: 'page',
  document: 'a',
  url: HELP,
  replace: true,
  loaded: true,
  viewport: { width: 390, height: 350 },
};
const move = (top: number) => ({
  type: 'move',
  move: ['', 0, top, 900, '', 0],
});

beforeEach(async () => {
  mockPosted.length = 0;
  server.replies['GET /cobrowse/recorder.js'] = () => 'recorder()';
  script.answers['cobrowse.join'] = { sites: [] };
  await inCall();
  asked = jest.spyOn(script.socket, 'emitWithAck');
  sent = jest.spyOn(script.socket, 'emit');
  await share();
  await server.emit('spotlight', {
    sessionId: 'call-1',
    subject: 'page',
    since: 1,
    seenBy: [],
  });
});

test('the WebView loads the real page with the recorder, no capture, and storage that ends with Stop', async () => {
  expect(view()).toMatchObject({
    source: { uri: HELP },
    injectedJavaScriptBeforeContentLoaded: recorderWith(
      { setting: 'webview' },
      'recorder()',
    ),
    mediaCapturePermissionGrantType: 'deny',
    incognito: true,
    originWhitelist: ['*'],
  });
  await say(page);
  expect(posted()[0]).toEqual({
    type: 'start',
    customersPage: false,
    masked: ['.iban'],
    salt: 'salt',
  });
  await share({
    turn: 2,
    load: 2,
    document: 'second',
    url: 'https://bank.example/',
  });
  expect(posted().at(-1)).toEqual({
    type: 'load',
    url: 'https://bank.example/',
  });
  await server.emit('cobrowse.stopped', { sessionId: 'call-1' });
  expect(views()).toEqual([]);
});

test('it goes to another site only by way of the server, even when Android does not wait', async () => {
  await say(page);
  const mayLoad = (url: string, isTopFrame?: boolean) =>
    view().onShouldStartLoadWithRequest({ url, isTopFrame });
  expect([
    mayLoad(`${HELP}/returns`),
    mayLoad('https://video.example/embed', false),
    mayLoad('http://video.example/embed', false),
    mayLoad('data:text/html,x', true),
    mayLoad('https://shop.example.evil.example/'),
  ]).toEqual([true, true, false, false, false]);
  await fire('onOpenWindow', { targetUrl: 'https://maps.example/' });
  await fire('onLoadStart', { url: 'https://late.example/' });
  expect(views()).toEqual([]);
  expect(inputs(asked, 'open').map(({ url }) => url)).toEqual([
    'https://shop.example.evil.example/',
    'https://maps.example/',
    'https://late.example/',
  ]);
});

test('forged messages are dropped: from a frame, naming another site, malformed or in a flood', async () => {
  await say(page);
  await say(move(5), 'https://advert.example');
  await say({ ...page, document: 'b', url: 'https://bank.example/' });
  await say(
    { ...page, document: 'c', url: 'https://advert.example/' },
    'https://advert.example',
  );
  await say({ type: 'move', move: ['', 0, 'far'] });
  await fire('onMessage', { url: HELP, data: '{' });
  await pass(1000);
  expect([
    inputs(sent, 'move'),
    inputs(asked, 'state'),
    inputs(asked, 'open'),
  ]).toEqual([[], [], []]);

  const { onMessage } = view();
  await act(async () => {
    for (let top = 0; top < 1000; top += 1) {
      onMessage({
        nativeEvent: { url: HELP, data: JSON.stringify(move(top)) },
      });
    }
  });
  expect(inputs(sent, 'move')).toHaveLength(14);
});

test('a site on a private network is not loaded', async () => {
  await say(page);
  script.answers['cobrowse.vet'] = 'private_address';
  await share({
    turn: 2,
    load: 2,
    document: 'second',
    url: 'https://router.example/',
  });
  screen.getByText(/^The address is on a private network/);
  expect(posted().filter(({ type }) => type === 'load')).toEqual([]);
  expect(view().source).toEqual({ uri: HELP });
});

test('a change of leader leaves the page as it is, though the server has yet to hear where it went', async () => {
  await say(page);
  asked.mockResolvedValueOnce({ ok: false, code: 'cobrowse_not_leader' });
  await say({ ...page, document: 'b', url: `${HELP}/step-2`, replace: false });
  await share({ turn: 2, leaderId: server.seat!.session.participants[0].id });
  await pass(1000);
  expect(
    posted().filter(({ type }) => ['load', 'route'].includes(type)),
  ).toEqual([]);
  expect(inputs(asked, 'state').at(-1)).toMatchObject({
    turn: 2,
    url: `${HELP}/step-2`,
    replace: false,
  });
});

test('a customer’s page is a mirror that can go nowhere else, follows only once drawn, and comes back from a crash', async () => {
  const viewer = 'https://desk.example/cobrowse/viewer';
  const hostId = server.seat!.session.participants[0].id;
  await share({
    turn: 2,
    load: 2,
    hostId,
    home: 'frame',
    consent: 'given',
    hosting: null,
  });
  expect(views()).toHaveLength(1);
  expect(view()).toMatchObject({ source: { uri: viewer }, incognito: true });
  expect(
    [viewer, HELP].map(url => view().onShouldStartLoadWithRequest({ url })),
  ).toEqual([true, false]);

  await say({ type: 'ready' });
  expect(inputs(sent, 'behind')).toHaveLength(1);
  await server.emit('cobrowse.chunk', { stream: 'one', kind: 'snapshot' });
  await pass(500);
  expect(posted().at(-1)).toMatchObject({ type: 'chunk' });
  expect(inputs(sent, 'status').at(-1)).toEqual({ viewing: 'loading' });
  await say({ type: 'drawn', stream: 'one' });
  await pass(500);
  expect(inputs(sent, 'status').at(-1)).toEqual({ viewing: 'following' });

  await fire('onRenderProcessGone');
  await pass(2000);
  await say({ type: 'ready' });
  expect(inputs(sent, 'behind')).toHaveLength(2);
});

test('a page that fails, dies or never answers says why, and Reload brings a new WebView', async () => {
  await fire('onError', { code: -1003 });
  screen.getByText('No site has this name. Check the spelling.');
  await share({ turn: 2, load: 2, document: 'second' });
  await say(page);
  await fire('onRenderProcessGone');
  screen.getByText('The page stopped working.');

  const [dead] = views();
  await share({ turn: 3, load: 3, document: 'third' });
  expect(views()[0]).not.toBe(dead);
  await pass(31_000);
  screen.getByText('The site took too long to answer.');
  expect(inputs(sent, 'status').at(-1)).toEqual({ viewing: 'timeout' });
});
