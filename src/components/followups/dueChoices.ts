import dayjs from 'dayjs';
import type { Option } from '../kit/Picker';

// A due time is chosen as a day and a time of day, in the device's zone. Each option's value is a whole moment.

const DAYS_AHEAD = 92;
const STEP_MINUTES = 30;

export function tomorrow(now: number): number {
  const day = dayjs(now).add(1, 'day').startOf('minute');
  return day.subtract(day.minute() % STEP_MINUTES, 'minute').valueOf();
}

function optionsOf(
  moments: number[],
  chosen: number,
  format: string,
): Option<string>[] {
  return [...new Set([...moments, chosen])]
    .sort((a, b) => a - b)
    .map(at => ({ value: String(at), label: dayjs(at).format(format) }));
}

/** The chosen time of day, on each day from today. */
export function dayChoices(chosen: number, now: number): Option<string>[] {
  const today = dayjs(now).startOf('day');
  const ahead = Math.round(
    dayjs(chosen).startOf('day').diff(today, 'day', true),
  );
  const days = Array.from({ length: DAYS_AHEAD }, (_, day) =>
    dayjs(chosen)
      .add(day - ahead, 'day')
      .valueOf(),
  );
  return optionsOf(days, chosen, 'ddd D MMM');
}

/** Each half hour of the chosen day. */
export function timeChoices(chosen: number): Option<string>[] {
  const day = dayjs(chosen).startOf('day');
  const times = Array.from({ length: (24 * 60) / STEP_MINUTES }, (_, step) =>
    day.minute(step * STEP_MINUTES).valueOf(),
  );
  return optionsOf(times, chosen, 'HH:mm');
}
