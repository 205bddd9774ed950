import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import {
  atHome,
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
import { ada } from './support/samples';

const REVOKE = 'POST /auth/revoke';
const NOTES = 'Señora 李 was charged twice 🙁';
const onDevice = async () =>
  JSON.stringify([
    await AsyncStorage.getMany(await AsyncStorage.getAllKeys()),
    ...tablet.keychain.values(),
  ]);

async function signOut(...presses: string[]) {
  for (const name of ['Settings', ...presses]) {
    await press(name);
  }
}

async function notesOfCall() {
  await server.connectCall();
  await press('Notes');
  return notesShown();
}

/** What the first release left on a device. */
async function storeAsFirstRelease({ signedIn }) {
  await AsyncStorage.setMany({
    'video-desk.ada.drafts.call-1': JSON.stringify({
      outcome: null,
      notes: NOTES,
      baseVersion: 0,
    }),
    'video-desk.ada.outbox.call-0': JSON.stringify({
      sessionId: 'call-0',
      partyName: 'Carmen',
      outcome: 'resolved',
      notes: 'Refund sent.',
      baseVersion: 0,
    }),
  });
  if (signedIn) {
    await AsyncStorage.setMany({
      'video-desk.profile': JSON.stringify(ada),
      'video-desk.has-tokens': 'yes',
    });
    tablet.keychain.set(
      'video-desk.tokens',
      JSON.stringify({
        id: 'old',
        accessToken: 'ada-1',
        refreshToken: 'refresh-1',
        issuer: {},
      }),
    );
  }
}

test('a sign-out while offline keeps no token, and is sent once when the network returns, even after a restart', async () => {
  await atHome();
  await server.setReachable(false);
  await signOut('Sign out');
  expect(screen.getByText('Sign in with your organisation')).toBeOnTheScreen();
  expect(await onDevice()).not.toMatch(/ada-1|refresh-1/);

  await launch();
  await server.setReachable(true);
  await launch();
  await pass(60_000);
  const tokenHash = createHash('sha256').update('refresh-1').digest('hex');
  expect(server.sent(REVOKE)).toMatchObject([{ body: { tokenHash } }]);
});

test('a sign-out that the server missed is repeated', async () => {
  await atHome();
  server.replies[REVOKE] = refusal('internal');
  await signOut('Sign out');
  delete server.replies[REVOKE];
  await pass(60_000);
  expect(server.sent(REVOKE)).toHaveLength(2);
});

test('Sign out everywhere does not pretend to work offline', async () => {
  await atHome();
  await server.setReachable(false);
  await signOut('Sign out everywhere', 'Sign out of all devices');
  expect(tablet.keychain.size).toBe(1);

  await server.setReachable(true);
  await press('Sign out of all devices');
  expect(server.sent('POST /auth/sign-out-everywhere')).toHaveLength(1);
  expect(tablet.keychain.size).toBe(0);
});

test('a deactivated agent is told why, and their notes stay sealed until they are back', async () => {
  await inCall();
  await press('Notes');
  await type('Notes', NOTES);
  server.seat = null;
  await server.emit('dismissed', { reason: 'deactivated' });
  expect(screen.getByText(/deactivated your account/)).toBeOnTheScreen();
  expect(await onDevice()).not.toContain('charged');
  expect(await onDevice()).not.toContain(giveNotesKey('ada').secret);

  await signIn();
  expect(await notesOfCall()).toBe(NOTES);
});

test("the first release's notes open offline, are warned of, and are sealed once the server is reached", async () => {
  await storeAsFirstRelease({ signedIn: true });
  server.replies['PUT /callrecords/call-0'] = () => ({ version: 1 });
  giveNotesKey('ada');
  await server.setReachable(false);
  await launch();
  await signOut('Sign out');
  expect(screen.getByText(/Your notes for 2 calls/)).toBeOnTheScreen();
  await press('Cancel');

  await server.setReachable(true);
  await pass(10_000);
  expect(server.sent('PUT /callrecords/call-0')).toMatchObject([
    { body: { notes: 'Refund sent.' } },
  ]);
  expect(await onDevice()).not.toMatch(/charged|Refund|Carmen/);

  await server.setReachable(false);
  await launch();
  await server.setReachable(true);
  expect(await notesOfCall()).toBe(NOTES);
});

test('notes that the first release left behind are sealed by the next agent, for their writer', async () => {
  await storeAsFirstRelease({ signedIn: false });
  server.replies['POST /notes-keys'] = ({ body }) =>
    giveNotesKey(`for-${body.agentId}`);
  await atHome({ id: 'ben' });
  await pass();
  expect(await onDevice()).not.toMatch(/charged|Refund|Carmen/);
  await signOut('Sign out');

  await signIn();
  expect(await notesOfCall()).toBe(NOTES);
});
