import dayjs from 'dayjs';
import { t } from 'i18next';
import * as z from 'zod/mini';
import { LinkedCustomer, type NewLink } from '../../../protocol/links';
import { tidyLine } from '../../../protocol/names';
import { readClock } from '../../utils/typedDates';
import { ANY, chosen } from '../form/any';

export const BLANK_LINK = {
  name: '',
  reference: '',
  callAddress: '',
  details: '',
  language: ANY,
  agentId: ANY,
  skillId: ANY,
  priority: '0',
  /** An appointment's, as `YYYY-MM-DD`. */
  day: ANY,
  time: '',
  lastsDays: '7',
};
export type LinkDraft = typeof BLANK_LINK;

/** Null unless every line is a label and a value, and no label comes twice. */
function readDetails(typed: string): Record<string, string> | null {
  const lines = typed.split('\n').map(tidyLine).filter(Boolean);
  const details = Object.fromEntries(
    lines.flatMap(line => {
      const [, label, value] = /^(.+?) ?[:：] ?(.+)$/.exec(line) ?? [];
      return label && value ? [[label, value]] : [];
    }),
  );
  return Object.keys(details).length === lines.length ? details : null;
}

function timeFault({ day, time }: LinkDraft, now: number): string | null {
  const clock = readClock(time);
  const start = dayjs(`${day}T${clock}`);
  if (!clock || clock === '24:00') {
    return t('form.timeInvalid', { ns: 'links' });
  }
  if (start.format('HH:mm') !== clock) {
    return t('form.timeSkipped', { ns: 'links' });
  }
  return start.isBefore(now, 'minute')
    ? t('form.timePassed', { ns: 'links' })
    : null;
}

export function linkFrom(draft: LinkDraft, now: number): NewLink {
  const { name, reference, callAddress, details, day, time } = draft;
  return {
    customer: {
      name,
      reference: tidyLine(reference),
      callAddress: callAddress.trim() || undefined,
      language: chosen(draft.language),
      details: (details.trim() && readDetails(details)) || undefined,
    },
    skillId: chosen(draft.skillId),
    agentId: chosen(draft.agentId),
    priority: Number(draft.priority),
    ...(day === ANY
      ? { expiresAt: +dayjs(now).add(Number(draft.lastsDays), 'day') }
      : { startsAt: +dayjs(`${day}T${readClock(time)}`) }),
  };
}

/** Checks a draft by the server's own rules, and what only the form has to read. */
export function linkDraftSchema(now: () => number): z.ZodMiniType {
  return z.custom<LinkDraft>().check(({ value: draft, issues }) => {
    const { customer } = linkFrom(draft, now());
    const faults = [
      ...(LinkedCustomer.safeParse(customer).error?.issues ?? []),
      {
        path: ['details'],
        message:
          !readDetails(draft.details) &&
          t('form.detailsInvalid', { ns: 'links' }),
      },
      { path: ['time'], message: draft.day !== ANY && timeFault(draft, now()) },
    ];
    for (const { path, message } of faults) {
      if (message) {
        issues.push({ code: 'custom', path, message, input: draft });
      }
    }
  });
}
