import { expect, test } from 'vitest';
import { agentAccounts } from '../../accounts/agentAccounts';
import { startServer } from '../../testing/setup';
import { SignInAttempt } from '../../testing/signIn';
import { attemptLimits, attemptPassword } from './attempts';

const OFFICE = '203.0.113.7';
const ELSEWHERE = '198.51.100.9';
const WINDOW = 15 * 60 * 1000;
const [SIGNED_IN, WRONG, THROTTLED] = [303, 400, 429];

async function setUp() {
  const server = await startServer();
  const agent = await server.addAgent('Ada');
  return {
    server,
    agent,
    password: await server.passwordFor(agent),
    async attempt(from: string, email: string, password: string) {
      const browser = new SignInAttempt(server.url, {
        'x-forwarded-for': from,
      });
      await browser.open();
      return (await browser.submit(email, password)).status;
    },
    /** Earlier wrong guesses, without the time that hashing them takes. */
    guessed: (account: string, from: string, count: number) =>
      server.db
        .insertInto('passwordAttempts')
        .values({
          account,
          address: server.app.context.salt.hash(from),
          count,
          expiresAt: server.clock.now() + WINDOW,
        })
        .execute(),
  };
}

test('guesses stop at the limit, even when sent together, and only for that address and a while', async () => {
  const { server, agent, password, attempt, guessed } = await setUp();
  await guessed(agent.id, ELSEWHERE, attemptLimits.pair - 2);
  const statuses = await Promise.all(
    ['a', 'b', 'c', 'd'].map(guess => attempt(ELSEWHERE, agent.email, guess)),
  );
  expect(statuses.sort()).toEqual([WRONG, WRONG, THROTTLED, THROTTLED]);
  expect(await attempt(ELSEWHERE, agent.email, password)).toBe(THROTTLED);
  expect(await attempt(OFFICE, agent.email, password)).toBe(SIGNED_IN);

  await server.advance(WINDOW);
  expect(await attempt(ELSEWHERE, agent.email, password)).toBe(SIGNED_IN);
});

test('guessing from many addresses, or at many accounts, cannot lock an agent out of their office', async () => {
  const { agent, password, attempt, guessed } = await setUp();
  expect(await attempt(OFFICE, agent.email, password)).toBe(SIGNED_IN);
  await guessed(agent.id, 'many addresses', attemptLimits.account);
  await guessed('many accounts', OFFICE, attemptLimits.address);

  expect(await attempt(ELSEWHERE, agent.email, 'guess')).toBe(THROTTLED);
  expect(await attempt(OFFICE, 'another@example.com', 'guess')).toBe(THROTTLED);
  expect(await attempt(OFFICE, agent.email, password)).toBe(SIGNED_IN);
});

test('a reset password works at once', async () => {
  const { server, agent, attempt, guessed } = await setUp();
  await guessed(agent.id, OFFICE, attemptLimits.pair);
  expect(
    await attempt(OFFICE, agent.email, await server.passwordFor(agent)),
  ).toBe(SIGNED_IN);
});

test("a burst of guesses from one address does not hold up another's sign-in", async () => {
  const { server, agent, password } = await setUp();
  const answered: string[] = [];
  const send = async (address: string, email: string) => {
    await attemptPassword(server.app.context, agentAccounts(server.db), {
      address,
      email,
      password,
    });
    answered.push(address);
  };
  await Promise.all([
    ...[...'abcdefghij'].map(name => send(ELSEWHERE, `${name}@example.com`)),
    send(OFFICE, agent.email),
  ]);
  expect(answered.slice(0, 6)).toContain(OFFICE);
});
