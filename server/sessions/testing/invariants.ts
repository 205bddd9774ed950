import type { Db } from '../../base/db/open';

const TABLES = [
  'agents',
  'visitors',
  'requests',
  'sessions',
  'participants',
  'offers',
  'invitations',
  'transfers',
  'agentSkills',
  'ranks',
] as const;

/** What must hold after every command, as a list of whatever does not. */
export async function brokenInvariants(db: Db) {
  const [
    agents,
    visitors,
    requests,
    sessions,
    participants,
    offers,
    invitations,
    transfers,
    agentSkills,
    ranks,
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
  const isQueued = id =>
    requests.some(
      request =>
        request.id === id && ['waiting', 'offered'].includes(request.state),
    );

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
  for (const request of requests) {
    const [seat] = seatsOf(request.id);
    demand(
      (request.state === 'offered') ===
        ringing.some(offer => offer.requestId === request.id),
      'offered without an offer, or the reverse',
    );
    demand(
      isQueued(request.id) === (request.expiresAt !== null),
      'a wait without an end',
    );
    demand(
      !seat ||
        !isQueued(request.id) ||
        transfers.some(
          ({ sessionId, state, toSkillId }) =>
            sessionId === seat.sessionId && state === 'pending' && toSkillId,
        ),
      'queued while in a call',
    );
  }
  for (const visitor of visitors) {
    const present = seatsOf(visitor.id).length > 0 || isQueued(visitor.id);
    demand(
      present === (visitor.ending === null),
      'a visit with no ending and nothing to wait for, or the reverse',
    );
  }
  return broken;
}
