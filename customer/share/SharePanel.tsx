import type { JSX } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { CallShare } from '../../client/share';
import { CallSpotlight } from '../../client/spotlight';
import { placeOf } from '../../protocol/hold';
import type { PanelProps } from '../panels/contract';
import { useCallStore } from '../panels/useCallStore';
import { ItemList } from './ItemList';
import { SendForm } from './SendForm';
import { useScreenSpotlight } from './useScreenSpotlight';
import { Viewer } from './Viewer';
import './share.css';

export function SharePanel({
  connection,
  token,
  seat,
  open,
  show,
  hide,
  setBadge,
  setScreenLeads,
  notify,
}: PanelProps): JSX.Element {
  const share = useCallStore(() => new CallShare(connection, seat));
  const spotlight = useCallStore(
    () => new CallSpotlight(connection, seat, 'document'),
  );
  const { items, shownId, open: item, unseen } = share.state;
  const { cue } = spotlight.state;
  const [drawn, setDrawn] = useState(false);
  const isSeen = open && drawn && item?.id === shownId;
  const listed = open && !item;
  const following = useRef(false);
  useScreenSpotlight({ connection, seat, setScreenLeads });

  const aside = placeOf(seat) === 'aside';
  useEffect(() => share.setAlone(aside), [share, aside]);
  useEffect(() => spotlight.setSeen(isSeen), [spotlight, isSeen]);
  useEffect(() => {
    if (cue !== null) {
      show();
    }
  }, [show, cue]);
  useEffect(() => {
    if (following.current && !shownId) {
      hide();
    }
    following.current = item?.id === shownId;
  }, [hide, item?.id, shownId]);
  useEffect(() => {
    if (listed) {
      share.markSeen();
    }
  }, [share, listed, items.length]);
  useEffect(() => setBadge(unseen.length), [setBadge, unseen.length]);

  return (
    <>
      {item && (
        <Viewer
          key={item.id}
          item={item}
          share={share}
          token={token}
          onDrawn={setDrawn}
        />
      )}
      {/* Kept mounted, so that an upload or a half-typed link outlasts what an agent opens. */}
      <div class="share-list" hidden={!!item}>
        <SendForm
          share={share}
          token={token}
          sessionId={seat.session.id}
          onUnseenFailure={listed ? undefined : notify}
        />
        <ItemList
          items={items}
          selfId={seat.id}
          onOpen={id => share.view(id)}
        />
      </div>
    </>
  );
}
