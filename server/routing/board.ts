import { audience } from '../base/sockets/hub';
import type { Context } from '../context';
import { readSkillCounts } from './counts';
import { QUEUED_STATES } from './requests';

/** The more people there are to tell, the more ticks pass between two rounds. */
const RECIPIENTS_PER_TICK = 100;

/** Tells agents the queue's counts and customers their places, with changes coalesced. */
export class QueueBoard {
  private readonly context: Context;
  private readonly changed = new Set<string>();
  private readonly restUntilTick = new Map<string, number>();
  private tick = 0;

  constructor(context: Context) {
    this.context = context;
    context.desk.on('queueChanged', orgId => this.changed.add(orgId));
  }

  async publish(): Promise<void> {
    this.tick += 1;
    for (const orgId of [...this.changed]) {
      if (this.tick >= (this.restUntilTick.get(orgId) ?? 0)) {
        this.changed.delete(orgId);
        const recipients = await this.publishFor(orgId);
        this.restUntilTick.set(
          orgId,
          this.tick + recipients / RECIPIENTS_PER_TICK,
        );
      }
    }
  }

  private async publishFor(orgId: string): Promise<number> {
    const { db, hub } = this.context;
    const skills = await readSkillCounts(db, orgId);
    hub.emitGradually(audience.agents(orgId), 'queue.counts', { skills });

    const queue = await db
      .selectFrom('requests')
      .innerJoin('visitors', 'visitors.id', 'requests.id')
      .select(['skillId', 'socketId'])
      .where('requests.orgId', '=', orgId)
      .where('state', 'in', QUEUED_STATES)
      .orderBy('priority', 'desc')
      .orderBy('arrival')
      .execute();
    const staffed = new Set<string | null>(
      skills
        .filter(skill => skill.agentsOnline > 0)
        .map(skill => skill.skillId),
    );
    const lastPosition = new Map<string | null, number>();
    for (const { skillId, socketId } of queue) {
      const position = (lastPosition.get(skillId) ?? 0) + 1;
      lastPosition.set(skillId, position);
      if (socketId) {
        hub.emit(socketId, 'queue.place', {
          position,
          agentsOnline: staffed.has(skillId),
        });
      }
    }
    return (
      queue.length +
      (hub.io.sockets.adapter.rooms.get(audience.agents(orgId))?.size ?? 0)
    );
  }
}
