import type { Db } from '../base/db/open';
import { listBestAgents, listFirstAgents } from './ranking';

export type Waiting = {
  skillId: string;
  /** Agents who declined the request, or sent it back to the queue. */
  passedBy: string[];
  /** Soon after a decline, those who passed are not rung at all. */
  held: boolean;
};

export type Pair<Request> = { request: Request; agentId: string };

/** A skill's ranking, as far as it has been read. Everyone before `next` is taken. */
type Ranking = { agentIds: string[]; next: number; complete: boolean };

/** Most passes need only a skill's first agent. One that needs more reads this many times as far. */
const DEEPER = 16;

/** Hands out each ready agent once, best first. The rankings must not change meanwhile. */
export class ReadyAgents {
  private readonly rankings = new Map<string, Ranking>();
  private readonly taken = new Set<string>();
  private readonly db: Db;

  private constructor(db: Db) {
    this.db = db;
  }

  static async of(db: Db, orgId: string): Promise<ReadyAgents> {
    const agents = new ReadyAgents(db);
    for (const { skillId, agentId } of await listFirstAgents(db, orgId)) {
      agents.setRanking(skillId, agentId ? [agentId] : [], 1);
    }
    return agents;
  }

  /** The skills that may still have someone to ring. */
  get skillIds(): string[] {
    return [...this.rankings]
      .filter(([, ranking]) => !ranking.complete || this.firstFree(ranking))
      .map(([skillId]) => skillId);
  }

  /** Takes an agent for each request in turn. Someone who passed on one gets it only when nobody else is left. */
  async takeFor<Request extends Waiting>(
    requests: Request[],
  ): Promise<Pair<Request>[]> {
    const pairs: Pair<Request>[] = [];
    for (const request of requests) {
      const { skillId, passedBy, held } = request;
      let ranking = this.rankingOf(skillId);
      while (!ranking.complete && !this.firstFree(ranking, passedBy)) {
        await this.readTo(ranking.agentIds.length * DEEPER, requests);
        ranking = this.rankingOf(skillId);
      }
      const agentId =
        this.firstFree(ranking, passedBy) ??
        (held ? undefined : this.firstFree(ranking));
      if (agentId) {
        this.taken.add(agentId);
        pairs.push({ request, agentId });
      }
    }
    return pairs;
  }

  private firstFree(
    ranking: Ranking,
    except: string[] = [],
  ): string | undefined {
    const { agentIds } = ranking;
    while (this.taken.has(agentIds[ranking.next] ?? '')) {
      ranking.next += 1;
    }
    for (let at = ranking.next; at < agentIds.length; at += 1) {
      const agentId = agentIds[at] as string;
      if (!this.taken.has(agentId) && !except.includes(agentId)) {
        return agentId;
      }
    }
    return undefined;
  }

  private rankingOf(skillId: string): Ranking {
    return this.rankings.get(skillId) as Ranking;
  }

  private setRanking(skillId: string, agentIds: string[], depth: number): void {
    const complete = agentIds.length < depth;
    this.rankings.set(skillId, { agentIds, next: 0, complete });
  }

  /** One query serves every skill that these requests ask for, since the others will soon run out too. */
  private async readTo(depth: number, requests: Waiting[]): Promise<void> {
    const shallow = [...new Set(requests.map(({ skillId }) => skillId))].filter(
      skillId => {
        const { complete, agentIds } = this.rankingOf(skillId);
        return !complete && agentIds.length < depth;
      },
    );
    const best = await listBestAgents(this.db, shallow, depth);
    for (const skillId of shallow) {
      this.setRanking(skillId, best.get(skillId) ?? [], depth);
    }
  }
}
