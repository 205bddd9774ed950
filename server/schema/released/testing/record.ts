// Has a release write the data that is kept in the folder above. The README there says how to run this.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { startPostgres } from '../../../../scripts/lib/services';
import { DeskProcess } from '../../../testing/process';
import { workADay } from './day';

const [bin = '', version = ''] = process.argv.slice(2);
const folder = join(__dirname, '..', version);

async function record(
  name: string,
  env: Record<string, string>,
  stored: (desk: DeskProcess) => Buffer,
): Promise<void> {
  const desk = new DeskProcess({ bin, env });
  try {
    const day = await workADay(desk);
    await desk.kill('SIGTERM');
    writeFileSync(join(folder, `${name}.gz`), gzipSync(stored(desk)));
    writeFileSync(
      join(folder, `${name}.json.gz`),
      gzipSync(JSON.stringify(day)),
    );
  } finally {
    await desk.stop();
  }
}

async function main(): Promise<void> {
  mkdirSync(folder, { recursive: true });
  await record('sqlite', {}, ({ data }) =>
    readFileSync(join(data, 'video-desk.sqlite')),
  );
  const { url, stop } = await startPostgres();
  await record('postgres', { DATABASE_URL: url }, () =>
    execFileSync('pg_dump', ['--no-owner', url]),
  ).finally(stop);
}

void main();
