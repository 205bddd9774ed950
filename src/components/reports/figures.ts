import type { TFunction } from 'i18next';
import { formatDuration } from '../../../client/duration';
import { Outcome } from '../../../protocol/records';
import type { Figures } from '../../../protocol/reports';

export type Figure = { label: string; of: (figures: Figures) => string };
type Translate = TFunction<['reports', 'records']>;

export const durationText = (ms: number | null, t: Translate): string =>
  ms === null ? t('none') : formatDuration(Math.round(ms / 1000));

/** What a report shows of a queue or of an agent, in order. */
export function figuresFor(subject: 'queue' | 'agent', t: Translate): Figure[] {
  const count = (value: number): string => value.toLocaleString('en');
  const shown = {
    offered: row => count(row.offered),
    answered: row => count(row.answered),
    prompt: ({ answeredWithin20s, offered }) =>
      offered
        ? t('percent', {
            percent: Math.round((100 * answeredWithin20s) / offered),
          })
        : t('none'),
    missed: row => count(row.missed),
    abandoned: row => count(row.abandoned),
    unanswered: row => count(row.expired + row.removed),
    deferred: row => count(row.deferred),
    calledBack: row => count(row.calledBack),
    handled: row => count(row.handled),
    wait: row => durationText(row.averageWaitMs, t),
    talk: row => durationText(row.averageTalkMs, t),
    hold: row => durationText(row.averageHoldMs, t),
    wrapUp: row => durationText(row.averageWrapUpMs, t),
    transfers: row => count(row.transfers),
    rating: ({ averageRating, ratings }) =>
      averageRating === null
        ? t('none')
        : t('rating', {
            rating: averageRating.toFixed(1),
            ratings: count(ratings),
          }),
  } satisfies Record<string, Figure['of']>;
  const leftOut =
    subject === 'agent' ? ['abandoned', 'unanswered', 'deferred'] : ['missed'];
  return [
    ...(Object.keys(shown) as (keyof typeof shown)[])
      .filter(name => !leftOut.includes(name))
      .map(name => ({ label: t(`figures.${name}`), of: shown[name] })),
    ...Outcome.options.map(outcome => ({
      label: t(`records:outcome.${outcome}`),
      of: (row: Figures) => count(row.outcomes[outcome]),
    })),
  ];
}
