import { closeSync, openSync, statSync } from 'node:fs';
import { sql } from 'kysely';
import type { Services } from '../services';
import { MAX_PAGES, pagesInLog, zeroGaps } from './freeSpace';
import { type Db, sqliteFile } from './open';

const SCRUB_MS = 2000;
/** Each run also takes this many of the pages that were written before this start. */
const EARLIER_PAGES = 2048;

async function pragma(db: Db, text: string): Promise<number> {
  const { rows } = await sql.raw<object>(`pragma ${text}`).execute(db);
  return Object.values(rows[0] ?? {})[0];
}

class Scrubber {
  private readonly written = new Set<number>();
  private readonly logFile: string;
  private readonly file: number;
  private nextEarlierPage = 1;

  constructor(path: string) {
    this.logFile = `${path}-wal`;
    this.file = openSync(path, 'r+');
  }

  /** While another process reads, as a backup does, this gives up at once, or calls would wait. */
  async run(connection: Db): Promise<void> {
    const patience = await pragma(connection, 'busy_timeout');
    const pageSize = await pragma(connection, 'page_size');
    pagesInLog(this.logFile, pageSize).forEach(page => this.written.add(page));
    await pragma(connection, 'busy_timeout = 0');
    const isBusy = await pragma(connection, 'wal_checkpoint(truncate)').finally(
      () => pragma(connection, `busy_timeout = ${patience}`),
    );
    if (!isBusy) {
      await connection.transaction().execute(tx => this.zero(tx, pageSize));
    }
  }

  /** With the write lock held and the log empty, nothing else changes the file. */
  private async zero(tx: Db, pageSize: number): Promise<void> {
    const pageCount = await pragma(tx, 'page_count');
    if (pageCount >= MAX_PAGES || (await pragma(tx, 'auto_vacuum'))) {
      throw new Error('The database is too large, or has auto_vacuum on.');
    }
    if (statSync(this.logFile).size > 0) {
      return;
    }
    const last = Math.min(this.nextEarlierPage + EARLIER_PAGES, pageCount);
    while (this.nextEarlierPage <= last) {
      this.written.add(this.nextEarlierPage++);
    }
    if (zeroGaps(this.file, pageSize, this.written)) {
      // A page that is still cached would bring its old bytes back.
      await pragma(tx, 'shrink_memory');
    }
    this.written.clear();
  }

  close(): void {
    closeSync(this.file);
  }
}

/**
 * Keeps whatever is deleted or overwritten, in any table, out of SQLite's files. Resolves to the
 * function that does so a last time and closes the database.
 */
export async function keepScrubbed({
  db,
  config,
  clock,
  log,
}: Pick<Services, 'db' | 'config' | 'clock' | 'log'>): Promise<
  () => Promise<void>
> {
  const path = sqliteFile(config);
  if (!path) {
    return () => db.destroy();
  }
  // The log is the list of pages to look at, so only the scrubber may empty it.
  await pragma(db, 'wal_autocheckpoint = 0');
  const scrubber = new Scrubber(path);
  let failing = false;
  async function scrub(): Promise<void> {
    try {
      await db.connection().execute(connection => scrubber.run(connection));
      failing = false;
    } catch (error) {
      if (!failing) {
        log.error(
          { err: error },
          'erased data may still be in the data folder',
        );
      }
      failing = true;
    }
  }
  const stop = clock.repeat(SCRUB_MS, scrub);
  return async () => {
    await stop();
    await scrub();
    await db.destroy();
    // Only now: closing any handle on a file drops all of this process's locks on it.
    scrubber.close();
  };
}
