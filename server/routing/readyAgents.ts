import type { Db } from '../db/open';
import { listBestAgents } from './ranking';

export type Waiting = {
  skillId: string;
  /** Agents who declined the request, or sent it back to the queue. */
  passedBy: string[];
  /** Soon after a decline, those who passed are not rung at all. */
  held: boolean;
};

/** A skill's ranking, as far as it has been read. */
type Ranking = { free: Set<string>; read: number; complete: boolean };

/** Most passes make one offer, so the first page is small. */
const PAGE = { first: 4, later: 128 };

function firstExcept(ids: Set<string>, skipped: string[]): string | undefined {
  for (const id of ids) {
    if (!skipped.includes(id)) {
      return id;
    }
  }
  return undefined;
}

/** Hands out each ready agent once, best first. The rankings must not change meanwhile. */
export class ReadyAgents {
  private readonly rankings = new Map<string, Ranking>();
  private readonly taken = new Set<string>();
  private readonly db: Db;

  constructor(db: Db) {
    this.db = db;
  }

  isSpent(skillId: string): boolean {
    const { complete, free } = this.rankingOf(skillId);
    return complete && free.size === 0;
  }

  /** Someone who passed on a request gets it only when nobody else is left. */
  async takeFor({
    skillId,
    passedBy,
    held,
  }: Waiting): Promise<string | undefined> {
    const ranking = this.rankingOf(skillId);
    while (!firstExcept(ranking.free, passedBy) && !ranking.complete) {
      await this.readOn(skillId, ranking);
    }
    const agentId =
      firstExcept(ranking.free, passedBy) ??
      (held ? undefined : firstExcept(ranking.free, []));
    if (agentId) {
      this.taken.add(agentId);
      this.rankings.forEach(({ free }) => free.delete(agentId));
    }
    return agentId;
  }

  private rankingOf(skillId: string): Ranking {
    const ranking = this.rankings.get(skillId) ?? {
      free: new Set(),
      read: 0,
      complete: false,
    };
    this.rankings.set(skillId, ranking);
    return ranking;
  }

  private async readOn(skillId: string, ranking: Ranking): Promise<void> {
    const size = this.taken.size + ranking.read === 0 ? PAGE.first : PAGE.later;
    const page = await listBestAgents(this.db, skillId, ranking.read, size);
    ranking.read += page.length;
    ranking.complete = page.length < size;
    for (const { agentId } of page) {
      if (!this.taken.has(agentId)) {
        ranking.free.add(agentId);
      }
    }
  }
}
