import { type ChildProcess, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { chromiumPath, launchBrowser } from './browser';
import { Namespace, started } from './namespace';
import { Site } from './site';

export const CORE = '10.77.0.1';

const FORWARDER = `
  const [from, to] = JSON.parse(process.argv[1]);
  const net = require('net');
  net.createServer({ noDelay: true }, socket =>
    require('stream').pipeline(socket, net.connect({ ...to, noDelay: true }), socket, () => {}),
  ).listen(from, () => console.log('ready'));
  process.stdin.on('end', () => process.exit()).resume();`;

const until = (test: string) =>
  `for i in $(seq 300); do ${test} && exit; sleep 0.05; done 2>/dev/null; exit 1`;

/** A private internet: a core with the server and coturn, and a namespace for each browser. */
export class Network {
  private folder = mkdtempSync(join(tmpdir(), 'network-'));
  private sites: Site[] = [];
  private forwarders: ChildProcess[] = [];

  private constructor(readonly core: Namespace) {}

  static async create() {
    const core = await Namespace.create();
    core.run(`ip address add ${CORE}/32 dev lo`);
    core.run('echo 1 > /proc/sys/net/ipv4/ip_forward');
    return new Network(core);
  }

  /** Lets Chromium at each site reach a port of this machine's loopback, as `localhost`. */
  expose(port: number) {
    return this.forward(port, this.core, null, CORE);
  }

  /** Carries a TCP port between namespaces through a Unix socket. Null is this process's own. */
  async forward(
    port: number,
    from: Namespace | null,
    to: Namespace | null,
    host = '127.0.0.1',
  ) {
    const path = join(this.folder, `${this.forwarders.length}.sock`);
    for (const [namespace, ends] of [
      [to, [{ path }, { host: '127.0.0.1', port }]],
      [from, [{ host, port }, { path }]],
    ] as const) {
      const [command, ...args] = [
        ...(namespace?.enter ?? []),
        process.execPath,
        '-e',
        FORWARDER,
        JSON.stringify(ends),
      ];
      const forwarder = spawn(command, args);
      this.forwarders.push(forwarder);
      await started(forwarder);
    }
  }

  /** A script that runs the program at the site, for a launcher that takes only a path. */
  wrap(site: Site, program: string) {
    const path = join(this.folder, `${site.port}-${basename(program)}`);
    const command = [...site.namespace.enter, `'${program}'`].join(' ');
    writeFileSync(path, `#!/bin/sh\nexec ${command} "$@"\n`, { mode: 0o700 });
    return path;
  }

  /** Starts coturn, and returns the server's `relay` setting. */
  startRelay(transports = ['udp', 'tcp']) {
    const secret = randomUUID();
    this.core.spawn(
      'turnserver',
      '-n',
      `--listening-ip=${CORE}`,
      `--relay-ip=${CORE}`,
      '--use-auth-secret',
      `--static-auth-secret=${secret}`,
      '--realm=video-desk',
      '--no-tls',
      '--no-dtls',
      '--no-cli',
      '--log-file=stdout',
      `--userdb=${join(this.folder, 'turn.db')}`,
      `--pidfile=${join(this.folder, 'turn.pid')}`,
    );
    this.waitForRelay();
    return {
      secret,
      urls: transports.map(over => `turn:${CORE}:3478?transport=${over}`),
    };
  }

  waitForRelay() {
    this.core.run(
      until('ss -Hltn | grep -q :3478 && ss -Hlun | grep -q :3478'),
    );
  }

  /** A site with Chromium. */
  async addSite({
    delayMs = 0,
    args = [],
    ...options
  }: Parameters<typeof launchBrowser>[0] & { delayMs?: number } = {}) {
    const site = await this.addMachine(delayMs);
    site.browser = await launchBrowser({
      ...options,
      overLoopback: false,
      executablePath: this.wrap(site, chromiumPath()),
      args: [`--host-resolver-rules=MAP localhost ${CORE}`, ...args],
    });
    return site;
  }

  /** `delayMs` is added each way between the site and the core. */
  async addMachine(delayMs = 0) {
    const namespace = await Namespace.create(this.core);
    const site = new Site(this.core, namespace, this.sites.length + 1);
    this.sites.push(site);
    if (delayMs) {
      this.wireWithDelay(site, delayMs);
    } else {
      this.core.run(
        `ip link add ${site.port} type veth peer name eth0 netns ${namespace.pid}`,
      );
    }
    // Without one packet to a segment, a lossy link would drop or pass whole bursts.
    const up = 'gso_max_segs 1 up';
    this.core.run(`
      ip address add 10.77.${site.number}.1/24 dev ${site.port}
      ip link set ${site.port} ${up}`);
    namespace.run(
      `echo 1 > /proc/sys/net/ipv6/conf/all/disable_ipv6; ip link set eth0 ${up}`,
    );
    site.takeNewAddress();
    return site;
  }

  async close() {
    await Promise.all(this.sites.map(({ browser }) => browser?.close()));
    this.sites.forEach(({ namespace }) => namespace.close());
    this.core.close();
    this.forwarders.forEach(forwarder => forwarder.kill());
    rmSync(this.folder, { recursive: true, force: true });
  }

  /** Through vde, since not every kernel has netem. */
  private wireWithDelay(site: Site, delayMs: number) {
    const plugs = site.ends.map(({ namespace, device }) => {
      const plug = join(this.folder, `${site.number}-${device}`);
      namespace.spawn('vde_switch', '--hub', '--sock', plug, '--tap', device);
      namespace.run(until(`ip link show ${device} && test -S ${plug}/ctl`));
      return plug;
    });
    this.core.spawn(
      'wirefilter',
      '--vde-plug',
      plugs.join(':'),
      '--delay',
      `${delayMs}`,
    );
  }
}
