import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Linking, NativeModules } from 'react-native';
import Pdf from 'react-native-pdf';
import { WebView } from 'react-native-webview';
import { Provider } from 'react-redux';
import { http, setBearer, setServerUrl } from '../src/api/client';
import { chatPanel } from '../src/components/chat/ChatPanel';
import { sharePanel } from '../src/components/share/SharePanel';
import { ConnectionContext } from '../src/hooks/useConnection';
import '../src/i18n';
import { mediaRoom } from '../src/media';
import { createStore } from '../src/store';

jest.mock('../src/media', () => require('../src/media/testing'));
// The test renderer gives views no native handle to capture.
jest.mock('react-native-view-shot', () => ({
  captureRef: async () => 'data:image/jpeg;base64,',
}));

// The tablet's own halves of Share and Chat, which no browser test reaches.

const seat = { id: 'ada', session: { id: 'call', participants: [] } };
const item = {
  id: 'item',
  sessionId: 'call',
  title: 'Guide',
  type: 'pdf',
  fileId: 'file',
  uploaded: true,
  contentId: 'content',
  page: 3,
};
const link = {
  ...item,
  type: 'link',
  url: 'https://example.com/',
  uploaded: false,
};

const disk = new Map();
const downloads = [];
let served;

beforeEach(() => {
  jest.useFakeTimers();
  served = { status: 200, body: '%PDF' };
  setServerUrl('https://desk.example');
  setBearer({ token: 'secret', onExpired() {} });
  jest
    .spyOn(http, 'get')
    .mockResolvedValue({ data: { items: [], next: null } });
  Object.assign(NativeModules.ReactNativeBlobUtil, {
    fetchBlob(_options, task, _method, url, headers, _body, done) {
      downloads.push({ url, headers });
      disk.set(`/cache/${task}`, served.body);
      setTimeout(done, 0, null, 'path', `/cache/${task}`, {
        status: served.status,
      });
    },
    readFile: async path => disk.get(path),
    unlink: (path, done) => disk.delete(path) && done(),
  });
});

/** A panel over a scripted socket, in a call that already shows `shown`. */
async function open({ Presence, Body }, shown?) {
  const listeners = new Map();
  const replies = {
    'share.sync': {
      rev: 1,
      items: shown ? [shown] : [],
      shownId: shown?.id ?? null,
    },
    'chat.sync': [],
  };
  const connection = {
    on(name, listener) {
      listeners.set(name, listener);
      return () => listeners.delete(name);
    },
    ask: jest.fn(name =>
      name in replies ? Promise.resolve(replies[name]) : new Promise(() => {}),
    ),
  };
  const store = createStore();
  const panel = isOpen => (
    <Provider store={store}>
      <ConnectionContext value={connection}>
        <Presence seat={seat} isOpen={isOpen} />
        <Body seat={seat} isOpen={isOpen} />
      </ConnectionContext>
    </Provider>
  );
  render(panel(true));
  await act(() => jest.advanceTimersByTimeAsync(100));
  return {
    store,
    hide: () => screen.rerender(panel(false)),
    asked: command =>
      connection.ask.mock.calls
        .filter(([name]) => name === command)
        .map(([, input]) => input),
    receive: (name, data) =>
      act(() => listeners.get(name)({ sessionId: 'call', ...data })),
  };
}

const pdfSays = message =>
  act(() =>
    screen
      .UNSAFE_getByType(Pdf)
      .instance._onChange({ nativeEvent: { message } }),
  );

test("a tablet's PDF follows the call's page, and sends only its own swipes", async () => {
  const setPage = jest.spyOn(Pdf.prototype, 'setPage').mockImplementation();
  const { asked, receive } = await open(sharePanel, item);
  expect(downloads.at(-1)).toEqual({
    url: 'https://desk.example/files/file',
    headers: { Authorization: 'Bearer secret' },
  });

  pdfSays('pageChanged|1|4');
  pdfSays('loadComplete|4|595|842');
  expect(setPage).toHaveBeenLastCalledWith(3);
  pdfSays('pageChanged|3|4');
  receive('share.page', { id: 'item', page: 1, rev: 2 });
  expect(setPage).toHaveBeenLastCalledWith(1);
  pdfSays('pageChanged|2|4');
  pdfSays('pageChanged|1|4');
  expect(asked('share.page')).toEqual([]);

  pdfSays('pageChanged|2|4');
  expect(asked('share.page')).toMatchObject([{ id: 'item', page: 2 }]);
  expect(screen.getByText('Page 2 of 4')).toBeVisible();

  receive('share.closed', { id: 'item', rev: 3 });
  await waitFor(() => expect(disk.size).toBe(0));
});

test('a PDF that needs a password, or that the server could not fetch, says so', async () => {
  await open(sharePanel, item);
  pdfSays('error|Password required or incorrect password.');
  expect(screen.getByText(/password-protected/)).toBeVisible();

  served = { status: 502, body: '{"code":"file_elsewhere"}' };
  await open(sharePanel, { ...link, type: 'pdf' });
  expect(screen.getByText(/on another site/)).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Open in the browser' }));
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/');
});

test("a tablet hands an image to the system's Save, and says if that fails", async () => {
  const writeDocuments = jest.fn(async () => [{ error: null }]);
  Object.assign(NativeModules.RNDocumentPicker, { writeDocuments });
  const { store } = await open(sharePanel, { ...item, type: 'image' });
  const save = () =>
    act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Save a copy' })),
    );
  await save();
  expect(writeDocuments).toHaveBeenCalledWith(
    expect.objectContaining({
      sourceUris: [expect.stringMatching(/^file:\/\/\/cache/)],
      copy: true,
    }),
  );
  expect(JSON.stringify(store.getState().toast)).not.toMatch(/wasn't saved/);
  writeDocuments.mockResolvedValue([{ error: 'No space' }]);
  await save();
  expect(JSON.stringify(store.getState().toast)).toMatch(/wasn't saved/);
});

test('a link gets no camera, stays on https, and says when it did not load', async () => {
  await open(sharePanel, link);
  const { props } = screen.UNSAFE_getByType(WebView);
  expect(props.mediaCapturePermissionGrantType).toBe('deny');
  expect(
    ['https://example.com/next', 'http://example.com/', 'tel:123'].map(url =>
      props.onShouldStartLoadWithRequest({ url }),
    ),
  ).toEqual([true, false, false]);
  act(() => props.onError());
  expect(screen.getByText(/example.com can't be shown/)).toBeVisible();
});

test('a tablet shares pictures of the panel alone, and stops when it closes', async () => {
  const { hide } = await open(sharePanel);
  expect(screen.getByText(/only this panel/)).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Share my screen' }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(mediaRoom.state.screen).toBe('frames');
  expect(mediaRoom.screenFrames).toHaveLength(3);

  hide();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(mediaRoom.state.screen).toBeNull();
  expect(mediaRoom.screenFrames).toHaveLength(3);
});

test('a web address in a message opens in the browser', async () => {
  const { receive } = await open(chatPanel);
  receive('chat', {
    id: 'one',
    senderId: 'carmen',
    senderName: 'Carmen',
    text: 'See www.example.com/bill.',
    rev: 2,
  });
  fireEvent.press(screen.getByRole('link'));
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    'https://www.example.com/bill',
  );
});

test('a message shows as sending until it returns, and one too long stays in the field', async () => {
  const { asked, receive } = await open(chatPanel);
  const field = screen.getByLabelText('Message');
  const send = text => {
    fireEvent.changeText(field, text);
    fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  };
  send(' Hello ');
  expect(screen.getByText('Sending…')).toBeVisible();
  receive('chat', { ...asked('chat')[0], senderId: 'ada', rev: 2 });
  expect(screen.getAllByText('Hello')).toHaveLength(1);
  expect(screen.queryByText('Sending…')).toBeNull();

  send('x'.repeat(2001));
  expect(screen.getByText(/at most 2000 characters/)).toBeVisible();
  expect(field.props.value).toHaveLength(2001);
});
