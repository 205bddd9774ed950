import type { problem } from '../../locales/en/problem';

/** The settings that any server has. */
export type BaseConfig = {
  /** The origin that people reach this server at. */
  publicUrl: string;
  /** Null keeps everything in memory. */
  dataDir: string | null;
  databaseUrl: string | null;
  redisUrl: string | null;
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
  /** What a browser is shown in place of a page, in languages other than English. */
  problemTexts?: Record<string, typeof problem>;
  /** Socket commands, for each person. */
  commandsPerSecond: number;
};
