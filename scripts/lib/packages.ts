// Debian's packages that both the tests and the benchmarks need.

/** What `e2e/support/network.ts` runs. */
export const NETWORK_PACKAGES = [
  'coturn',
  'iproute2',
  'nftables',
  'vde-switch',
  'vde-wirefilter',
];

/** What `services.ts` runs. */
export const SERVICE_PACKAGES = ['postgresql', 'redis-server'];
