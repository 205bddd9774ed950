import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect, createServer, type Server } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pipeline } from 'node:stream';
import type { Browser } from 'playwright-core';
import { chromiumPath, launchBrowser } from './browser';
import { Namespace, started } from './namespace';

const CORE = '10.77.0.1';

/** Runs in the core, and carries its TCP port out to a Unix socket, which knows no namespaces. */
const FORWARDER = `
  const [port, path] = process.argv.slice(1);
  const net = require('net');
  net.createServer({ noDelay: true }, socket =>
    require('stream').pipeline(socket, net.connect(path), socket, () => {}),
  ).listen(Number(port), '${CORE}', () => console.log('ready'));`;

const until = (test: string) =>
  `for i in $(seq 300); do ${test} && exit; sleep 0.05; done 2>/dev/null; exit 1`;

/** One person's machine, on a link to the core that a test can spoil. */
export class Site {
  browser!: Browser;
  private host = 2;

  constructor(
    private core: Namespace,
    readonly namespace: Namespace,
    readonly number: number,
  ) {}

  get port() {
    return `site${this.number}`;
  }

  get address() {
    return `10.77.${this.number}.${this.host}`;
  }

  get ends() {
    return [
      { namespace: this.core, device: this.port },
      { namespace: this.namespace, device: 'eth0' },
    ];
  }

  /** Drops the packets that match, both ways. Each end drops on arrival, so no sender is told. */
  drop(match = '') {
    for (const { namespace, device } of this.ends) {
      namespace.run(`nft 'table ip ${this.port} { chain arriving {
        type filter hook prerouting priority 0; iifname ${device} ${match} drop; }; }'`);
    }
  }

  lose(percent: number) {
    this.drop(`numgen random mod 100 lt ${percent}`);
  }

  throttle(kbit: number) {
    for (const { namespace, device } of this.ends) {
      namespace.run(
        `tc qdisc replace dev ${device} root tbf rate ${kbit}kbit burst 3000 latency 200ms`,
      );
    }
  }

  mend() {
    for (const { namespace, device } of this.ends) {
      namespace.run(`
        nft 'add table ip ${this.port}; delete table ip ${this.port}'
        tc qdisc replace dev ${device} root pfifo`);
    }
  }

  /** As when Wi-Fi goes: the machine knows that it has no network. */
  loseAddress() {
    this.namespace.run('ip address flush dev eth0');
  }

  takeNewAddress() {
    this.host += 1;
    this.namespace.run(`
      ip address add ${this.address}/24 dev eth0
      ip route add default via 10.77.${this.number}.1`);
  }
}

/** A private internet: a core with the server and coturn, and a namespace for each browser. */
export class Network {
  private folder = mkdtempSync(join(tmpdir(), 'network-'));
  private sites: Site[] = [];
  private forwarders: Server[] = [];

  private constructor(private core: Namespace) {}

  static async create() {
    const core = await Namespace.create();
    core.run(`ip address add ${CORE}/32 dev lo`);
    const network = new Network(core);
    network.routeBetweenSites(true);
    return network;
  }

  /** Off, it stands for firewalls that allow no direct path. */
  routeBetweenSites(on: boolean) {
    this.core.run(`echo ${Number(on)} > /proc/sys/net/ipv4/ip_forward`);
  }

  /** Lets the sites reach a port of this machine's loopback, as `localhost`. */
  async expose(port: number) {
    const path = join(this.folder, `${port}.sock`);
    const forwarder = createServer(socket =>
      pipeline(
        socket,
        connect({ port, host: '127.0.0.1', noDelay: true }),
        socket,
        () => {},
      ),
    ).listen(path);
    this.forwarders.push(forwarder);
    await once(forwarder, 'listening');
    await started(
      this.core.spawn(process.execPath, '-e', FORWARDER, `${port}`, path),
    );
  }

  /** Starts coturn, and returns the server's `relay` setting. */
  startRelay() {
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
    this.core.run(
      until('ss -Hltn | grep -q :3478 && ss -Hlun | grep -q :3478'),
    );
    return {
      secret,
      urls: ['udp', 'tcp'].map(over => `turn:${CORE}:3478?transport=${over}`),
    };
  }

  /** `delayMs` is added each way between the site and the core. */
  async addSite({
    delayMs = 0,
    ...options
  }: Parameters<typeof launchBrowser>[0] & { delayMs?: number } = {}) {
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

    const executablePath = join(this.folder, `chromium-${site.number}`);
    const command = [...namespace.enter, `'${chromiumPath()}'`].join(' ');
    writeFileSync(executablePath, `#!/bin/sh\nexec ${command} "$@"\n`, {
      mode: 0o700,
    });
    site.browser = await launchBrowser({
      ...options,
      executablePath,
      args: [`--host-resolver-rules=MAP localhost ${CORE}`],
    });
    return site;
  }

  async close() {
    await Promise.all(this.sites.map(({ browser }) => browser?.close()));
    this.sites.forEach(({ namespace }) => namespace.close());
    this.core.close();
    this.forwarders.forEach(forwarder => forwarder.close());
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
