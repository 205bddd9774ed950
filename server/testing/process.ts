import { type ChildProcess, execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { distDir } from '../../scripts/lib/bundles';
import { settingNames } from '../cli/settings';
import { TestClient } from './client';
import { freePort } from './ports';

type Options = {
  env?: Record<string, string>;
  /** Flags for `serve`. */
  flags?: string[];
  /** Another installation's `video-desk`. */
  bin?: string;
};

/** The built `video-desk` command with a data folder of its own, and the server that it runs. */
export class DeskProcess {
  folder = mkdtempSync(join(tmpdir(), 'video-desk-'));
  data = join(this.folder, 'data');
  port = 0;
  /** Everything that the server has printed. */
  output = '';
  child: ChildProcess | null = null;
  clients: TestClient[] = [];
  env: NodeJS.ProcessEnv;
  flags: string[];
  bin: string;

  constructor({
    env,
    flags = [],
    bin = join(distDir, 'server/main.mjs'),
  }: Options = {}) {
    const inherited = Object.entries(process.env).filter(
      ([name]) => !settingNames.includes(name),
    );
    this.env = { ...Object.fromEntries(inherited), ...env };
    this.flags = flags;
    this.bin = bin;
  }

  get url() {
    return `http://localhost:${this.port}`;
  }

  /** Runs one command to its end, whether or not it succeeds. */
  attempt(...args: string[]) {
    return new Promise<{ code: number; stdout: string; stderr: string }>(
      resolve => {
        execFile(
          process.execPath,
          [this.bin, ...args, '--data', this.data],
          { env: this.env },
          (error, stdout, stderr) =>
            resolve({ code: Number(error?.code ?? 0), stdout, stderr }),
        );
      },
    );
  }

  /** What a command that must succeed printed. */
  async run(...args: string[]) {
    const { code, stdout, stderr } = await this.attempt(...args);
    if (code !== 0) {
      throw new Error(`video-desk ${args.join(' ')}: ${stderr}`);
    }
    return stdout.trim();
  }

  /** Resolves once the server is ready. After a kill it comes back on the same port and data. */
  async serve() {
    this.port ||= await freePort();
    const child = spawn(
      process.execPath,
      [
        this.bin,
        'serve',
        '--port',
        String(this.port),
        '--data',
        this.data,
        ...this.flags,
      ],
      { env: { ...this.env, LOG_LEVEL: 'info' } },
    );
    this.child = child;
    const from = this.output.length;
    await new Promise<void>((resolve, reject) => {
      let ready = false;
      for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', text => {
          this.output += text;
          ready ||= this.output.includes('"msg":"ready"', from);
          if (ready) {
            resolve();
          }
        });
      }
      child.once('close', () => reject(new Error(this.output.slice(from))));
    });
    return this;
  }

  /** Resolves to the exit code. */
  async kill(signal: NodeJS.Signals = 'SIGKILL') {
    const { child } = this;
    if (child && child.exitCode === null && !child.signalCode) {
      child.kill(signal);
      await once(child, 'close');
    }
    return child?.exitCode;
  }

  client(id = '', token: string | null = null) {
    const client = new TestClient(this.url, id, token);
    this.clients.push(client);
    return client;
  }

  /** Adds an agent to a running server's organisation; `flags` are those of `agent add`. */
  async addAgent(name: string, org: string, ...flags: string[]) {
    const email = `${name.toLowerCase().replace(/\W/g, '.')}@${org}.example`;
    const printed = await this.run(
      'agent',
      'add',
      email,
      '--org',
      org,
      '--name',
      name,
      ...flags,
    );
    const agent = this.client('', await this.run('token', email));
    agent.id = (await agent.must('GET', '/me')).id;
    return Object.assign(agent, {
      email,
      password: printed.split(' ').at(-1)!,
    });
  }

  async stop() {
    this.clients.forEach(({ socket }) => socket?.disconnect());
    await this.kill();
    rmSync(this.folder, { recursive: true, force: true });
  }
}
