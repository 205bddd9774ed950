import { existsSync, readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import { resolve } from 'node:path';
import ipaddr from 'ipaddr.js';
import { getDomain } from 'tldts';
import * as z from 'zod/mini';
import { isEmail, tidyEmail } from '../../protocol/email';
import { isLoopback } from '../base/http/address';
import type { Config } from '../config';

function rule(
  isValid: (text: string) => boolean,
  wanted: string,
): z.ZodMiniString<string> {
  return z.string().check(z.refine(isValid, `must be ${wanted}`));
}

function urlOf(...schemes: string[]): z.ZodMiniString<string> {
  return rule(
    text => schemes.includes(URL.parse(text)?.protocol.slice(0, -1) ?? ''),
    `a ${schemes[0]}:// address`,
  );
}

/** Browsers give the camera only to https pages, and to this machine's own. */
export function isSecure(text: string): boolean {
  const url = URL.parse(text);
  return (
    url?.protocol === 'https:' ||
    (url?.protocol === 'http:' && isLoopback(url.hostname))
  );
}

const Origin = z.pipe(
  rule(
    text =>
      isSecure(text) &&
      new URL(text).href === `${new URL(text).origin}/` &&
      !text.includes('*'),
    'an https:// address with no path or wildcard (http:// will do for localhost)',
  ),
  z.transform(text => new URL(text).origin),
);

function listOf(
  isValid: (item: string) => boolean,
  wanted: string,
): z.ZodMiniType<string[], string> {
  const items = (text: string): string[] =>
    text.split(/[\s,]+/).filter(Boolean);
  return z.pipe(
    rule(text => items(text).every(isValid), `a list of ${wanted}`),
    z.transform(items),
  );
}

function isRange(text: string): boolean {
  const [address = ''] = text.split('/');
  return isIP(address) > 0 && (address === text || ipaddr.isValidCIDR(text));
}

const Environment = z.object({
  PUBLIC_URL: z.optional(Origin),
  DATABASE_URL: z.optional(urlOf('postgres', 'postgresql')),
  DIRECT_DATABASE_URL: z.optional(urlOf('postgres', 'postgresql')),
  REDIS_URL: z.optional(urlOf('redis', 'rediss')),
  TRUSTED_PROXIES: z.optional(
    listOf(
      item => isRange(item) && !item.endsWith('/0'),
      "the proxies' IP addresses or ranges",
    ),
  ),
  LOG_LEVEL: z.optional(
    z.enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    ),
  ),
  OIDC_ISSUER: z.optional(rule(isSecure, 'an https:// address')),
  OIDC_CLIENT_ID: z.optional(z.string()),
  OIDC_CLIENT_SECRET: z.optional(z.string()),
  OIDC_TRUST_EMAIL: z.optional(z.stringbool('must be true or false')),
  TURN_URLS: z.optional(
    listOf(
      item => /^turns?:[^/]+$/.test(item),
      'addresses such as turn:relay.example.com:3478',
    ),
  ),
  TURN_SECRET: z.optional(
    rule(text => text.length >= 16, 'at least 16 characters long'),
  ),
  SMTP_URL: z.optional(urlOf('smtp', 'smtps')),
  MAIL_FROM: z.optional(
    rule(text => isEmail(tidyEmail(text)), 'an email address'),
  ),
  COBROWSE_GATEWAY_URL: z.optional(Origin),
  COBROWSE_INTRANET: z.optional(listOf(isRange, 'IP addresses or ranges')),
  COBROWSE_CA_FILE: z.optional(rule(existsSync, 'a file of PEM certificates')),
  WEBHOOK_INTRANET: z.optional(listOf(isRange, 'IP addresses or ranges')),
  METRICS_TOKEN: z.optional(
    rule(
      text => /^[!-~]{16,}$/.test(text),
      'at least 16 ASCII characters, with no space',
    ),
  ),
  WAITING_PER_ADDRESS: z.optional(
    rule(text => /^[1-9]\d*$/.test(text), 'a whole number above 0'),
  ),
});
type Environment = z.infer<typeof Environment>;

export const settingNames = Object.keys(Environment.shape);

const NEEDS: [keyof Environment, keyof Environment][] = [
  ['REDIS_URL', 'DATABASE_URL'],
  ['DIRECT_DATABASE_URL', 'DATABASE_URL'],
  ['OIDC_ISSUER', 'OIDC_CLIENT_ID'],
  ['OIDC_CLIENT_ID', 'OIDC_ISSUER'],
  ['TURN_URLS', 'TURN_SECRET'],
  ['TURN_SECRET', 'TURN_URLS'],
  ['SMTP_URL', 'MAIL_FROM'],
  ['MAIL_FROM', 'SMTP_URL'],
];

/** A relayed page can set cookies for the whole of its registered domain. */
function overlap(publicUrl: string, gatewayUrl: string): boolean {
  const domain = getDomain(gatewayUrl, { allowPrivateDomains: true });
  const app = `.${new URL(publicUrl).hostname}`;
  return domain !== null && app.endsWith(`.${domain}`);
}

function readEnvironment(variables: NodeJS.ProcessEnv): Environment {
  const given = Object.fromEntries(
    settingNames.map(name => [name, variables[name]?.trim() || undefined]),
  );
  const { data, error } = Environment.safeParse(given);
  const faults = [
    ...(error?.issues ?? []).map(
      ({ path, message }) => `${String(path[0])} ${message}.`,
    ),
    ...NEEDS.filter(([name, needed]) => given[name] && !given[needed]).map(
      ([name, needed]) => `${name} needs ${needed} too.`,
    ),
  ];
  if (
    data?.PUBLIC_URL &&
    data.COBROWSE_GATEWAY_URL &&
    overlap(data.PUBLIC_URL, data.COBROWSE_GATEWAY_URL)
  ) {
    faults.push(
      "COBROWSE_GATEWAY_URL must be on a domain apart from PUBLIC_URL's.",
    );
  }
  if (!data || faults.length > 0) {
    throw new Error(['The settings are not valid.', ...faults].join('\n  '));
  }
  return data;
}

/** The configuration that the environment and flags describe. Throws with every fault, and no value. */
export function readConfig(
  variables: NodeJS.ProcessEnv,
  { data, port }: { data: string; port: number },
): Omit<Config, 'distDir' | 'translations'> {
  const env = readEnvironment(variables);
  const publicUrl =
    env.PUBLIC_URL ?? new URL(`http://localhost:${port}`).origin;
  const isLocal = isLoopback(new URL(publicUrl).hostname);
  return {
    publicUrl,
    dataDir: resolve(data),
    databaseUrl: env.DATABASE_URL ?? null,
    redisUrl: env.REDIS_URL ?? null,
    trustedProxies: env.TRUSTED_PROXIES ?? ['loopback'],
    logLevel: env.LOG_LEVEL ?? 'info',
    issuer:
      env.OIDC_ISSUER && env.OIDC_CLIENT_ID
        ? {
            url: env.OIDC_ISSUER,
            clientId: env.OIDC_CLIENT_ID,
            clientSecret: env.OIDC_CLIENT_SECRET ?? null,
            trustEmail: env.OIDC_TRUST_EMAIL ?? false,
          }
        : null,
    relay:
      env.TURN_URLS && env.TURN_SECRET
        ? { urls: env.TURN_URLS, secret: env.TURN_SECRET }
        : null,
    mail:
      env.SMTP_URL && env.MAIL_FROM
        ? { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM }
        : null,
    cobrowse: {
      gatewayUrl:
        env.COBROWSE_GATEWAY_URL ??
        (isLocal ? `http://localhost:${port}` : null),
      intranet: env.COBROWSE_INTRANET ?? [],
      ca: env.COBROWSE_CA_FILE
        ? readFileSync(env.COBROWSE_CA_FILE, 'utf8')
        : null,
    },
    webhookIntranet: env.WEBHOOK_INTRANET ?? [],
    metricsToken: env.METRICS_TOKEN ?? null,
    waitingPerAddress: Number(env.WAITING_PER_ADDRESS ?? 100),
    commandsPerSecond: 200,
  };
}
