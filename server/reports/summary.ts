import { DateTime } from 'luxon';
import type { Report } from '../../protocol/reports';
import type { Db } from '../base/db/open';
import { inTurn, type Range, slicesOf } from './range';
import {
  HALF_DAY_MS,
  HOUR_MS,
  sumEvents,
  sumHours,
  sumRecords,
  sumWrapUps,
} from './sums';
import { Tally } from './tally';

/** Or half a day's, if that is more. */
const SLICE_CALLS = 5000;

/** A map that makes what it lacks. */
class FillingMap<Key, Value> extends Map<Key, Value> {
  constructor(private readonly make: (key: Key) => Value) {
    super();
  }

  of(key: Key): Value {
    return this.get(key) ?? this.set(key, this.make(key)).get(key)!;
  }
}

type Tallies = {
  total: Tally;
  skills: Map<string | null, Tally>;
  agents: Map<string | null, Tally>;
  hours: Tally[];
};

async function tallyRange(db: Db, range: Range): Promise<Tallies> {
  const local = (at: number): DateTime =>
    DateTime.fromMillis(at, { zone: range.timeZone });
  const total = new Tally();
  const skills = new FillingMap<string | null, Tally>(() => new Tally());
  const agents = new FillingMap<string | null, Tally>(() => new Tally());
  const hours = Array.from({ length: 24 }, () => new Tally());
  // In some zones an hour begins at half past.
  const offset = local(range.end).offset * 60_000;
  const hourAt = new FillingMap(
    (hour: number) => hours[local(hour * HOUR_MS - offset).hour]!,
  );
  const talliesOf = (
    sum: Record<'skillId' | 'agentId', string | null>,
  ): Tally[] => [total, skills.of(sum.skillId), agents.of(sum.agentId)];

  const slices = slicesOf(db, range, SLICE_CALLS, HALF_DAY_MS);
  for await (const { orgId, start, end } of slices) {
    for (const sum of await inTurn(() => sumEvents(db, orgId, start, end))) {
      talliesOf(sum).forEach(tally => tally.addEvents(sum));
    }
    for (const sum of await inTurn(() => sumRecords(db, orgId, start, end))) {
      talliesOf(sum).forEach(tally => tally.addRecords(sum));
    }
    for (const sum of await inTurn(() => sumWrapUps(db, orgId, start, end))) {
      talliesOf(sum).forEach(tally => tally.addWrapUps(sum));
    }
    for (const sum of await inTurn(() =>
      sumHours(db, orgId, start, end, offset),
    )) {
      hourAt.of(sum.hour).addEvents(sum);
    }
  }
  return { total, skills, agents, hours };
}

export async function summarise(db: Db, range: Range): Promise<Report> {
  const { total, skills, agents, hours } = await tallyRange(db, range);
  const namedSkills = await db
    .selectFrom('skills')
    .select(['id', 'name'])
    .where('orgId', '=', range.orgId)
    .orderBy('nameKey')
    .execute();
  const namedAgents = await db
    .selectFrom('agents')
    .select(['id', 'displayName as name'])
    .where('orgId', '=', range.orgId)
    .orderBy('nameKey')
    .execute();
  const skillNames = new Map<string | null, string>(
    namedSkills.map(({ id, name }) => [id, name]),
  );
  return {
    timeZone: range.timeZone,
    total: total.figures(),
    skills: [...new Set([...skillNames.keys(), ...skills.keys()])].flatMap(
      id => {
        const figures = skills.get(id)?.figures();
        return figures
          ? [{ id, name: skillNames.get(id) ?? null, ...figures }]
          : [];
      },
    ),
    agents: namedAgents.flatMap(agent => {
      const figures = agents.get(agent.id)?.figures();
      // A queue offers a call once, and an agent is offered it with each ring.
      return figures
        ? [{ ...agent, ...figures, offered: figures.answered + figures.missed }]
        : [];
    }),
    hours: hours.map(tally => {
      const { offered, answered, averageWaitMs } = tally.figures();
      return { offered, answered, averageWaitMs };
    }),
  };
}
