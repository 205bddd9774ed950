import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { Refusal } from '../protocol/errors';
import { tomorrow } from '../src/components/followups/dueChoices';
import { unseal } from '../src/utils/seal';
import {
  atHome,
  button,
  chooseOutcome,
  giveNotesKey,
  inCall,
  launch,
  notesShown,
  pass,
  press,
  refusal,
  server,
  signIn,
  tablet,
  type,
} from './support/desk';
import { record } from './support/samples';

const SAVE = 'PUT /callrecords/call-1';

/** Ada's stored notes, opened with her key. */
async function onDisk() {
  const stored = await AsyncStorage.getMany(await AsyncStorage.getAllKeys());
  return JSON.stringify(
    Object.entries(stored)
      .filter(([name]) => name.startsWith('video-desk.ada.'))
      .map(([, text]) => unseal(JSON.parse(text!), giveNotesKey('ada'))),
  );
}

async function inWrapUp(notes: string) {
  await inCall();
  await server.endCall();
  await chooseOutcome('resolved');
  await type('Notes', notes);
}

async function signOut() {
  await press('Settings');
  await press('Sign out');
  if (screen.queryByText('Sign out anyway')) {
    await press('Sign out anyway');
  }
}

beforeEach(() => {
  server.replies[SAVE] = ({ body }) =>
    record({ ...body, version: body.baseVersion + 1 });
});

test('notes typed in the call carry into wrap-up, which checks them, counts down and saves once', async () => {
  await inCall();
  await press('Notes');
  await type('Notes', 'Charged twice.');
  await server.endCall();
  expect(notesShown()).toBe('Charged twice.');
  await pass(20_000);
  expect(screen.getByText('Available in 01:40')).toBeOnTheScreen();

  await act(async () =>
    screen
      .getByLabelText('Go Away afterwards')
      .props.onChange({ nativeEvent: { value: true } }),
  );
  expect(server.sent('PUT /agents/me/after-wrap-up')).toMatchObject([
    { body: { status: 'away' } },
  ]);
  await server.update({ afterWrapUp: 'away' });
  expect(screen.getByText('Away in 01:40')).toBeOnTheScreen();

  await press('Save');
  expect(screen.getByText('Choose an outcome.')).toBeOnTheScreen();
  await chooseOutcome('followup');
  await type('Notes', 'x'.repeat(4001));
  await press('Save');
  expect(screen.getByText('4,001 / 4,000')).toBeOnTheScreen();
  expect(
    screen.getByText('Notes can have at most 4,000 characters.'),
  ).toBeOnTheScreen();
  expect(notesShown()).toHaveLength(4001);
  await type('Notes', '🙂'.repeat(4000));
  expect(screen.getByText('4,000 / 4,000')).toBeOnTheScreen();
  expect(server.sent(SAVE)).toEqual([]);

  await type('Notes', 'Refund sent.');
  expect(await onDisk()).toContain('Refund sent.');
  await press('Save');
  await pass(20_000);
  expect(server.sent(SAVE)).toMatchObject([
    { body: { outcome: 'followup', notes: 'Refund sent.', baseVersion: 0 } },
  ]);
  expect(screen.getByText('Waiting calls')).toBeOnTheScreen();
  expect(await onDisk()).not.toContain('Refund sent.');
});

test('a second wrap-up of one session adds to the first, once, and saves over its version', async () => {
  server.replies['GET /callrecords/call-1'] = () =>
    record({ notes: 'Passed to Ben.', version: 1 });
  await inCall();
  await press('Notes');
  await type('Notes', 'Came back to confirm.');
  await server.endCall('session_ended', 1);
  const notes = 'Passed to Ben.\n\nCame back to confirm.';
  expect(notesShown()).toBe(notes);

  await launch();
  await chooseOutcome('resolved');
  await press('Save');
  expect(server.sent(SAVE)).toMatchObject([
    { body: { notes, baseVersion: 1 } },
  ]);
  expect(await onDisk()).not.toContain('Passed to Ben.');
});

test('a draft outlives the timer, a new call, a crash and a sign-out, for its own agent alone', async () => {
  await inWrapUp('Half a sente');
  await server.update({ status: 'available', wrapUp: null });
  await server.ring();
  await server.withdraw('caller_left');
  expect(notesShown()).toBe('Half a sente');

  await server.connectCall('call-2');
  await server.endCall();
  expect(notesShown()).toBe('');
  await server.update({ status: 'available', wrapUp: null });

  const unsaved = { outcome: null, notes: '', savedAt: null, version: 0 };
  server.replies['GET /calls'] = () => ({
    items: [record({ ...unsaved, agentId: server.me.id })],
    next: null,
  });
  const draftInRecent = async () => {
    await press('Recent', 'tab');
    expect(screen.getByText('Needs wrap-up')).toBeOnTheScreen();
    return screen.queryByText('Half a sente') !== null;
  };
  await launch();
  expect(await draftInRecent()).toBe(true);
  await signOut();
  await signIn({ id: 'ben' });
  expect(await draftInRecent()).toBe(false);
  await signOut();
  await signIn();
  expect(await draftInRecent()).toBe(true);
});

test('an offline save outlives a restart and an expired token, and is sent once, by its writer', async () => {
  await inWrapUp('Written offline');
  await server.setReachable(false);
  await press('Save');
  expect(screen.getByText('Will sync')).toBeOnTheScreen();

  await launch();
  await pass(1000);
  expect(
    screen.getByText(/are kept on this device, and will sync/),
  ).toBeOnTheScreen();
  await signOut();
  await server.setReachable(true);
  await signIn({ id: 'ben' });
  await pass(20_000);
  expect(server.sent(SAVE)).toEqual([]);
  await signOut();

  const accept = server.replies[SAVE];
  server.replies[SAVE] = request =>
    request.token === 'ada-2' ? accept(request) : refusal('unauthenticated')();
  tablet.tokenEndpoint = async () => ({
    accessToken: 'ada-2',
    refreshToken: 'refresh-2',
  });
  await signIn();
  await pass(20_000);
  expect(server.sent(SAVE)).toMatchObject([
    { token: 'ada-1' },
    { token: 'ada-2', body: { notes: 'Written offline' } },
  ]);
  expect(await onDisk()).not.toContain('Written offline');
});

test('a save that times out while the socket works is sent again by itself', async () => {
  await inWrapUp('Slow day');
  const accept = server.replies[SAVE];
  server.replies[SAVE] = refusal('timeout');
  await press('Save');
  expect(screen.getByText('Will sync')).toBeOnTheScreen();
  server.replies[SAVE] = accept;
  await pass(20_000);
  expect(server.sent(SAVE)).toHaveLength(2);
});

test('what is typed while a save is on its way is kept, and builds on that save', async () => {
  await inWrapUp('First');
  let arrive!: (saved: unknown) => void;
  server.replies[SAVE] = () => new Promise(resolve => (arrive = resolve));
  await press('Save');
  await type('Notes', 'First, and more');
  arrive(record({ notes: 'First', version: 1 }));
  await pass();
  await press('Finish wrap-up');
  expect(notesShown()).toBe('First, and more');
  await press('Save');
  expect(server.sent(SAVE)[1].body).toMatchObject({
    notes: 'First, and more',
    baseVersion: 1,
  });
  arrive(record({ version: 2 }));
  await pass();
});

test.each([
  ['Keep both', 'From the laptop\n\nFrom the tablet'],
  ['Replace with mine', 'From the tablet'],
])(
  'a late save never silently replaces newer notes: %s',
  async (choice, kept) => {
    await inWrapUp('From the tablet');
    await server.setReachable(false);
    await press('Save');
    server.replies['GET /callrecords/call-1'] = () =>
      record({ notes: 'From the laptop', version: 3 });
    server.replies[SAVE] = ({ body }) => {
      if (body.baseVersion !== 3) {
        throw new Refusal('record_conflict');
      }
      return record({ ...body, version: 4 });
    };
    await server.setReachable(true);
    await launch();
    await pass(20_000);
    expect(server.sent(SAVE)).toHaveLength(1);
    expect(
      screen.getByText("Your notes for Carmen Ruiz weren't saved."),
    ).toBeOnTheScreen();

    await press('Review');
    expect(screen.getByText('From the laptop')).toBeOnTheScreen();
    expect(notesShown()).toBe('From the tablet');
    await press(choice);
    if (choice === 'Keep both') {
      await press('Save');
    }
    expect(server.sent(SAVE)[1].body).toMatchObject({
      notes: kept,
      baseVersion: 3,
    });
    expect(screen.queryByText(/weren't saved/)).toBeNull();
  },
);

test('any other refused save keeps its text and its reason until the agent discards it', async () => {
  await inWrapUp('Nowhere to go');
  server.replies[SAVE] = refusal('not_found');
  await press('Save');
  expect(screen.getByText(/That was not found/)).toBeOnTheScreen();
  expect(notesShown()).toBe('Nowhere to go');
  await press('Discard mine');
  await press('Discard');
  expect(await onDisk()).not.toContain('Nowhere to go');
});

test('a full disk is reported, and the draft is stored once there is room', async () => {
  await inWrapUp('One');
  const write = jest
    .spyOn(AsyncStorage, 'setItem')
    .mockRejectedValue(new Error('full'));
  await type('Notes', 'One two');
  expect(screen.getByText(/couldn't store your notes/)).toBeOnTheScreen();
  write.mockRestore();
  await chooseOutcome('escalated');
  expect(await onDisk()).toContain('One two');
});

test('Recent pages, and Call Detail edits and deletes only the agent’s own notes', async () => {
  const own = record({ version: 4 });
  const theirs = record({
    sessionId: 'call-2',
    agentId: 'ben',
    agentName: 'Ben Carter',
    partyName: 'Dev Patel',
    notes: 'His own',
  });
  server.replies['GET /calls'] = ({ params }) =>
    params.cursor
      ? { items: [theirs], next: null }
      : { items: [own], next: 'second' };
  server.replies['GET /callrecords/call-1'] = () => own;
  server.replies['GET /callrecords/call-2'] = () => theirs;
  await atHome({ role: 'supervisor' });
  await press('Recent', 'tab');
  expect(server.sent('GET /calls')[0].params.scope).toBe('organisation');
  expect(button(/Carmen Ruiz/)).toHaveTextContent(
    /Incoming · Billing · Today.*Refund sent.*Resolved.*61:15/,
  );
  await act(async () =>
    screen.UNSAFE_getAllByProps({ windowSize: 7 }).at(-1)!.props.onEndReached(),
  );
  await pass();

  await press(/Dev Patel/);
  expect(screen.getByText('His own')).toBeOnTheScreen();
  expect(screen.queryByText('Save')).toBeNull();
  expect(screen.queryByText('Delete notes')).toBeNull();
  await press('Back');

  await press(/Carmen Ruiz/);
  await press('Delete notes');
  await press('Delete');
  expect(server.sent('DELETE /callrecords/call-1/notes')).toHaveLength(1);
  await type('Notes', 'A slip');
  await press('Discard changes');
  expect(notesShown()).toBe('A slip');
  await press('Discard');
  expect(notesShown()).toBe(own.notes);
  await type('Notes', 'Corrected');
  await press('Save');
  expect(server.sent(SAVE)).toMatchObject([
    { body: { outcome: 'resolved', notes: 'Corrected', baseVersion: 4 } },
  ]);

  await press('My calls', 'radio');
  expect(server.sent('GET /calls').at(-1)!.params.scope).toBe('mine');
});

test('a dialog that a call interrupted waits under wrap-up, and its screen comes back after it', async () => {
  server.replies['GET /calls'] = () => ({
    items: [record({ sessionId: 'earlier' })],
    next: null,
  });
  server.replies['GET /callrecords/earlier'] = () =>
    record({ sessionId: 'earlier' });
  await atHome();
  await press('Recent', 'tab');
  await press(/Carmen Ruiz/);
  await press('Delete notes');
  await server.connectCall();
  expect(screen.queryByText('Delete these notes?')).toBeNull();
  await server.endCall();
  expect(screen.queryByText('Delete these notes?')).toBeNull();
  await chooseOutcome('resolved');
  await press('Save');
  expect(screen.getByText('Delete these notes?')).toBeOnTheScreen();
});

test('an agent who dialled while Away is told that wrap-up ends in Available', async () => {
  await inCall();
  await server.endCall();
  expect(screen.queryByText(/when you dialled/)).toBeNull();
  await server.update({
    wrapUp: { ...server.me.wrapUp!, dialledWhile: 'away' },
  });
  expect(screen.getByText(/You were Away when you dialled/)).toBeOnTheScreen();
  await server.update({ afterWrapUp: 'away' });
  expect(screen.queryByText(/when you dialled/)).toBeNull();
});

test('a follow-up saved offline outlives a restart, with the time that was shown', async () => {
  await inCall();
  await server.endCall();
  await server.setReachable(false);
  const chosenAt = server.now();
  await chooseOutcome('followup');
  await type('Phone number or email', '020 7946 0958');
  await press('Save');
  expect(screen.getByText(/Add the country code/)).toBeOnTheScreen();
  await type('Phone number or email', '+44 20 7946 0958');
  await press('Save');
  await launch();
  await server.setReachable(true);
  await pass(20_000);

  expect(server.sent(SAVE).at(-1)!.body.followUp).toEqual({
    dueAt: tomorrow(chosenAt),
    callAddress: '+44 20 7946 0958',
  });
});
