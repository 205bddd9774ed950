import { once } from 'node:events';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { isErrorCode } from '../../protocol/errors';
import { TestServer } from '../testing/server';
import { SignInAttempt } from '../testing/signIn';
import { commands } from './testing/commandTable';
import { routes } from './testing/routeTable';
import type { Sample } from './testing/rows';
import { sendCommand, sendRequest } from './testing/send';
import { buildWorld, type World } from './testing/world';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS = Number(process.env.FUZZ_RUNS ?? 20);
const QUERY_NAMES = ['cursor', 'limit', 'q', 'scope', 'since', 'agentId'];

const NO_ID = '00000000-0000-4000-8000-000000000000';

const cursorOf = (key: unknown) =>
  Buffer.from(JSON.stringify(key)).toString('base64url');

const awkwardText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    ...[
      '',
      ' ',
      '\0',
      'a\0b',
      '\ud800',
      '%',
      '_\\',
      "'; drop table agents; --",
      '<script>',
      '\r\nBcc: x',
    ],
    ...[
      '__proto__',
      'constructor',
      '-1',
      '1e400',
      '9'.repeat(30),
      'ß'.repeat(100),
      'x'.repeat(5000),
    ],
    ...[['\0', NO_ID], [1e300, NO_ID, NO_ID], [2 ** 40, 0.5], {}].map(cursorOf),
    NO_ID,
  ),
);
const awkwardValue = fc.oneof(
  { weight: 3, arbitrary: awkwardText },
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(
    undefined,
    null,
    -1,
    0.5,
    2 ** 31,
    2 ** 53,
    1e300,
    [],
    { toString: 1 },
    { length: 1e9 },
  ),
);

/** The value with one part, at any depth, replaced. */
function spoilt(value: any): fc.Arbitrary<unknown> {
  const keys = value && typeof value === 'object' ? Object.keys(value) : [];
  return fc.oneof(
    awkwardValue,
    ...keys.map(key => ({
      weight: 3,
      arbitrary: spoilt(value[key]).map(part =>
        Object.assign(structuredClone(value), { [key]: part }),
      ),
    })),
  );
}

function variantsOf(name: string, sample: Sample) {
  const isRead = name.startsWith('GET ');
  const changes = [
    {
      weight: 3,
      arbitrary: isRead
        ? fc
            .dictionary(fc.constantFrom(...QUERY_NAMES), awkwardText, {
              minKeys: 1,
              maxKeys: 1,
            })
            .map(query => ({ query }))
        : spoilt(sample.body).map(body => ({ body, file: undefined })),
    },
    ...Object.keys(sample.params ?? {}).map(key =>
      awkwardText.map(text => ({ params: { ...sample.params, [key]: text } })),
    ),
  ];
  const variants = fc
    .oneof(...changes)
    .map(change => ({ ...sample, ...change }));
  return fc.sample(variants, { seed: SEED + name.length, numRuns: RUNS });
}

let server: TestServer;
let world: World;

beforeAll(async () => {
  server = await TestServer.start();
  world = await buildWorld(server);
});
afterAll(() => server.stop());

async function intactWorld() {
  await server.settle();
  const { agent, customer, otherAgent } = world.callers;
  if (
    ![agent, customer].every(
      ({ socket, state }) => socket?.connected && state.seat,
    ) ||
    !otherAgent.state.offer
  ) {
    world = await buildWorld(server);
  }
  return world;
}

describe.each([
  ['route', routes, sendRequest],
  ['command', commands, sendCommand],
])(
  'spoilt input gets a refusal or is taken, by the %s',
  (_kind, table, send) => {
    test.each(Object.entries(table))(
      '%s',
      async (name, [[caller], sampleOf]) => {
        const { callers } = await intactWorld();
        for (const variant of variantsOf(
          name,
          (await sampleOf?.(world)) ?? {},
        )) {
          const { code } = await send(callers[caller], name, variant);
          const isExpected =
            code === null || (isErrorCode(code) && code !== 'internal');
          expect(isExpected, `${code}: ${JSON.stringify(variant)}`).toBe(true);
        }
      },
    );
  },
);

test('sign-in answers spoilt parameters and forms without a server error', async () => {
  const names = [
    'client_id',
    'scope',
    'state',
    'prompt',
    'max_age',
    'response_mode',
    'id_token_hint',
    'login_hint',
  ];
  const spoiltParameters = fc.dictionary(
    fc.constantFrom(...names),
    awkwardText,
    { minKeys: 1, maxKeys: 1 },
  );
  for (const parameters of fc.sample(spoiltParameters, {
    seed: SEED,
    numRuns: RUNS * 2,
  })) {
    const attempt = new SignInAttempt(server.url);
    expect(
      (await attempt.open(parameters)).status,
      JSON.stringify(parameters),
    ).toBeLessThan(500);
    expect(attempt.location).not.toContain('server_error');
    for (const path of ['/oidc/token', '/sign-in/any']) {
      const [value] = Object.values(parameters);
      const form = {
        client_id: 'video-desk',
        grant_type: 'refresh_token',
        refresh_token: value,
      };
      expect((await attempt.visit(server.url + path, form)).status).toBe(400);
    }
  }
});

test('bodies that are not JSON are refused', async () => {
  const { agent } = (await intactWorld()).callers;
  for (const [type, body] of [
    ['application/json', '{"status":'],
    ['application/json', '{"__proto__":{"status":"away"}}'],
    ['application/json', Buffer.from([0xff, 0xfe, 0])],
    ['application/xml', '<status/>'],
    ['multipart/form-data', 'no boundary'],
    [';;', 'away'],
  ]) {
    const response = await fetch(`${server.url}/agents/me/status`, {
      method: 'PUT',
      headers: {
        authorization: `Bearer ${agent.token}`,
        'content-type': String(type),
      },
      body,
    });
    expect(await response.json(), String(body)).toMatchObject({
      code: 'invalid_input',
    });
  }
});

test('packets that are not Socket.IO close only the socket that sent them', async () => {
  const { agent, removedGuest } = (await intactWorld()).callers;
  const packet = fc.tuple(
    fc.constantFrom(
      '',
      '0',
      '1',
      '2',
      '3',
      '4',
      '5',
      '6',
      '21',
      '51-',
      '0/other,',
      '2/other,',
    ),
    fc.oneof(
      awkwardText,
      fc.json(),
      fc.constantFrom(
        '["error"]',
        '["disconnect"]',
        '[1]',
        '[{}]',
        '["chat",{"_placeholder":true,"num":9}]',
      ),
    ),
  );
  for (const parts of fc.sample(packet, { seed: SEED, numRuns: RUNS * 2 })) {
    await removedGuest.connect();
    const { engine } = removedGuest.socket!.io;
    const closed = once(engine as any, 'close');
    engine.write(parts.join(''));
    engine.write('never a packet');
    await closed;
  }
  expect(await agent.ask('heartbeat')).toEqual({ ok: true });
});
