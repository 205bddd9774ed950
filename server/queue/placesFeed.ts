import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql, type SqlBool } from 'kysely';
import type { Closure } from '../../protocol/hours';
import type { QueuePlace } from '../../protocol/queue';
import { isOnline } from '../agents/readiness';
import type { Services } from '../base/services';
import type { DeskSocket } from '../base/sockets/hub';
import { closureOf } from '../hours/closure';
import { Estimates } from './estimates';
import { isQueued } from './order';

const CALLERS_PER_TICK = 2000;
const CALLERS_PER_TURN = 100;

/** A link or a supervisor can send a call to an agent who lacks its skill. */
const hasOwnAgent = sql<SqlBool>`(stays.state = 'offered' or ("namedAgentId" is not null and exists (
  select 1 from agents where agents.id = "namedAgentId" and ${isOnline}
)))`;

/** `queue.place`, to each waiting customer whose place differs from the one last sent. */
export class PlacesFeed {
  /** The organisations where someone waits. Time alone changes what they are told. */
  readonly queueing = new Set<string>();
  private readonly services: Services;
  private readonly estimates: Estimates;
  private readonly sent = new WeakMap<DeskSocket, string>();

  constructor(services: Services) {
    this.services = services;
    this.estimates = new Estimates(services.db);
  }

  async publish(orgId: string): Promise<number> {
    const queue = await this.services.db
      .selectFrom('stays')
      .select(['id', 'requestId', 'skillId', 'expiresAt'])
      .select(hasOwnAgent.as('hasOwnAgent'))
      .where('orgId', '=', orgId)
      .where(isQueued)
      .orderBy('precedence', 'desc')
      .orderBy('arrival')
      .execute();
    if (queue.length === 0) {
      this.queueing.delete(orgId);
      return 0;
    }
    this.queueing.add(orgId);
    const now = this.services.clock.now();
    const skills = await this.readSkills(orgId, now);
    const waits = await this.estimates.of(orgId, queue, now);
    const lastPosition = new Map<string | null, number>();
    for (const [index, stay] of queue.entries()) {
      const { id, requestId, skillId } = stay;
      const position = (lastPosition.get(skillId) ?? 0) + 1;
      lastPosition.set(skillId, position);
      const { staffed, closed } = skills.get(skillId) ?? {};
      const agentsOnline = Boolean(staffed || stay.hasOwnAgent);
      const wait = staffed ? waits.get(id) : undefined;
      this.tell(requestId, id, { position, agentsOnline, wait, closed });
      if ((index + 1) % CALLERS_PER_TURN === 0) {
        await nextTurn();
      }
    }
    return queue.length / CALLERS_PER_TICK;
  }

  private async readSkills(
    orgId: string,
    now: number,
  ): Promise<Map<string | null, { staffed: SqlBool; closed?: Closure }>> {
    const skills = await this.services.db
      .selectFrom('skills')
      .innerJoin('organisations', 'organisations.id', 'skills.orgId')
      .select(({ exists, selectFrom }) => [
        'skills.id',
        'skills.hours',
        'organisations.hours as orgHours',
        'timeZone',
        exists(
          selectFrom('agentSkills')
            .innerJoin('agents', 'agents.id', 'agentId')
            .select('agentId')
            .whereRef('skillId', '=', 'skills.id')
            .where(isOnline),
        ).as('staffed'),
      ])
      .where('skills.orgId', '=', orgId)
      .execute();
    return new Map(
      skills.map(({ id, hours, orgHours, timeZone, staffed }) => [
        id,
        {
          staffed,
          closed: closureOf({ hours: orgHours, timeZone }, { hours }, now),
        },
      ]),
    );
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
