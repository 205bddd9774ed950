import { close, cloudOfflineOutline, eyeOffOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect, useLayoutEffect, useRef } from 'preact/hooks';
import { Cobrowsing } from '../../client/cobrowse/cobrowsing';
import { wordingOf } from '../../client/cobrowse/wording';
import { CallSpotlight } from '../../client/spotlight';
import { viewportOwner } from '../../protocol/cobrowse';
import type { PanelProps } from '../panels/contract';
import { useCallStore } from '../panels/useCallStore';
import { Icon } from '../ui/Icon';
import { AddressBar } from './AddressBar';
import { PageFrame } from './PageFrame';
import { t, words } from './words';
import './cobrowse.css';

const coverIcons = { failed: cloudOfflineOutline, private: eyeOffOutline };

export function CobrowsePanel({
  connection,
  seat,
  open,
  show,
  hide,
  setOffered,
  notify,
}: PanelProps): JSX.Element | null {
  const cobrowsing = useCallStore(() => new Cobrowsing(connection, seat));
  const { shared, leading, progress } = cobrowsing.state;
  const { cue } = useCallStore(
    () => new CallSpotlight(connection, seat, 'page'),
  ).state;
  const started = shared !== null;
  const wasStarted = useRef(false);

  useLayoutEffect(() => cobrowsing.page.setVisible(open), [cobrowsing, open]);
  useEffect(() => {
    if (cue !== null) {
      show();
    }
  }, [cue, show]);
  useEffect(() => {
    setOffered(started);
    if (!started && wasStarted.current) {
      hide();
      notify(t('stopped'));
    }
    wasStarted.current = started;
  }, [started, hide, setOffered, notify]);

  if (!shared) {
    return null;
  }
  const { participants } = seat.session;
  const wording = wordingOf(words, cobrowsing.state, seat);
  const { cover, notice, followers } = wording;
  const agent = participants.find(({ kind }) => kind === 'agent');
  const nextLeader = leading ? agent?.id : seat.id;
  const follower =
    followers.find(({ tone }) => tone !== 'good') ?? followers[0];

  return (
    <>
      <AddressBar cobrowsing={cobrowsing} shared={shared} leading={leading} />
      <PageFrame
        cobrowsing={cobrowsing}
        viewport={shared.viewport}
        ownsViewport={viewportOwner(participants)?.id === seat.id}
        covered={!!cover}
      >
        {cover && (
          <div class="cobrowse-cover" role="alert">
            <Icon src={coverIcons[cover.kind]} />
            <strong>{cover.title}</strong>
            <p>{cover.hint}</p>
          </div>
        )}
        {progress !== null && (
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
      <div class="cobrowse-bar cobrowse-lead">
        <p>
          <strong role="status">{wording.leader}</strong>
          <small>{follower?.text ?? t('notSharedBriefly')}</small>
        </p>
        {nextLeader && (
          <button
            class="button"
            onClick={() =>
              cobrowsing.command('cobrowse.lead', { leaderId: nextLeader })
            }
          >
            {t(leading ? 'giveControl' : 'takeControl')}
          </button>
        )}
        <button
          class="button danger"
          aria-label={t('stopLabel')}
          onClick={() => cobrowsing.command('cobrowse.stop', {})}
        >
          {t('stop')}
        </button>
      </div>
    </>
  );
}
