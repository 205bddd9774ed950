import { sql } from 'kysely';
import type { Db } from '../base/db/open';
import type { Recent } from './forecast';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
/** How many of the latest talks, wrap-ups and waits are read. */
export const SAMPLE_SIZE = 300;

export type Samples = {
  talks: { skillId: string; ms: number }[];
  wrapUps: number[];
  waits: { ms: number; gaveUp: boolean }[];
};

export function summarise({ talks, wrapUps, waits }: Samples): Recent {
  const bySkill = new Map<string, number[]>();
  for (const { skillId, ms } of talks) {
    const lengths = bySkill.get(skillId) ?? [];
    lengths.push(ms);
    bySkill.set(skillId, lengths);
  }
  const waited = waits.reduce((sum, { ms }) => sum + ms, 0);
  const quitters = waits.filter(({ gaveUp }) => gaveUp).length;
  return {
    talks: bySkill,
    wrapUps,
    patience: quitters > 0 ? waited / quitters : Infinity,
  };
}

export async function readRecent(
  db: Db,
  orgId: string,
  now: number,
): Promise<Recent> {
  const since = now - WEEK_MS;
  const talks = await db
    .selectFrom('callRecords')
    .select(['skillId', 'durationSec'])
    .where('orgId', '=', orgId)
    .where('startedAt', '>', since)
    .where('endedAt', 'is not', null)
    .where('answered', '=', 1)
    .where('skillId', 'is not', null)
    .$narrowType<{ skillId: string }>()
    .orderBy('startedAt', 'desc')
    .limit(SAMPLE_SIZE)
    .execute();
  const wrapUps = await db
    .selectFrom('statusSpans')
    .select(['startedAt', 'endedAt'])
    .where('orgId', '=', orgId)
    .where('endedAt', '>', since)
    .where('status', '=', sql.lit('wrapup'))
    .orderBy('endedAt', 'desc')
    .limit(SAMPLE_SIZE)
    .execute();
  const waits = await db
    .selectFrom('callEvents')
    .select(['kind', 'lastedMs'])
    .where('orgId', '=', orgId)
    .where('at', '>', since)
    .where('kind', 'in', ['answered', 'abandoned', 'expired'])
    .orderBy('at', 'desc')
    .limit(SAMPLE_SIZE)
    .execute();
  return summarise({
    talks: talks.map(({ skillId, durationSec }) => ({
      skillId,
      ms: durationSec * 1000,
    })),
    wrapUps: wrapUps.map(({ startedAt, endedAt }) => endedAt - startedAt),
    waits: waits.map(({ kind, lastedMs }) => ({
      ms: lastedMs ?? 0,
      gaveUp: kind === 'abandoned',
    })),
  });
}
