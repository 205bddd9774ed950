import { close } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useContext, useEffect, useLayoutEffect, useRef } from 'preact/hooks';
import { Cobrowsing } from '../../client/cobrowse/cobrowsing';
import { wordingOf } from '../../client/cobrowse/wording';
import { CallSpotlight } from '../../client/spotlight';
import { isPermitted, viewportOwner } from '../../protocol/cobrowse';
import { ownTab } from '../embedded/tab';
import type { PanelProps } from '../panels/contract';
import { useCallStore } from '../panels/useCallStore';
import { Icon } from '../ui/Icon';
import { UnsentStopIn } from '../visit/unsentStop';
import { AddressBar } from './AddressBar';
import { LeadBar } from './LeadBar';
import { PageCover } from './PageCover';
import { PageFrame } from './PageFrame';
import { SharingSign } from './SharingSign';
import { t, words } from './strings';
import './cobrowse.css';

export function CobrowsePanel({
  connection,
  seat,
  open,
  show,
  hide,
  setOffered,
  notify,
}: PanelProps): JSX.Element | null {
  const unsentStopIn = useContext(UnsentStopIn);
  const cobrowsing = useCallStore(
    () =>
      new Cobrowsing(connection, seat, {
        ownTab,
        unsentStop: unsentStopIn(seat.session.id),
      }),
  );
  const { cue } = useCallStore(
    () => new CallSpotlight(connection, seat, 'page'),
  ).state;
  const { sharedTab } = cobrowsing;
  const { shared, progress } = cobrowsing.state;
  const wording = wordingOf(words, cobrowsing.state, seat);
  const { cover, notice, seenBy } = wording;
  const started = shared !== null;
  // The customer's own tab is behind this panel, and a refusal leaves nothing to look at.
  const isIdle = !started || !!sharedTab || cover?.kind === 'declined';
  const everStarted = useRef(false);

  useLayoutEffect(() => cobrowsing.setVisible(open), [cobrowsing, open]);
  useEffect(() => {
    if (isIdle) {
      hide();
    } else if (cue !== null) {
      show();
    }
  }, [cue, isIdle, show, hide]);
  useEffect(() => {
    setOffered(started);
    // A new start takes the last notice down, since it is no longer true.
    if (everStarted.current) {
      notify(started ? '' : t('stopped'));
    }
    everStarted.current ||= started;
  }, [started, setOffered, notify]);
  useEffect(() => {
    if (seenBy) {
      sharedTab?.sign(seenBy, () => cobrowsing.stop());
    }
  }, [cobrowsing, sharedTab, seenBy]);
  const noticeForTab = sharedTab && notice?.text;
  useEffect(() => {
    if (noticeForTab) {
      notify(noticeForTab);
    }
  }, [noticeForTab, notify]);

  if (!shared) {
    return null;
  }
  const answer = (agree: boolean): Promise<boolean> =>
    cobrowsing.command('cobrowse.consent', { load: shared.load, agree });

  return (
    <>
      <AddressBar cobrowsing={cobrowsing} />
      <PageFrame
        cobrowsing={cobrowsing}
        viewport={shared.viewport}
        ownsViewport={viewportOwner(seat.session.participants)?.id === seat.id}
        covered={!!cover}
      >
        {cover && <PageCover cover={cover} onAnswer={answer} />}
        {sharedTab && !cover && <p class="cobrowse-cover">{t('sharingTab')}</p>}
        {progress !== null && !cover && (
          <progress aria-label={t('loading')} value={progress} />
        )}
        {notice && (
          <div class={`cobrowse-notice ${notice.tone}`} role="status">
            <p>{notice.text}</p>
            <button
              class="icon-button"
              aria-label={t('dismiss')}
              onClick={() => cobrowsing.dismiss(notice.text)}
            >
              <Icon src={close} />
            </button>
          </div>
        )}
      </PageFrame>
      {isPermitted(shared) && (
        <LeadBar cobrowsing={cobrowsing} seat={seat} wording={wording} />
      )}
      {/* Seen whichever panel is open, since the page is shared all the while. */}
      {seenBy && !sharedTab && !open && (
        <SharingSign text={seenBy} onStop={() => cobrowsing.stop()} />
      )}
    </>
  );
}
