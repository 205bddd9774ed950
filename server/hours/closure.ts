import { LRUCache } from 'lru-cache';
import { Refusal } from '../../protocol/errors';
import type { Closure, OpeningHours } from '../../protocol/hours';
import type { OrgRow } from '../schema/tables/desk';
import { nextOpen } from './calendar';

const MINUTE = 60_000;

type Org = Pick<OrgRow, 'hours' | 'timeZone'>;
/** A skill's row, or any other that carries its `hours`. */
type Skill = { hours: string | null };

/** Hours turn on the minute, and a rush asks the same thing many times within one. */
const answers = new LRUCache<string, { opensAt: number | null }>({ max: 1000 });

export const parseHours = ({ hours }: Skill): OpeningHours | null =>
  JSON.parse(hours ?? 'null');

function hoursOf(org: Org, skill: Skill): OpeningHours {
  const common = parseHours(org);
  const own = parseHours(skill);
  if (!own) {
    return common!;
  }
  const inherited = own.openOnHolidays ? [] : common?.holidays ?? [];
  return { ...own, holidays: [...own.holidays, ...inherited] };
}

/** Undefined while the skill is open. */
export function closureOf(
  org: Org,
  skill: Skill,
  now: number,
): Closure | undefined {
  if (!org.hours && !skill.hours) {
    return undefined;
  }
  const minute = now - (now % MINUTE);
  const question = [minute, org.timeZone, org.hours, skill.hours].join();
  const answer = answers.get(question) ?? {
    opensAt: nextOpen(hoursOf(org, skill), org.timeZone, minute),
  };
  answers.set(question, answer);
  return answer.opensAt === minute ? undefined : answer;
}

export function assertOpen(org: Org, skill: Skill, now: number): void {
  if (closureOf(org, skill, now)) {
    throw new Refusal('closed');
  }
}
