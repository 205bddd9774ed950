import type { TFunction } from 'i18next';
import { formatDuration } from '../../../client/duration';
import { Outcome } from '../../../protocol/records';
import type { Figures } from '../../../protocol/reports';

export type Figure = { label: string; of: (row: Figures) => string };
type Translate = TFunction<['reports', 'records']>;

export const GROUPS = ['calls', 'times', 'outcomes'] as const;
export type Group = (typeof GROUPS)[number];

export const countText = (count: number): string => count.toLocaleString('en');

export const durationText = (ms: number | null, t: Translate): string =>
  ms === null ? t('none') : formatDuration(Math.round(ms / 1000));

/** What a report shows of a queue or of an agent. Each group fits a tablet's width. */
export function figuresFor(
  subject: 'queue' | 'agent',
  t: Translate,
): Record<Group, Figure[]> {
  const texts = {
    offered: row => countText(row.offered),
    answered: row => countText(row.answered),
    prompt: ({ answeredWithin20s, offered }) =>
      offered
        ? t('percent', {
            percent: Math.round((100 * answeredWithin20s) / offered),
          })
        : t('none'),
    missed: row => countText(row.missed),
    abandoned: row => countText(row.abandoned),
    unanswered: row => countText(row.expired + row.removed),
    deferred: row => countText(row.deferred),
    calledBack: row => countText(row.calledBack),
    wait: row => durationText(row.averageWaitMs, t),
    talk: row => durationText(row.averageTalkMs, t),
    hold: row => durationText(row.averageHoldMs, t),
    wrapUp: row => durationText(row.averageWrapUpMs, t),
    handled: row => countText(row.handled),
    transfers: row => countText(row.transfers),
    rating: ({ averageRating, ratings }) =>
      averageRating === null
        ? t('none')
        : t('rating', {
            rating: averageRating.toFixed(1),
            ratings: countText(ratings),
          }),
  } satisfies Record<string, Figure['of']>;
  const named = (...names: (keyof typeof texts)[]): Figure[] =>
    names.map(name => ({ label: t(`figures.${name}`), of: texts[name] }));

  return {
    calls: [
      ...named('offered', 'answered', 'prompt'),
      ...(subject === 'agent'
        ? named('missed')
        : named('abandoned', 'unanswered', 'deferred')),
      ...named('calledBack'),
    ],
    times: named('wait', 'talk', 'hold', 'wrapUp'),
    outcomes: [
      ...named('handled'),
      ...Outcome.options.map(outcome => ({
        label: t(`records:outcome.${outcome}`),
        of: (row: Figures) => countText(row.outcomes[outcome]),
      })),
      ...named('transfers', 'rating'),
    ],
  };
}
