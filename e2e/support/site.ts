import type { Browser } from 'playwright-core';
import type { Namespace } from './namespace';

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

  /**
   * Loses about this share of the time, in gaps of the given lengths that begin at random. A gap
   * takes every stream's packets, as a radio's does; losing so many packets in a row would spare speech.
   */
  loseInBursts(percent: number, gapsMs: number[]) {
    const drawsPerSecond = 50;
    const allGapsMs = gapsMs.reduce((sum, each) => sum + each);
    const eachGapPerSecond = (1000 * percent) / (100 - percent) / allGapsMs;
    const odds = Math.round((10_000 * eachGapPerSecond) / drawsPerSecond);
    for (const { namespace, device } of this.ends) {
      const starts = gapsMs.map(
        ms => `iifname ${device} limit rate ${drawsPerSecond}/second \
          numgen random mod 10000 lt ${odds} add @gap { iifname timeout ${ms}ms };`,
      );
      namespace.run(`nft 'table ip ${this.port} {
        set gap { type ifname; flags dynamic, timeout; };
        chain arriving { type filter hook prerouting priority 0;
          ${starts.join(' ')} iifname @gap drop; }; }'`);
    }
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
