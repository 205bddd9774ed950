import { setImmediate as nextTurn } from 'node:timers/promises';
import type { QueuePlace } from '../../protocol/queue';
import { isOnline } from '../agents/readiness';
import type { Services } from '../base/services';
import type { DeskSocket } from '../base/sockets/hub';
import { isQueued } from './order';

const CALLERS_PER_TICK = 2000;
const CALLERS_PER_TURN = 100;

/** `queue.place`, to each waiting customer whose place differs from the one last sent. */
export class PlacesFeed {
  private readonly services: Services;
  private readonly sent = new WeakMap<DeskSocket, string>();

  constructor(services: Services) {
    this.services = services;
  }

  async publish(orgId: string): Promise<number> {
    const queue = await this.services.db
      .selectFrom('stays')
      .select(['id', 'requestId', 'skillId'])
      .where('orgId', '=', orgId)
      .where(isQueued)
      .orderBy('precedence', 'desc')
      .orderBy('arrival')
      .execute();
    if (queue.length === 0) {
      return 0;
    }
    const staffed = await this.staffedSkills(orgId);
    const lastPosition = new Map<string | null, number>();
    for (const [index, { id, requestId, skillId }] of queue.entries()) {
      const position = (lastPosition.get(skillId) ?? 0) + 1;
      lastPosition.set(skillId, position);
      this.tell(requestId, id, {
        position,
        agentsOnline: staffed.has(skillId),
      });
      if ((index + 1) % CALLERS_PER_TURN === 0) {
        await nextTurn();
      }
    }
    return queue.length / CALLERS_PER_TICK;
  }

  private async staffedSkills(orgId: string): Promise<Set<string | null>> {
    const skills = await this.services.db
      .selectFrom('skills')
      .select('id')
      .where('orgId', '=', orgId)
      .where(({ exists, selectFrom }) =>
        exists(
          selectFrom('agentSkills')
            .innerJoin('agents', 'agents.id', 'agentId')
            .select('agentId')
            .whereRef('skillId', '=', 'skills.id')
            .where(isOnline),
        ),
      )
      .execute();
    return new Set(skills.map(({ id }) => id));
  }

  private tell(requestId: string, stayId: string, place: QueuePlace): void {
    const news = stayId + JSON.stringify(place);
    for (const socket of this.services.hub.socketsOf(requestId)) {
      if (this.sent.get(socket) !== news) {
        this.sent.set(socket, news);
        socket.emit('queue.place', place);
      }
    }
  }
}
