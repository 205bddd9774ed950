import { act, screen } from '@testing-library/react-native';
import { injectedBridge } from '../protocol/cobrowseBridge';
import { inCall, pass, press, script, server } from './support/desk';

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
  hasPassword: false,
};
const move = (top: number) => ({
  type: 'move',
  move: ['', 0, top, 900, '', 0],
});

beforeEach(async () => {
  mockPosted.length = 0;
  server.replies['GET /cobrowse/bridge.js'] = () => 'bridge()';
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

test('the WebView loads the real page with the bridge, no capture, and storage that ends with Stop', async () => {
  expect(view()).toMatchObject({
    source: { uri: HELP },
    injectedJavaScriptBeforeContentLoaded: injectedBridge('bridge()'),
    mediaCapturePermissionGrantType: 'deny',
    incognito: true,
    originWhitelist: ['*'],
  });
  await say(page);
  await share({ turn: 2, document: 'second', url: 'https://bank.example/' });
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

test('a follower applies the place and reports none of its own', async () => {
  await share({
    turn: 2,
    leaderId: server.seat!.session.participants[0].id,
    scrolls: [move(80).move],
  });
  await say(page);
  await say(move(5));
  await pass(1000);
  expect(posted().at(-1)).toMatchObject({
    leading: false,
    place: { scrolls: [move(80).move] },
  });
  expect([inputs(sent, 'move'), inputs(sent, 'state')]).toEqual([[], []]);
  await press('Take control');
  expect(inputs(asked, 'lead')).toEqual([{ leaderId: 'seat' }]);
});

test('a page that fails, dies or never answers says why, and Reload brings a new WebView', async () => {
  await fire('onError', { code: -1003 });
  screen.getByText('No site has this name. Check the spelling.');
  await share({ turn: 2, document: 'second' });
  await say(page);
  await fire('onRenderProcessGone');
  screen.getByText('The page stopped working.');

  const [dead] = views();
  await share({ turn: 3, document: 'third' });
  expect(views()[0]).not.toBe(dead);
  await pass(31_000);
  screen.getByText('The site took too long to answer.');
  expect(inputs(sent, 'status').at(-1)).toEqual({ viewing: 'timeout' });
});
