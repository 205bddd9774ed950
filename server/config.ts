/** Everything that an operator can set. `server/cli/settings.ts` reads and checks it. */
export type Config = {
  /** The origin that people reach this server at. */
  publicUrl: string;
  /** Null keeps everything in memory. */
  dataDir: string | null;
  databaseUrl: string | null;
  redisUrl: string | null;
  /** Where the built pages are. */
  distDir: string;
  /** Addresses and ranges whose `X-Forwarded-For` is believed. */
  trustedProxies: string[];
  logLevel: 'debug' | 'info' | 'warn' | 'error' | 'silent';
  /** The organisation's own OpenID provider, in place of passwords. */
  issuer: {
    url: string;
    clientId: string;
    clientSecret: string | null;
    /** Believe an email address that the provider does not mark as verified. */
    trustEmail: boolean;
  } | null;
  relay: { urls: string[]; secret: string } | null;
  mail: { smtpUrl: string; from: string } | null;
  cobrowse: {
    /** Relayed sites are served at subdomains of this origin's host. */
    gatewayUrl: string | null;
    /** Private addresses and ranges that the gateway may reach. */
    intranet: string[];
    /** Further certificate authorities, as PEM. */
    ca: string | null;
  };
  waitingPerAddress: number;
  /** Socket commands, for each person. */
  commandsPerSecond: number;
};
