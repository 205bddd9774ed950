import type { Db } from '../../base/db/open';

const TABLES = [
  'agents',
  'visits',
  'stays',
  'sessions',
  'seats',
  'offers',
  'invitations',
  'transfers',
  'agentSkills',
  'ranks',
  'callEvents',
] as const;

/** What must hold after every command, as a list of whatever does not. */
export async function brokenInvariants(db: Db) {
  const [
    agents,
    visits,
    stays,
    sessions,
    participants,
    offers,
    invitations,
    transfers,
    agentSkills,
    ranks,
    callEvents,
  ]: any[][] = await db.transaction().execute(async tx => {
    await tx
      .updateTable('organisations')
      .set(eb => ({ name: eb.ref('name') }))
      .execute();
    return Promise.all(
      TABLES.map(table => tx.selectFrom(table).selectAll().execute()),
    );
  });
  const broken: string[] = [];
  const demand = (holds: unknown, fault: string) => holds || broken.push(fault);
  const seats = participants.filter(({ leftAt }) => leftAt === null);
  const seatsOf = id => seats.filter(({ userId }) => userId === id);
  const ringing = offers.filter(({ state }) => state === 'open');
  const isOpen = ({ state }) => ['waiting', 'offered'].includes(state);
  const isQueued = id =>
    stays.some(stay => stay.requestId === id && isOpen(stay));

  for (const session of sessions) {
    const within = rows =>
      rows.filter(({ sessionId }) => sessionId === session.id);
    const pending = rows =>
      within(rows).filter(({ state }) => state === 'pending');
    const [seated, invited, [transfer]] = [
      within(seats),
      pending(invitations),
      pending(transfers),
    ];
    const isHeld = session.heldAt !== null;
    const holds = within(callEvents).map(({ kind }) => kind);
    demand(
      holds.filter(kind => kind === 'held').length ===
        holds.filter(kind => kind === 'resumed').length + Number(isHeld),
      'the events do not tell of the holds',
    );
    demand(
      !isHeld || seated.some(({ kind }) => kind === 'agent'),
      'on hold with no agent',
    );
    demand(
      seated.every(({ kind, place }) =>
        place === 'aside'
          ? isHeld && kind !== 'customer'
          : !isHeld || kind !== 'agent',
      ),
      'someone is in the wrong place',
    );
    if (session.endedAt !== null) {
      demand(
        !seated.length &&
          !invited.length &&
          !transfer &&
          !within(ringing).length,
        'an ended session still holds someone',
      );
      continue;
    }
    demand(
      !transfer ||
        !session.requestId ||
        seated.some(({ userId }) => userId === session.requestId),
      'a transfer of a customer who has left',
    );
    demand(
      !within(participants).some(
        ({ kind, departure, userId }) =>
          kind !== 'agent' && departure === 'removed' && seatsOf(userId).length,
      ),
      'a removed guest is back',
    );
    const hasAgent = seated.some(({ kind }) => kind === 'agent');
    const awaitsSkill = transfer?.toSkillId && isQueued(session.requestId);
    demand(
      seated.length + invited.length + (transfer?.warm ?? 0) <= 6,
      'a seventh person',
    );
    demand(
      hasAgent || awaitsSkill,
      'a customer is left alone with nothing pending',
    );
    demand(
      seated.length > 1 ||
        awaitsSkill ||
        (session.state === 'connecting' && invited.length),
      'a session of one',
    );
    demand(
      !transfer ||
        awaitsSkill ||
        ringing.some(offer => offer.transferId === transfer.id),
      'a transfer that rings nobody',
    );
    demand(
      invited.every(
        ({ id, agentId }) =>
          !agentId || ringing.some(offer => offer.invitationId === id),
      ),
      'an invitation that rings nobody',
    );
  }
  for (const agent of agents) {
    const ready =
      agent.status === 'available' &&
      agent.socketId &&
      agent.responsive &&
      !ringing.some(offer => offer.agentId === agent.id);
    demand(
      agentSkills
        .filter(({ agentId }) => agentId === agent.id)
        .every(held => {
          const rank = ranks.find(
            ({ agentId, skillId }) =>
              agentId === held.agentId && skillId === held.skillId,
          );
          return ready
            ? rank?.readySince === agent.lastStatusAt &&
                rank.level === held.level
            : !rank;
        }),
      'ranked while not ready, or the reverse',
    );
    demand(seatsOf(agent.id).length <= 1, 'an agent in two calls');
    demand(
      (agent.status === 'busy') === (seatsOf(agent.id).length === 1),
      'Busy without a call, or the reverse',
    );
    demand(
      (agent.status === 'wrapup') === (agent.wrapUpEndsAt !== null),
      'a wrap-up without an end',
    );
    demand(
      agent.status === 'available' ||
        !ringing.some(offer => offer.agentId === agent.id),
      'rung while not Available',
    );
    demand(
      agent.status === 'offline' || agent.socketId || agent.offlineAt,
      'disconnected for ever',
    );
  }
  for (const stay of stays) {
    const { requestId } = stay;
    const [seat] = seatsOf(requestId);
    const isLatest = !stays.some(
      other => other.requestId === requestId && other.turn > stay.turn,
    );
    demand(isLatest || !isOpen(stay), 'two stays at once');
    demand(
      (stay.state === 'offered') ===
        (isLatest && ringing.some(offer => offer.requestId === requestId)),
      'offered without an offer, or the reverse',
    );
    demand(isOpen(stay) === (stay.expiresAt !== null), 'a wait without an end');
    demand(
      !seat ||
        !isOpen(stay) ||
        transfers.some(
          ({ sessionId, state, toSkillId }) =>
            sessionId === seat.sessionId && state === 'pending' && toSkillId,
        ),
      'queued while in a call',
    );
  }
  for (const visitor of visits) {
    const present = seatsOf(visitor.id).length > 0 || isQueued(visitor.id);
    demand(
      present === (visitor.ending === null),
      'a visit with no ending and nothing to wait for, or the reverse',
    );
  }
  const count = (...kinds) =>
    callEvents.filter(({ kind }) => kinds.includes(kind)).length;
  demand(
    count('queued') === stays.length &&
      count('answered', 'abandoned', 'expired', 'removed', 'withdrawn') ===
        stays.filter(stay => !isOpen(stay)).length &&
      count('joined') === participants.length &&
      count('left') === participants.length - seats.length &&
      count('transferred') ===
        transfers.filter(({ state }) => state === 'accepted').length &&
      count('ended') ===
        sessions.filter(({ endedAt }) => endedAt !== null).length,
    'the events do not tell what the rows do',
  );
  demand(
    callEvents.every(({ lastedMs }) => !(lastedMs < 0)),
    'a negative duration',
  );
  return broken;
}
