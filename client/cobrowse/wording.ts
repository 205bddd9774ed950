import type { cobrowse } from '../../locales/en/customer/cobrowse';
import { Failure, type Viewing } from '../../protocol/cobrowse';
import { siteOf } from '../../protocol/cobrowsePlace';
import type { ErrorCode } from '../../protocol/errors';
import type { Seat } from '../../protocol/events';
import type { Participant } from '../../protocol/sessions';
import type { CobrowseView } from './cobrowsing';

export type Words = {
  t(key: keyof typeof cobrowse, values?: Record<string, string>): string;
  refusal(code: ErrorCode): string;
};

export type Tone = 'neutral' | 'good' | 'warning' | 'danger';
export type Line = { text: string; tone: Tone };

/** Everything that a panel says, so that both panels say the same. */
export type Wording = {
  leader: string;
  /** For the leader: everyone else, and how their page is doing. */
  followers: (Line & { person: Participant })[];
  /** Drawn in place of the page. */
  cover: { kind: 'failed' | 'private'; title: string; hint: string } | null;
  notice: Line | null;
  /** For an agent: a site to allow or not. */
  question: { url: string; text: string } | null;
};

const isFailure = (viewing: Viewing | undefined): viewing is Failure =>
  Failure.safeParse(viewing).success;

const hostOf = (url: string): string =>
  siteOf(url)?.slice('https://'.length) ?? url;

function followerLine(
  { t }: Words,
  { displayName: name, connected }: Participant,
  viewing: Viewing = 'loading',
): Line {
  if (!connected) {
    return { text: t('viewer-disconnected', { name }), tone: 'warning' };
  }
  if (isFailure(viewing)) {
    return { text: t('viewer-failed', { name }), tone: 'danger' };
  }
  const tones = {
    following: 'good',
    loading: 'neutral',
    elsewhere: 'warning',
    away: 'warning',
  } as const;
  return { text: t(`viewer-${viewing}`, { name }), tone: tones[viewing] };
}

/** The one thing most worth saying about the page. */
function noticeOf(
  { t, refusal }: Words,
  { shared, hitch, leading, viewing, viewers, hasPassword }: CobrowseView,
  others: Participant[],
): Line | null {
  if (hitch) {
    return 'refusal' in hitch
      ? { text: refusal(hitch.refusal), tone: 'danger' }
      : { text: t(`obstacle-${hitch.obstacle}`), tone: 'warning' };
  }
  if (isFailure(viewing) || (shared?.paused && !leading)) {
    return null;
  }
  if (leading && shared?.request) {
    const { url, declined } = shared.request;
    const text = t(declined ? 'declined' : 'awaiting', { site: hostOf(url) });
    return { text, tone: declined ? 'warning' : 'neutral' };
  }
  if (shared?.paused) {
    return { text: t('privateOwn'), tone: 'neutral' };
  }
  for (const { id, displayName: name } of leading ? others : []) {
    const theirs = viewers[id];
    if (isFailure(theirs)) {
      const reason = t(`failure-${theirs}`);
      return { text: t('viewerFailure', { name, reason }), tone: 'danger' };
    }
  }
  return hasPassword ? { text: t('password'), tone: 'neutral' } : null;
}

function coverOf(
  { t }: Words,
  { shared, leading, viewing }: CobrowseView,
  name: string,
): Wording['cover'] {
  if (shared?.paused && !leading) {
    const title = t('privateOther', { name });
    return { kind: 'private', title, hint: t('privateHint') };
  }
  return isFailure(viewing)
    ? { kind: 'failed', title: t('failed'), hint: t(`failure-${viewing}`) }
    : null;
}

export function wordingOf(
  words: Words,
  view: CobrowseView,
  { id: selfId, session }: Seat,
): Wording {
  const { t } = words;
  const { shared, leading, viewers } = view;
  const others = session.participants.filter(({ id }) => id !== selfId);
  const name =
    others.find(({ id }) => id === shared?.leaderId)?.displayName ??
    t('someone');
  const isAgent = session.participants.some(
    ({ id, kind }) => id === selfId && kind === 'agent',
  );
  const notice = noticeOf(words, view, others);
  const request = isAgent && !shared?.request?.declined && shared?.request;
  return {
    leader: leading ? t('youLead') : t('leads', { name }),
    followers: (leading ? others : []).map(person => ({
      person,
      ...followerLine(words, person, viewers[person.id]),
    })),
    cover: coverOf(words, view, name),
    notice: notice?.text === view.dismissed ? null : notice,
    question: request
      ? {
          url: request.url,
          text: t('requested', { name, site: hostOf(request.url) }),
        }
      : null,
  };
}
