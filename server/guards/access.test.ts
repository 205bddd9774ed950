import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { readFileSync } from 'node:fs';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { TestServer } from '../testing/server';
import { commands } from './testing/commandTable';
import { publicPages, routes } from './testing/routeTable';
import { sendCommand, sendRequest } from './testing/send';
import { buildWorld, type Caller, type World } from './testing/world';

const WITHOUT_TOKEN: Caller[] = ['none', 'signedOut', 'deactivated'];
const NOTHING_TO_SEE = '{"items":[]}';
const DENIALS = [
  'unauthenticated',
  'forbidden',
  'not_found',
  'not_in_session',
  'priority_forbidden',
  'cobrowse_not_leader',
  'cobrowse_not_host',
  'cobrowse_agents_only',
];

let server: TestServer;
let untouched: World | null = null;
const served = new Map<string, any>();

beforeAll(async () => {
  const watchRoutes = ({ fastify }: any) =>
    fastify.addHook('onRoute', route => {
      for (const method of [route.method]
        .flat()
        .filter(each => each !== 'HEAD')) {
        served.set(`${method} ${route.url}`, route);
      }
    });
  subscribe('fastify.initialization', watchRoutes);
  server = await TestServer.start();
  unsubscribe('fastify.initialization', watchRoutes);
});
afterAll(() => server.stop());

/** Every command that commits raises its organisation's revision, and every event reaches a client. */
async function traces({ org, callers }: World) {
  await server.settle();
  const { revision } = await server.db
    .selectFrom('organisations')
    .select('revision')
    .where('id', '=', org.id)
    .executeTakeFirstOrThrow();
  return {
    revision,
    events: Object.values(callers).map(({ events }) => events.length),
  };
}

test('the table has every route and every command, and so has the manual', () => {
  expect([...Object.keys(routes), ...publicPages].sort()).toEqual(
    [...served.keys()].sort(),
  );
  expect(Object.keys(commands).sort()).toEqual(
    server.app.commands.names.sort(),
  );

  const manual = readFileSync('docs/api.md', 'utf8');
  expect(
    Object.keys(commands).filter(name => !manual.includes(`\`${name}\``)),
  ).toEqual([]);
});

test('every route by which a supervisor writes says whether it is audited', () => {
  const silent = [...served].filter(
    ([name, { config: { access = 'supervisor', audit } = {} as any }]) =>
      !name.startsWith('GET ') &&
      access.startsWith('supervisor') &&
      audit === undefined,
  );
  expect(silent.map(([name]) => name)).toEqual([]);
});

describe.each([
  ['routes', routes, sendRequest],
  ['commands', commands, sendCommand],
])('who may use the %s', (_kind, table, send) => {
  test.each(Object.entries(table))('%s', async (name, [allowed, sampleOf]) => {
    const world = untouched ?? (await buildWorld(server));
    untouched = null;
    const start = await traces(world);
    const sample = (await sampleOf?.(world)) ?? {};
    const { callers } = world;

    const before = await traces(world);
    for (const caller of Object.keys(callers) as Caller[]) {
      if (!allowed.includes(caller)) {
        const answer = await send(callers[caller], name, sample);
        const code = answer.text === NOTHING_TO_SEE ? 'not_found' : answer.code;
        const isPublic = served.get(name)?.config.access === 'public';
        const expected =
          WITHOUT_TOKEN.includes(caller) && !isPublic
            ? [caller === 'deactivated' ? 'deactivated' : 'unauthenticated']
            : DENIALS;
        expect(expected, `${caller} got ${code}`).toContain(code);
      }
    }
    expect(await traces(world)).toEqual(before);

    // Later callers may meet a conflict with what the first has done, but never a denial.
    const codes = [];
    for (const caller of allowed) {
      const { code, text } = await send(callers[caller], name, sample);
      codes.push(code);
      expect(DENIALS, `${caller} got ${code}`).not.toContain(code);
      if (
        caller === 'outsider' &&
        allowed.length < Object.keys(callers).length
      ) {
        expect(text).not.toMatch(ownedBy(world));
      }
    }
    expect(codes).toContain(null);
    const action = served.get(name)?.config.audit;
    if (action) {
      const { items } = await callers.key.must('GET', '/audit');
      expect(items[0]).toMatchObject({ action });
      expect(allowed.map(each => callers[each].id)).toContain(items[0].actorId);
    }

    const after = await traces(world);
    expect(JSON.stringify(callers.outsider.events)).not.toMatch(ownedBy(world));
    expect(callers.removedGuest.events.at(-1)!.name).toMatch(
      /session.left|visit.update/,
    );
    if (name.startsWith('GET ') && after.revision === start.revision) {
      untouched = world;
    }
  });
});

function ownedBy({
  org,
  sessionId,
  contentId,
  contactId,
  skillId,
  callers,
}: World) {
  const people = [
    callers.agent,
    callers.otherAgent,
    callers.customer,
    callers.otherCustomer,
  ];
  return new RegExp(
    [
      org.id,
      sessionId,
      contentId,
      contactId,
      skillId,
      ...people.map(({ id }) => id),
    ].join('|'),
  );
}
