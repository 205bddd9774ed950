import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { distDir } from '../../scripts/lib/bundles';
import { translations } from '../../scripts/lib/translations';
import { type App, buildApp } from '../app';
import { hashPassword, storePassword } from '../base/auth/passwords';
import { issueScriptToken } from '../base/auth/scriptTokens';
import type { Config } from '../config';
import { createAgent, createOrganisation, ensureSkill } from '../orgs/create';
import { TestClient } from './client';
import { manualClock, type TestClock } from './clocks';
import { scratchDatabase } from './database';
import { freePort } from './ports';

type Org = { id: string; slug: string };
type AgentOptions = {
  skills?: Record<string, number>;
  role?: 'agent' | 'supervisor';
  org?: Org;
};
export type TestAgent = TestClient & { email: string };

const YEAR = 365 * 24 * 60 * 60 * 1000;

/** The real server on a loopback port, with one organisation and an injected clock. */
export class TestServer {
  app!: App;
  org!: Org;
  clients: TestClient[] = [];
  config: Config;
  clock: TestClock;
  port: number;
  dropDatabase: () => Promise<void>;

  constructor(
    config: Config,
    clock: TestClock,
    port: number,
    dropDatabase: () => Promise<void>,
  ) {
    this.config = config;
    this.clock = clock;
    this.port = port;
    this.dropDatabase = dropDatabase;
  }

  static async start({
    clock = manualClock(),
    cobrowse,
    ...overrides
  }: Partial<Omit<Config, 'cobrowse'>> & {
    clock?: TestClock;
    cobrowse?: Partial<Config['cobrowse']>;
  } = {}) {
    const port = await freePort();
    const database = await scratchDatabase();
    const config: Config = {
      publicUrl: `http://localhost:${port}`,
      dataDir: null,
      databaseUrl: database.url,
      distDir,
      translations: Object.fromEntries(
        Object.entries(translations).map(([tag, { delivery }]) => [
          tag,
          delivery,
        ]),
      ),
      redisUrl: null,
      trustedProxies: ['loopback'],
      logLevel: 'error',
      issuer: null,
      relay: null,
      mail: null,
      cobrowse: {
        gatewayUrl: `http://localhost:${port}`,
        intranet: [],
        ca: null,
        ...cobrowse,
      },
      webhookIntranet: [],
      metricsToken: null,
      waitingPerAddress: 200,
      commandsPerSecond: 100_000,
      ...overrides,
    };
    const server = new TestServer(config, clock, port, database.drop);
    await server.listen();
    server.org = await server.addOrg('clinic', 'Riverside Clinic');
    return server;
  }

  get url() {
    return `http://localhost:${this.port}`;
  }

  get db() {
    return this.app.context.db;
  }

  async listen() {
    this.app = await buildApp(this.config, this.clock);
    await this.app.api.listen({ port: this.port, host: '127.0.0.1' });
  }

  /** Needs a `dataDir`, or nothing is left to come back to. */
  async restart(whileDown = async () => {}) {
    await this.app.api.close();
    await whileDown();
    await this.listen();
  }

  async stop() {
    await this.app.api.close();
    this.clients.forEach(({ socket }) => socket?.disconnect());
    await this.dropDatabase();
  }

  async addOrg(slug: string, name = slug): Promise<Org> {
    return { id: await createOrganisation(this.db, { slug, name }), slug };
  }

  skillId(name: string, org = this.org) {
    return ensureSkill(this.db, org.id, name);
  }

  client(id = '', token: string | null = null) {
    const client = new TestClient(this.url, id, token);
    this.clients.push(client);
    return client;
  }

  /** An agent who is Offline and not connected. */
  async addAgent(
    displayName: string,
    {
      skills = { Billing: 3 },
      role = 'agent',
      org = this.org,
    }: AgentOptions = {},
  ) {
    const email = `${randomUUID()}@example.com`;
    const now = this.clock.now();
    const id = await createAgent(
      this.db,
      { orgId: org.id, email, displayName, role, skills },
      now,
    );
    const token = await issueScriptToken(this.db, id, now + YEAR);
    return Object.assign(this.client(id, token), { email }) as TestAgent;
  }

  /** Gives the agent a password, for the sign-in page. Its hash is cheap to make and to check. */
  async passwordFor(agent: { id: string }) {
    const password = randomUUID();
    const hash = await hashPassword(password, { N: 2, r: 1, p: 1 });
    await storePassword(this.db, agent.id, hash);
    return password;
  }

  async availableAgent(displayName: string, options?: AgentOptions) {
    const agent = await this.addAgent(displayName, options);
    await agent.connect();
    await this.act(agent, 'PUT', '/agents/me/status', { status: 'available' });
    return agent;
  }

  /** A connected customer in the queue. `by` is the supervisor who sets a priority. */
  async caller(
    customerName: string,
    {
      skill = 'Billing',
      org = this.org,
      priority = 0,
      by = this.client(),
    } = {},
  ) {
    const skillId = await this.skillId(skill, org);
    const { id, token } = await by.must('POST', `/orgs/${org.slug}/requests`, {
      skillId,
      customerName,
      channel: 'web',
      priority,
    });
    const customer = await this.client(id, token).connect();
    await this.settle();
    return customer;
  }

  /** Accepts whatever is ringing for this agent; returns the session. */
  accept(agent: TestClient) {
    return this.act(agent, 'POST', `/offers/${agent.state.offer!.id}/accept`);
  }

  /** A new agent in a live call with a new customer. */
  async liveCall({
    agentName = 'Ada',
    customerName = 'Carmen',
    skill = 'Billing',
    org = this.org,
  } = {}) {
    const agent = await this.availableAgent(agentName, {
      skills: { [skill]: 5 },
      org,
    });
    const customer = await this.caller(customerName, { skill, org });
    return { agent, customer, session: await this.accept(agent) };
  }

  /** Invites someone by link into the agent's call, and connects them. */
  async guest(agent: TestClient, name: string) {
    const { link } = await agent.must(
      'POST',
      `/sessions/${agent.state.seat!.session.id}/invite`,
      { name },
    );
    const { id, token } = await this.client().must(
      'POST',
      '/invitations/redeem',
      { code: link.split('=')[1] },
    );
    const guest = await this.client(id, token).connect();
    await this.settle();
    return guest;
  }

  /** A request that must succeed, followed by all the events that it causes. */
  async act(client: TestClient, method: string, path: string, body?: unknown) {
    const reply = await client.must(method, path, body);
    await this.settle();
    return reply;
  }

  async disconnect({ socket }: TestClient) {
    const serverSide = this.app.context.hub.io.sockets.sockets.get(
      socket?.id ?? '',
    );
    const noticed = serverSide && once(serverSide, 'disconnect');
    socket?.disconnect();
    await noticed;
    await this.settle();
  }

  async advance(ms: number) {
    await this.clock.advance(ms);
    await this.settle();
  }

  /** Waits until every event has arrived, and then every acknowledgement that it prompted. */
  async settle() {
    for (let round = 0; round < 2; round += 1) {
      await this.app.context.desk.idle();
      const connected = this.clients.filter(({ socket }) => socket?.connected);
      await Promise.allSettled(
        connected.map(client => client.ask('heartbeat')),
      );
    }
    await this.app.context.desk.idle();
  }
}
