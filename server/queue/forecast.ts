import type { WaitRange } from '../../protocol/queue';

const MINUTE = 60_000;
const RING_MS = 5000;
const FEWEST_CALLS = 10;
/** The share of playings that may end before the range, and as many after it. */
const TAIL = 0.1;
/** A large team evens out its own luck, and so needs fewer playings. */
const PLAYINGS = { fewest: 20, most: 100, timesAgents: 2000 };

/** What recent calls were like. Lengths are in milliseconds. */
export type Recent = {
  /** By skill. */
  talks: Map<string, number[]>;
  wrapUps: number[];
  /** How long callers wait in all, for each one who gives up. */
  patience: number;
};
export type Worker = {
  skillIds: string[];
  status: 'available' | 'busy' | 'wrapup';
  forMs: number;
};
/** `leftMs` is the time until their wait expires. */
export type Waiter = { skillId: string; leftMs: number };

type Random = () => number;
/** Draws how long one agent will take, in milliseconds. */
type Habits = {
  skillIds: string[];
  untilFree(): number;
  handle(skillId: string): number;
};
type Turn = { at: number; agent: Habits };

/** The same queue always gets the same forecast, so that a range does not flicker. */
export function seededRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

function draw(lengths: number[], random: Random): number {
  return lengths[Math.floor(random() * lengths.length)] ?? 0;
}

/** How much longer something may last, by the lengths that outlasted it so far. */
function remainders(lengths: number[], forMs: number): number[] {
  const longer = lengths.filter(length => length > forMs);
  return longer.length > 0 ? longer.map(length => length - forMs) : lengths;
}

function habitsOf(
  { skillIds, status, forMs }: Worker,
  { talks, wrapUps }: Recent,
  random: Random,
): Habits {
  const own = skillIds.flatMap(id => talks.get(id) ?? []);
  const ahead = {
    available: [],
    busy: [remainders(own, forMs), wrapUps],
    wrapup: [remainders(wrapUps, forMs)],
  }[status];
  return {
    skillIds,
    untilFree: () =>
      ahead.reduce((sum, lengths) => sum + draw(lengths, random), 0),
    handle: skillId =>
      draw(talks.get(skillId) ?? own, random) + draw(wrapUps, random),
  };
}

/** Keeps `turns` in order, the soonest last. */
function schedule(turns: Turn[], freeAt: number, agent: Habits): void {
  const at = freeAt + RING_MS;
  let low = 0;
  for (let high = turns.length; low < high; ) {
    const middle = Math.floor((low + high) / 2);
    if (turns[middle]!.at > at) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  turns.splice(low, 0, { at, agent });
}

/** Plays the queue out once. `lines` holds each skill's places in it, and `onTurn` says whether that caller is still there. */
function play(
  agents: Habits[],
  lines: Map<string, number[]>,
  untilMs: number,
  onTurn: (place: number, at: number) => boolean,
): void {
  const served = new Map<string, number>();
  const headOf = (skillId: string): number =>
    lines.get(skillId)?.[served.get(skillId) ?? 0] ?? Infinity;
  const turns: Turn[] = [];
  agents.forEach(agent => schedule(turns, agent.untilFree(), agent));
  for (let turn = turns.pop(); turn && turn.at < untilMs; turn = turns.pop()) {
    const { at, agent } = turn;
    const skillId = agent.skillIds.reduce((a, b) =>
      headOf(a) < headOf(b) ? a : b,
    );
    const place = headOf(skillId);
    if (place < Infinity) {
      served.set(skillId, (served.get(skillId) ?? 0) + 1);
      if (onTurn(place, at)) {
        schedule(turns, at + agent.handle(skillId), agent);
      } else {
        turns.push(turn);
      }
    }
  }
}

function rangeOf(
  waits: number[],
  playings: number,
  leftMs: number,
): WaitRange | undefined {
  if (waits.length <= playings / 2) {
    return undefined;
  }
  waits.sort((a, b) => a - b);
  const minutesAt = (share: number): number =>
    (waits[Math.floor(share * playings)] ?? leftMs) / MINUTE;
  return {
    fromMinutes: Math.floor(minutesAt(TAIL)),
    toMinutes: Math.ceil(minutesAt(1 - TAIL)),
  };
}

/**
 * Each caller's wait, by playing the queue out many times with lengths drawn from recent calls.
 * There is none for a skill with too few of those, or for a wait that will probably expire first.
 * No playing looks past the queue's expiry, so a long queue costs little more than a short one.
 */
export function forecastWaits(
  queue: Waiter[],
  agents: Worker[],
  recent: Recent,
): (WaitRange | undefined)[] {
  const isKnown = (skillId: string): boolean =>
    (recent.talks.get(skillId)?.length ?? 0) >= FEWEST_CALLS;
  const lines = new Map<string, number[]>();
  let untilMs = 0;
  queue.forEach(({ skillId, leftMs }, index) => {
    const line = lines.get(skillId) ?? [];
    line.push(index);
    lines.set(skillId, line);
    untilMs = Math.max(untilMs, leftMs);
  });
  const random = seededRandom(1_234_567);
  const team = agents
    .filter(({ skillIds }) => skillIds.some(isKnown))
    .map(agent => habitsOf(agent, recent, random));
  const playings = Math.min(
    PLAYINGS.most,
    Math.max(PLAYINGS.fewest, Math.floor(PLAYINGS.timesAgents / team.length)),
  );
  const waits: number[][] = [];
  // Each caller is told of their wait if they stay, but may have left as far as those behind them go.
  function onTurn(place: number, at: number): boolean {
    if (at >= queue[place]!.leftMs) {
      return false;
    }
    (waits[place] ??= []).push(at);
    return random() < Math.exp(-at / recent.patience);
  }
  for (let playing = 0; playing < playings; playing += 1) {
    play(team, lines, untilMs, onTurn);
  }
  return queue.map(({ skillId, leftMs }, index) =>
    isKnown(skillId)
      ? rangeOf(waits[index] ?? [], playings, leftMs)
      : undefined,
  );
}
