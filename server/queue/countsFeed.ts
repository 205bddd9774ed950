import { isDeepStrictEqual } from 'node:util';
import type { SkillCounts } from '../../protocol/queue';
import type { Services } from '../base/services';
import { audience } from '../base/sockets/hub';
import { readSkillCounts } from './counts';

/** Each agent answers this event by reading their lists again, so a large desk is told slowly. */
const AGENTS_PER_TICK = 100;

/** `queue.counts`, with the skills whose counts differ from those last sent. */
export class CountsFeed {
  private readonly services: Services;
  private readonly sent = new Map<string, Map<string, SkillCounts>>();

  constructor(services: Services) {
    this.services = services;
  }

  async publish(orgId: string): Promise<number> {
    const { db, hub } = this.services;
    const before = this.sent.get(orgId);
    const all = await readSkillCounts(db, orgId);
    this.sent.set(orgId, new Map(all.map(skill => [skill.skillId, skill])));
    const skills = all.filter(
      skill => !isDeepStrictEqual(skill, before?.get(skill.skillId)),
    );
    const told = hub.trickle(audience.agents(orgId), 'queue.counts', {
      skills,
    });
    return told / AGENTS_PER_TICK;
  }
}
