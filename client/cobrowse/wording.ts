import type { cobrowse } from '../../locales/en/customer/cobrowse';
import { Failure, type Viewing } from '../../protocol/cobrowse';
import type { ViewerOptions } from '../../protocol/cobrowse/mirror';
import type { ErrorCode } from '../../protocol/errors';
import type { Seat } from '../../protocol/events';
import { placeOf } from '../../protocol/hold';
import { mayReceive } from '../../protocol/places';
import type { Participant } from '../../protocol/sessions';
import { namesOf } from '../names';
import { siteName } from './addressBar';
import type { CobrowseView } from './view';

export type Words = {
  t(key: keyof typeof cobrowse, values?: Record<string, string>): string;
  refusal(code: ErrorCode): string;
};

export type Tone = 'neutral' | 'good' | 'warning' | 'danger';
type Remark = { text: string; tone: Tone };

export type Cover = {
  /** `question` asks the customer to agree, and `declined` follows their refusal. */
  kind: 'failed' | 'private' | 'waiting' | 'question' | 'declined';
  title: string;
  hint: string;
};

/** Everything that a panel says, so that both panels say the same. */
export type Wording = {
  leader: string;
  /** For the leader: everyone else, and how their screen is doing. */
  followers: (Remark & { person: Participant })[];
  /** For a customer whose own page is shared: who can see it. */
  seenBy: string | null;
  /** Drawn in place of the page. */
  cover: Cover | null;
  notice: Remark | null;
  /** For an agent: a site to allow or not. */
  question: { url: string; text: string } | null;
};

/** The call as one person's panel speaks of it. `host` is missing if they are the host. */
type Company = {
  others: Participant[];
  host?: Participant;
  leaderName: string;
};

const isFailure = (viewing: Viewing | undefined): viewing is Failure =>
  Failure.safeParse(viewing).success;

function followerRemark(
  { t }: Words,
  { displayName: name, connected }: Participant,
  viewing: Viewing = 'loading',
): Remark {
  if (!connected) {
    return { text: t('viewer-disconnected', { name }), tone: 'warning' };
  }
  if (isFailure(viewing)) {
    return { text: t('viewer-failed', { name }), tone: 'danger' };
  }
  const tones = {
    following: 'good',
    loading: 'neutral',
    away: 'warning',
  } as const;
  return { text: t(`viewer-${viewing}`, { name }), tone: tones[viewing] };
}

function incidentRemark(
  { t, refusal }: Words,
  { incident, hosts, leading }: CobrowseView,
  { host, leaderName }: Company,
): Remark | null {
  if (!incident || 'refusal' in incident) {
    return incident && { text: refusal(incident.refusal), tone: 'danger' };
  }
  const { happening } = incident;
  const name = host?.displayName ?? t('someone');
  switch (happening) {
    case 'applied':
      return null;
    case 'highlighted':
      return hosts
        ? { text: t('askedToPress', { name: leaderName }), tone: 'neutral' }
        : { text: t('onlyHostPresses', { name }), tone: 'neutral' };
    case 'masked':
      return leading
        ? { text: t('onlyHostTypes', { name }), tone: 'neutral' }
        : null;
    case 'file_picker':
      return {
        text: t(hosts ? 'chooseFile' : 'host-file_picker', { name }),
        tone: 'neutral',
      };
    case 'dialog':
    case 'download':
      return hosts
        ? null
        : { text: t(`host-${happening}`, { name }), tone: 'neutral' };
    default:
      return { text: t(`obstacle-${happening}`), tone: 'warning' };
  }
}

/** What is worth saying about the page, most pressing first. */
function remarksOn(
  { t }: Words,
  { shared, leading, hosts, unmirrored }: CobrowseView,
  { host }: Company,
): Remark[] {
  const remarks: Remark[] = [];
  if (host && !host.connected) {
    const text = t('hostReconnecting', { name: host.displayName });
    remarks.push({ text, tone: 'warning' });
  }
  if (leading && shared?.request) {
    const { url, declined } = shared.request;
    const text = t(declined ? 'declined' : 'awaiting', { site: siteName(url) });
    remarks.push({ text, tone: declined ? 'warning' : 'neutral' });
  }
  if (hosts && shared?.paused) {
    remarks.push({ text: t('privateOwn'), tone: 'neutral' });
  }
  if (shared?.reopened) {
    remarks.push({ text: t('reopened'), tone: 'warning' });
  }
  if (unmirrored.length > 0) {
    remarks.push({ text: t('partlyMirrored'), tone: 'neutral' });
  }
  return remarks;
}

function coverOf(
  { t }: Words,
  { shared, hosts, viewing, viewers }: CobrowseView,
  { host, others }: Company,
): Cover | null {
  if (!shared) {
    return null;
  }
  if (!shared.hostId) {
    return { kind: 'waiting', title: t('noHost'), hint: t('noHostHint') };
  }
  const name = host?.displayName ?? t('someone');
  const site = siteName(shared.url);
  const isOwn = shared.hosting !== null;
  if (shared.consent === 'asked' && isOwn) {
    const title = t(shared.home === 'tab' ? 'consentTab' : 'consentSite', {
      site,
    });
    return {
      kind: 'question',
      title,
      hint: t('consentHint', { names: namesOf(others) }),
    };
  }
  if (shared.consent === 'asked') {
    return {
      kind: 'waiting',
      title: t('consentAwaited', { name }),
      hint: t('consentAwaitedHint', { site }),
    };
  }
  if (shared.consent === 'declined') {
    return {
      kind: 'declined',
      title: t(isOwn ? 'consentDeclinedOwn' : 'consentDeclined', { name }),
      hint: site,
    };
  }
  const atHost = hosts ? viewing : viewers[shared.hostId];
  if (isFailure(atHost)) {
    return { kind: 'failed', title: t('failed'), hint: t(`failure-${atHost}`) };
  }
  if (shared.paused && !hosts) {
    return {
      kind: 'private',
      title: t('privateOther', { name }),
      hint: t('privateHint'),
    };
  }
  return atHost === 'away' && viewing === 'loading'
    ? { kind: 'waiting', title: t('hostAway', { name }), hint: site }
    : null;
}

export function wordingOf(
  words: Words,
  view: CobrowseView,
  seat: Seat,
): Wording {
  const { id: selfId, session } = seat;
  const { t } = words;
  const { shared, leading, hosts, viewers } = view;
  const others = session.participants.filter(({ id }) => id !== selfId);
  const name =
    others.find(({ id }) => id === shared?.leaderId)?.displayName ??
    t('someone');
  const host = others.find(({ id }) => id === shared?.hostId);
  const company = { others, host, leaderName: name };
  const isAgent = session.participants.some(
    ({ id, kind }) => id === selfId && kind === 'agent',
  );
  const isHeld = placeOf(seat) === 'aside' || host?.place === 'aside';
  const cover: Cover | null = isHeld
    ? { kind: 'private', title: t('held'), hint: t('heldHint') }
    : coverOf(words, view, company);
  const watchers = others.filter(each => mayReceive(each, 'live', 'main'));
  const unwatched = session.hold ? 'seenAfterHold' : 'seenByNext';
  const remarks = cover ? [] : remarksOn(words, view, company);
  const request = isAgent && !shared?.request?.declined && shared?.request;
  const isShared = hosts && shared?.home !== 'agent';
  return {
    leader: leading ? t('youLead') : t('leads', { name }),
    followers: (leading && !isHeld ? watchers : []).map(person => ({
      person,
      ...(shared?.consent === 'asked' || shared?.consent === 'declined'
        ? {
            text: t('viewer-waiting', { name: person.displayName }),
            tone: 'neutral',
          }
        : followerRemark(words, person, viewers[person.id])),
    })),
    seenBy: isShared
      ? t(watchers.length > 0 ? 'seenBy' : unwatched, {
          names: namesOf(watchers),
        })
      : null,
    cover,
    notice:
      incidentRemark(words, view, company) ??
      remarks.find(({ text }) => !view.dismissed.includes(text)) ??
      null,
    question: request
      ? {
          url: request.url,
          text: t('requested', { name, site: siteName(request.url) }),
        }
      : null,
  };
}

/** The words that a mirror draws in place of what it cannot show. */
export function mirrorLabels({ t }: Pick<Words, 't'>): ViewerOptions['labels'] {
  return {
    frame: t('placeholder-frame'),
    video: t('placeholder-video'),
    drawing: t('placeholder-drawing'),
    masked: t('placeholder-masked'),
  };
}
