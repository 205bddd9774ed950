// The whole app over a scripted socket, scripted HTTP replies, fake tiles and a fake clock.
import '../../src/platform/setUp';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import App from '../../App';
import type { Me } from '../../protocol/agents';
import type { Caller } from '../../protocol/caller';
import { type ErrorCode, Refusal } from '../../protocol/errors';
import type { Offer } from '../../protocol/offers';
import { http } from '../../src/api/client';
import { tablet } from '../../src/platform/testing/tablet';
import { connectionLog } from '../../src/utils/connectionLog';
import { ada, offerAt, seatAt } from './samples';
import { script } from './scriptedSocket';

jest.mock('socket.io-client', () => require('./scriptedSocket'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('../../src/media', () => require('../../src/media/testing'));

export { mediaRoom } from '../../src/media/testing';
export { script, tablet };

type Request = {
  line: string;
  body: any;
  params: any;
  token: string;
  server: string;
};

/** The tablet's clock is five minutes slow in every test. */
const SKEW_MS = 5 * 60_000;
const nothing = { items: [], next: null };
const emptyReplies = {
  story: { participants: [], transfers: [], chat: [], pages: [], rating: null },
  hours: { hours: null, skills: [] },
  caller: {
    name: 'Carmen Ruiz',
    verified: false,
    reference: null,
    callAddress: null,
    language: null,
    details: {},
    pageUrl: null,
    appointmentAt: null,
    earlierCalls: [],
    next: null,
  } satisfies Caller,
};
const emptyReplyTo = ({ line }: Request) =>
  Object.entries(emptyReplies).find(([end]) => line.endsWith(`/${end}`))?.[1] ??
  nothing;

export const refusal = (code: ErrorCode) => () => {
  throw new Refusal(code);
};

export const server = {
  me: ada,
  offer: null as Offer | null,
  seat: null as ReturnType<typeof seatAt> | null,
  rev: 0,
  /** By method and path. A reply that throws a `Refusal` is sent as one. */
  replies: {} as Record<string, (request: Request) => unknown>,
  requests: [] as Request[],

  now: () => Date.now() + SKEW_MS,
  stamp: () => ({ rev: ++server.rev, at: server.now() }),
  sent: (line: string) =>
    server.requests.filter(request => request.line === line),

  async emit(name: string, data: object) {
    await act(async () =>
      script.socket.deliver(name, { ...server.stamp(), ...data }),
    );
    await pass();
  },

  update(change: Partial<Me>) {
    server.me = { ...server.me, ...change };
    return server.emit('agent.update', { me: server.me });
  },

  ring(change?: Partial<Offer>) {
    server.offer = offerAt(server.now(), change);
    return server.emit('offer', server.offer);
  },

  withdraw(reason: string) {
    const { id } = server.offer!;
    server.offer = null;
    return server.emit('offer.withdrawn', { id, reason });
  },

  async connectCall(sessionId?: string) {
    server.seat = seatAt(server.now(), sessionId);
    await server.emit('session.update', { seat: server.seat });
    if (server.offer) {
      await server.withdraw('accepted');
    }
    await server.update({ status: 'busy', wrapUp: null });
  },

  async endCall(reason = 'session_ended', version = 0) {
    const { id: sessionId, partyName } = server.seat!.session;
    server.seat = null;
    await server.emit('session.left', { sessionId, reason });
    const endsAt = server.now() + 120_000;
    await server.update({
      status: 'wrapup',
      wrapUp: {
        sessionId,
        partyName,
        endsAt,
        durationSec: 75,
        dropped: false,
        version,
      },
    });
  },

  async setReachable(reachable: boolean) {
    script.reachable = reachable;
    await act(async () => tablet.setNetwork(reachable ? 'wifi' : 'none'));
    await pass();
  },
};

http.defaults.adapter = async config => {
  if (!script.reachable) {
    throw new AxiosError('Network Error', 'ERR_NETWORK', config);
  }
  const request = {
    line: `${config.method!.toUpperCase()} ${config.url}`,
    body: config.data && JSON.parse(config.data),
    params: config.params,
    token: String(config.headers.Authorization).replace('Bearer ', ''),
    server: config.baseURL!,
  };
  server.requests.push(request);
  const response = { config, headers: {}, statusText: '' };
  try {
    const data = await (server.replies[request.line] ?? emptyReplyTo)(request);
    return { ...response, status: 200, data };
  } catch (error) {
    const { status, code } = error as Refusal;
    throw new AxiosError('Refused', 'ERR_BAD_REQUEST', config, null, {
      ...response,
      status,
      data: { code },
    });
  }
};

/** Lets time pass, and everything that was waiting on it finish. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  // Queries tell their hooks a frame later.
  await act(() => jest.advanceTimersByTimeAsync(20));
}

export const button = (name: string | RegExp) =>
  screen.getByRole('button', { name });

export async function press(name: string | RegExp, role = 'button') {
  await act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });
  await pass();
}

export async function type(label: string, text: string) {
  const field = screen
    .getAllByLabelText(label)
    .find(({ props }) => props.onChangeText);
  await act(async () => fireEvent.changeText(field!, text));
}

let running: ReturnType<typeof render> | undefined;

export async function chooseOutcome(outcome: string) {
  await act(async () =>
    screen.UNSAFE_getAllByType(Picker).at(-1)!.props.onValueChange(outcome),
  );
}

export const notesShown = () =>
  screen.getByPlaceholderText(/^What was asked/).props.value;

/** Starts the app, or starts it again as after a crash. */
export async function launch() {
  running?.unmount();
  running = render(<App />);
  await pass();
}

/** Has the server hand out a key of this id, and returns it. */
export function giveNotesKey(id: string) {
  const key = { id, secret: Buffer.alloc(32, id).toString('hex') };
  server.replies[`GET /notes-keys/${id}`] = () => key;
  return key;
}

export async function signIn(me: Partial<Me> = {}) {
  server.me = { ...ada, ...me };
  giveNotesKey(server.me.id);
  tablet.signInPage = async () => ({
    accessToken: `${server.me.id}-1`,
    refreshToken: 'refresh-1',
  });
  await press('Sign in with your organisation');
}

export async function atHome(me?: Partial<Me>) {
  await launch();
  await signIn(me);
}

export async function inCall() {
  await atHome();
  await server.connectCall();
}

beforeEach(async () => {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'performance'],
  });
  running = undefined;
  tablet.reset();
  await AsyncStorage.clear();
  connectionLog.clear();
  Object.assign(script, {
    reachable: true,
    handshakes: [],
    refuse: () => null,
    snapshot: () => ({
      ...server.stamp(),
      me: server.me,
      offer: server.offer,
      seat: server.seat,
      visit: null,
    }),
    answers: {},
  });
  Object.assign(server, { me: ada, offer: null, seat: null, requests: [] });
  server.replies = {
    'GET /me': () => server.me,
    'GET /auth/config': ({ server: url }) => ({
      issuer: `${url}/oidc`,
      clientId: 'video-desk',
      scopes: ['openid'],
      version: '0.1.0',
      passwords: true,
    }),
  };
});
