import { act, screen } from '@testing-library/react-native';
import { placesFor } from '../src/components/call/places';
import {
  inCall,
  mediaRoom,
  notesShown,
  press,
  script,
  server,
  type,
} from './support/desk';

const region = (name: string) =>
  screen.queryAllByLabelText(name).find(({ props }) => props.role === 'region');
const inView = () => ['Share', 'Notes', 'Chat', 'Transfer'].filter(region);
const spotlight = (change: object) =>
  server.emit('spotlight', {
    sessionId: 'call-1',
    since: 1,
    presenterId: null,
    seenBy: [],
    ...change,
  });

beforeEach(() => {
  script.answers['share.sync'] = { rev: 1, items: [], shownId: null };
});

test('the side pane and the shared thing open and close apart', async () => {
  await inCall();
  await press('Notes');
  await spotlight({ subject: 'document' });
  expect(inView()).toEqual(['Share', 'Notes']);
  await press('Chat', 'tab');
  expect(inView()).toEqual(['Share', 'Chat']);
  await press('Transfer');
  expect(inView()).toEqual(['Share', 'Transfer']);
  await press('Close Share');
  expect(inView()).toEqual(['Transfer']);
});

test("another person's screen takes the shared thing's room, and leaves the notes", async () => {
  await inCall();
  await press('Share');
  await press('Notes');
  const [tile] = mediaRoom.state.tiles;
  await act(async () =>
    mediaRoom.update({ tiles: [{ ...tile, sharingScreen: true }] }),
  );
  await spotlight({ subject: 'screen', presenterId: tile.id });
  expect(inView()).toEqual(['Notes']);
});

test('a shared screen is always announced, and the notes are covered while it may show them', async () => {
  await inCall();
  await press('Notes');
  await type('Notes', 'Seems confused');
  await act(async () => mediaRoom.update({ appOnShow: true }));
  expect(screen.queryByDisplayValue('Seems confused')).toBeNull();
  expect(screen.queryByText(/Callers never see these/)).toBeNull();
  expect(screen.getByText('Hidden while you share your screen')).toBeVisible();

  await act(async () =>
    mediaRoom.update({ screen: 'display', appOnShow: false }),
  );
  expect(notesShown()).toBe('Seems confused');
  expect(screen.getByText(/You are sharing your screen/)).toBeVisible();
  await press('Stop sharing');
  expect(mediaRoom.state.screen).toBeNull();
});

test('in every situation the open parts tile the screen without overlapping', () => {
  const [width, height, margins] = [1180, 680, 8];
  const length = (value, whole: number) =>
    typeof value === 'string' ? (parseFloat(value) * whole) / 100 : value;
  for (let flags = 0; flags < 64; flags += 1) {
    const [landscape, wide, side, screenLeads, cramped, low] = [
      ...flags.toString(2).padStart(6, '0'),
    ].map(bit => bit === '1');
    const places = placesFor({
      landscape,
      wide,
      side,
      screenLeads,
      cramped,
      low,
    });
    const areas = [places.faces, wide && places.wide, side && places.side]
      .filter(Boolean)
      .map((place: any) => {
        const across = place.width
          ? place.width + margins
          : width - place.left - place.right;
        return (
          across *
          (height - length(place.top, height) - length(place.bottom, height))
        );
      });
    const total = wide || side ? width * height : 0;
    expect(areas.reduce((a, b) => a + b, 0)).toBeCloseTo(total);
    expect(areas.every(area => area > total / 10)).toBe(true);
  }
});
