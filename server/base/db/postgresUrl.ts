import pg from 'pg';

// The driver and PostgreSQL's own tools read the TLS options of one address differently.
// Both are given the meaning that PostgreSQL's manual has.

/** The driver's own spellings. */
const MODES: Record<string, string> = {
  true: 'verify-full',
  1: 'verify-full',
  false: 'disable',
  0: 'disable',
  'no-verify': 'require',
  allow: 'prefer',
};

/** No TLS on offer, or `pg_hba.conf` takes this user only without it. */
function turnsDownTls({ code, message }: NodeJS.ErrnoException): boolean {
  return code === '28000' || message.includes('does not support SSL');
}

/** The address with its `sslmode` in PostgreSQL's words. `verify-full` with no `sslrootcert` means the usual authorities. */
export function standardUrl(databaseUrl: string): URL {
  const url = new URL(databaseUrl);
  const query = url.searchParams;
  if (query.get('sslrootcert') === 'system') {
    query.delete('sslrootcert');
    query.set('sslmode', 'verify-full');
  }
  const ownAuthority = query.has('sslrootcert');
  const given =
    query.get('sslmode') ?? query.get('ssl') ?? (ownAuthority ? 'true' : '');
  const mode = MODES[given] ?? given;
  if (mode) {
    // Anyone can get a certificate from a public authority, so its name must be checked too.
    const isTooLax = mode === 'verify-ca' && !ownAuthority;
    query.set('sslmode', isTooLax ? 'verify-full' : mode);
  }
  query.delete('ssl');
  query.delete('uselibpqcompat');
  return url;
}

/** The address for the driver, which cannot itself fall back as `sslmode=prefer` asks. */
export async function driverUrl(databaseUrl: string): Promise<string> {
  const url = standardUrl(databaseUrl);
  url.searchParams.set('uselibpqcompat', 'true');
  if (url.searchParams.get('sslmode') === 'prefer') {
    const trial = new pg.Client({
      connectionString: url.href,
      connectionTimeoutMillis: 5000,
    });
    try {
      await trial.connect();
    } catch (error) {
      if (!turnsDownTls(error as Error)) {
        throw error;
      }
      url.searchParams.set('sslmode', 'disable');
    } finally {
      await trial.end();
    }
  }
  return url.href;
}
