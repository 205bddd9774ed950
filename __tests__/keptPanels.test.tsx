import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import Pdf from 'react-native-pdf';
import { WebView } from 'react-native-webview';
import type { CallPanel } from '../src/components/call/CallPanel';
import { inCall, mediaRoom, press, script, server } from './support/desk';

jest.mock('../src/platform/files/fileDownload', () => ({
  downloadFile: async () => ({ uri: 'file:///guide.pdf', erase() {} }),
}));

// Loaded after the desk, which stands in for the socket and the video.
const { panels, buttonPanels, tabPanels } =
  require('../src/components/call/panels') as Record<string, CallPanel[]>;
const kept = panels.filter(panel => panel.keepMounted);
const region = (label: string) =>
  screen
    .getAllByLabelText(label, { includeHiddenElements: true })
    .find(({ props }) => props.role === 'region')!;
const styleOf = view => StyleSheet.flatten(view.props.style) ?? {};
const open = (panel: CallPanel, role = 'button') =>
  press(new RegExp(`^${panel.label()}`), role);

async function turnTo(width: number, height: number) {
  const size = { width, height, scale: 2, fontScale: 1 };
  await act(async () => Dimensions.set({ window: size, screen: size }));
}

/** iOS destroys a native view that React drops, and also one with `display: none` above it. */
async function expectToSurviveTheCall(find: () => any) {
  const mounted = find();
  const changes = [
    ...buttonPanels.map(panel => () => open(panel)),
    ...tabPanels.map(panel => () => open(panel, 'tab')),
    () => turnTo(820, 1180),
    () => press('Close Chat'),
    () => press('Fullscreen'),
    () => turnTo(1180, 820),
    () => act(async () => mediaRoom.emit('tap')),
    () => press('Exit fullscreen'),
    ...kept.map(panel => () => open(panel)),
  ];
  for (const change of changes) {
    await change();
    expect(find() === mounted).toBe(true);
    for (let view = mounted; view; view = view.parent) {
      expect(styleOf(view).display).not.toBe('none');
    }
  }
}

beforeEach(() => turnTo(1180, 820));

test.each([
  ['pdf', Pdf],
  ['link', WebView],
])(
  'a shared %s survives every change of panel, rotation and fullscreen',
  async (type, NativeView) => {
    const url = 'https://example.com/';
    const item = { id: 'item', title: 'Guide', type, url, page: 1 };
    script.answers['share.sync'] = { rev: 1, items: [item], shownId: 'item' };
    await inCall();
    await server.emit('spotlight', {
      sessionId: 'call-1',
      subject: 'document',
      since: 1,
      seenBy: [],
    });
    await expectToSurviveTheCall(() => screen.UNSAFE_getByType(NativeView));
  },
);

test('a kept panel survives them too, and while closed keeps its size but takes no taps or keys', async () => {
  script.answers['share.sync'] = { rev: 1, items: [], shownId: null };
  await inCall();
  for (const panel of kept) {
    await open(panel);
    const layout = { width: 700, height: 600 };
    await act(async () =>
      region(panel.label()).props.onLayout({ nativeEvent: { layout } }),
    );
    jest.mocked(KeyboardController.dismiss).mockClear();
    await press(`Close ${panel.label()}`);
    expect(styleOf(region(panel.label()))).toMatchObject({
      ...layout,
      pointerEvents: 'none',
    });
    expect(region(panel.label())).not.toBeVisible();
    expect(KeyboardController.dismiss).toHaveBeenCalled();
    await expectToSurviveTheCall(() =>
      region(panel.label()).findByType(panel.Body),
    );
    for (const name of [/^Close (Share|Co-browse)/, /^Close /]) {
      await press(name);
    }
  }
});
