import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  atHome,
  button,
  pass,
  press,
  refusal,
  server,
  tablet,
  type,
} from './support/desk';
import { seatAt } from './support/samples';

const INVITE = 'POST /sessions/call-1/invite';
const TRANSFER = 'POST /sessions/call-1/transfer';
const LINK = 'https://desk.example.com/join/clinic#invite=code';

const page = (...items: object[]) => ({ items, next: null });
const colleague = (id: string, displayName: string, status: string) => ({
  id,
  displayName,
  status,
  skills: [],
});
const person = (id: string, displayName: string, kind: string) => ({
  id: `${id}-seat`,
  refId: id,
  displayName,
  kind,
  joinedAt: server.now(),
  connected: true,
});
const ringingBen = (change = {}) => ({
  id: 'ask-1',
  displayName: 'Ben Adler',
  agentId: 'ben',
  state: 'pending',
  expiresAt: server.now() + 30_000,
  link: null,
  delivery: null,
  ...change,
});
const linkForInes = (change = {}) =>
  ringingBen({
    displayName: 'Ines Duarte',
    agentId: null,
    link: LINK,
    delivery: 'sent',
    ...change,
  });
const transferToBen = (change = {}) => ({
  id: 'transfer-1',
  sessionId: 'call-1',
  fromAgentId: 'ada',
  toAgentId: 'ben',
  toSkillId: null,
  toName: 'Ben Adler',
  warm: true,
  state: 'pending',
  createdAt: server.now(),
  expiresAt: server.now() + 30_000,
  ...change,
});

const bodiesOf = (line: string) => server.sent(line).map(({ body }) => body);
const seated = () => server.seat!.session.participants;

async function sessionBecomes(change: object) {
  const seat = server.seat!;
  server.seat = { ...seat, session: { ...seat.session, ...change } };
  await server.emit('session.update', { seat: server.seat });
}

async function inSession(change = {}) {
  await atHome();
  server.replies['GET /agents'] = () =>
    page(
      colleague('ben', 'Ben Adler', 'available'),
      colleague('cy', 'Cy Tan', 'away'),
    );
  server.seat = seatAt(server.now());
  seated()[1].refId = 'ada';
  await sessionBecomes(change);
}

describe('Add participant', () => {
  test('rings only an Available colleague, and follows the ringing to its end', async () => {
    await inSession();
    await press('Add participant');
    expect(button('Add Cy Tan')).toBeDisabled();
    await press('Add Ben Adler');
    expect(bodiesOf(INVITE)).toEqual([{ agentId: 'ben' }]);

    await sessionBecomes({ invitations: [ringingBen()], seatsTaken: 3 });
    await pass(10_000);
    expect(screen.getByText(/^Ringing · 00:2[01]$/)).toBeVisible();
    await press('Cancel the invitation to Ben Adler');
    expect(
      server.sent('DELETE /sessions/call-1/invitations/ask-1'),
    ).toHaveLength(1);

    const declined = ringingBen({ state: 'declined', expiresAt: null });
    await sessionBecomes({ invitations: [declined] });
    expect(screen.getByText('Declined')).toBeVisible();
    expect(screen.getByText('Ben Adler declined to join')).toBeOnTheScreen();

    const again = { ...declined, id: 'ask-2', state: 'expired' };
    await sessionBecomes({ invitations: [declined, again] });
    expect(screen.getByText("Didn't answer")).toBeVisible();
    expect(screen.queryByText('Declined')).toBeNull();
  });

  test('checks a typed guest, keeps the form after a failure, and shows what became of the link', async () => {
    await inSession();
    await press('Add participant');
    await press('Guest', 'radio');
    await type('Phone or email (optional)', '020 7946 0958');
    await press('Invite guest');
    expect(screen.getByText('Enter a name.')).toBeVisible();
    expect(screen.getByText(/country code/)).toBeVisible();
    expect(bodiesOf(INVITE)).toEqual([]);

    await type('Name', 'Ines Duarte');
    await type('Phone or email (optional)', '+44 20 7946 0958');
    server.replies[INVITE] = refusal('timeout');
    await press('Invite guest');
    expect(screen.getByText(/took too long/)).toBeVisible();
    delete server.replies[INVITE];
    await press('Invite guest');
    expect(bodiesOf(INVITE)[1]).toEqual({
      name: 'Ines Duarte',
      callAddress: '+44 20 7946 0958',
    });

    await sessionBecomes({ invitations: [linkForInes()] });
    expect(screen.getByText('Link sent')).toBeVisible();
    await sessionBecomes({
      invitations: [linkForInes({ delivery: 'failed' })],
    });
    expect(screen.getByText(/couldn't be sent/)).toBeVisible();
    expect(screen.getByText(LINK)).toBeVisible();
    await sessionBecomes({
      invitations: [linkForInes({ state: 'expired', link: null })],
    });
    expect(screen.getByText('Link expired')).toBeVisible();
    expect(screen.queryByText(LINK)).toBeNull();
  });

  test('a half-typed guest outlasts the other tabs and panels, and is gone once invited', async () => {
    await inSession();
    await press('Add participant');
    await press('Guest', 'radio');
    await type('Name', 'Ines Duarte');
    await press('Contacts', 'radio');
    await press('Chat');
    await press('Add participant');
    await press('Invite guest');
    expect(bodiesOf(INVITE)).toEqual([
      { name: 'Ines Duarte', callAddress: '' },
    ]);

    await press('Add someone');
    await press('Guest', 'radio');
    expect(screen.queryByDisplayValue('Ines Duarte')).toBeNull();
  });

  test('is disabled at six, says why, and still lets a guest be removed', async () => {
    await inSession();
    await sessionBecomes({
      participants: [...seated(), person('ines', 'Ines Duarte', 'contact')],
      seatsTaken: 6,
    });
    expect(button('Add participant')).toBeDisabled();
    expect(screen.getByText(/^The call is full/)).toBeVisible();

    await press('People');
    expect(button('Add someone')).toBeDisabled();
    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(1);
    await press('Remove Ines Duarte');
    await press('Remove from call');
    expect(
      server.sent('DELETE /sessions/call-1/participants/ines-seat'),
    ).toHaveLength(1);
  });
});

test('an agent asks for a supervisor, and can take it back', async () => {
  await inSession();
  await press('Add participant');
  await act(async () =>
    fireEvent.press(screen.getByText('Ask a supervisor for help')),
  );
  expect(server.sent('POST /sessions/call-1/help')).toHaveLength(1);
  await sessionBecomes({ helpAsked: true });
  await press('Cancel request');
  expect(server.sent('DELETE /sessions/call-1/help')).toHaveLength(1);
});

describe('Transfer', () => {
  test('a warm transfer is pending with Cancel, keeps its note when declined, and ends with Complete transfer', async () => {
    await inSession();
    await press('Transfer');
    expect(button('Choose Cy Tan')).toBeDisabled();
    await press('Choose Ben Adler');
    await act(async () =>
      fireEvent(
        screen.getByRole('switch', { name: 'Warm' }),
        'valueChange',
        true,
      ),
    );
    await type('Note (optional)', 'x'.repeat(281));
    expect(screen.getByText(/at most 280 characters/)).toBeVisible();
    expect(button('Transfer to Ben Adler')).toBeDisabled();
    await type('Note (optional)', 'Charged twice');
    await press('Transfer to Ben Adler');

    await sessionBecomes({ transfer: transferToBen() });
    expect(button('Transfer')).toBeDisabled();
    await press('Cancel transfer');
    expect(server.sent('DELETE /sessions/call-1/transfer')).toHaveLength(1);
    await sessionBecomes({ transfer: transferToBen({ state: 'declined' }) });
    expect(screen.getByText(/^Ben Adler declined the transfer/)).toBeVisible();

    await press('Transfer');
    await press('Choose Ben Adler');
    await press('Transfer to Ben Adler');
    const sent = { toAgentId: 'ben', warm: true, note: 'Charged twice' };
    expect(bodiesOf(TRANSFER)).toEqual([sent, sent]);

    await sessionBecomes({
      transfer: transferToBen({ state: 'accepted', takenBy: 'ben-seat' }),
      participants: [...seated(), person('ben', 'Ben Adler', 'agent')],
    });
    await press('Complete transfer');
    expect(server.sent('POST /sessions/call-1/leave')).toHaveLength(1);
  });

  test('offers no hand-over to a colleague who has left, or for the transfer of someone else', async () => {
    await inSession();
    // Cy joined by invitation after Ben, who took the transfer, had left.
    await sessionBecomes({
      transfer: transferToBen({
        state: 'accepted',
        toAgentId: null,
        takenBy: 'ben-seat',
      }),
      participants: [...seated(), person('cy', 'Cy Young', 'agent')],
    });
    expect(screen.queryByText('Complete transfer')).toBeNull();
    await sessionBecomes({
      transfer: transferToBen({ state: 'accepted', fromAgentId: 'cy' }),
      participants: [...seated(), person('ben', 'Ben Adler', 'agent')],
    });
    expect(screen.queryByText('Complete transfer')).toBeNull();
  });

  test('End asks first while a transfer rings', async () => {
    await inSession();
    await sessionBecomes({ transfer: transferToBen({ warm: false }) });
    await press('End');
    expect(screen.getByText('Ben Adler has not accepted yet')).toBeVisible();
    await press('Keep waiting');
    expect(server.sent('POST /sessions/call-1/leave')).toEqual([]);
    await press('End');
    await press('End anyway');
    expect(server.sent('POST /sessions/call-1/leave')).toHaveLength(1);
  });

  test('fullscreen does not hide a decline', async () => {
    await inSession({ transfer: transferToBen() });
    await press('Fullscreen');
    await server.emit('transfer.update', transferToBen({ state: 'declined' }));
    expect(screen.getByText(/^Ben Adler declined the transfer/)).toBeVisible();
  });

  test("has no Cancel for a colleague's, no hand-over to someone disconnected, and none of a customer who left", async () => {
    await inSession();
    const ben = { ...person('ben', 'Ben Adler', 'agent'), connected: false };
    await sessionBecomes({
      transfer: transferToBen({ fromAgentId: 'ben' }),
      participants: [...seated(), ben],
    });
    expect(screen.getByText(/^Transferring to/)).toBeVisible();
    expect(screen.queryByText('Cancel transfer')).toBeNull();

    await sessionBecomes({
      transfer: transferToBen({ state: 'accepted', takenBy: 'ben-seat' }),
    });
    expect(screen.getByText(/^Ben Adler is reconnecting/)).toBeVisible();
    expect(screen.queryByText('Complete transfer')).toBeNull();

    await sessionBecomes({ partyLeft: true });
    expect(screen.getByRole('heading', { name: / has left$/ })).toBeVisible();
    expect(button('Transfer')).toBeDisabled();
  });

  test('lists active skills, is cold at six, and shows a refusal', async () => {
    await inSession({ seatsTaken: 6 });
    server.replies['GET /skills'] = () =>
      page(
        { id: 'claims', name: 'Claims', active: true, colleaguesOnline: 2 },
        { id: 'fax', name: 'Fax', active: false },
      );
    server.replies[TRANSFER] = refusal('nobody_online');
    await press('Transfer');
    await press('Skill queue', 'radio');
    expect(screen.queryByText('Fax')).toBeNull();
    expect(screen.getByText('2 colleagues online')).toBeVisible();
    await press('Choose Claims');
    expect(screen.getByText(/can only take your place/)).toBeVisible();
    await press('Transfer to Claims');
    expect(bodiesOf(TRANSFER)).toEqual([
      { toSkillId: 'claims', warm: false, note: '' },
    ]);
    expect(screen.getByText(/^Nobody else with that skill/)).toBeVisible();
  });
});

test('dialling shows who is called and the link, and Cancel opens no wrap-up', async () => {
  await inSession({
    state: 'connecting',
    direction: 'outbound',
    partyName: 'Ines Duarte',
    invitations: [linkForInes({ delivery: 'manual' })],
  });
  expect(screen.getByRole('heading', { name: 'Ines Duarte' })).toBeVisible();
  expect(screen.getByText(/^Link not sent/)).toBeVisible();
  await press('Copy the link for Ines Duarte');
  expect(tablet.clipboard).toBe(LINK);

  await press('Cancel call');
  expect(server.sent('POST /sessions/call-1/leave')).toHaveLength(1);
  expect(screen.queryByText('Calling')).toBeNull();
  expect(screen.queryByRole('heading', { name: 'Wrap-up' })).toBeNull();
});
