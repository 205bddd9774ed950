import {
  addOutline,
  downloadOutline,
  refreshOutline,
  removeOutline,
} from 'ionicons/icons';
import type { JSX } from 'preact';
import { useLayoutEffect, useRef, useState } from 'preact/hooks';
import {
  photoActions,
  scrollAfterZoom,
  WHOLE_PHOTO,
} from '../../client/share/photoView';
import { Icon } from '../ui/Icon';
import { t } from './strings';

type Props = {
  url: string;
  title: string;
  onLoad: () => void;
  onError: () => void;
};

const icons = {
  zoomOut: removeOutline,
  zoomIn: addOutline,
  rotate: refreshOutline,
};

export function Photo({ url, title, onLoad, onError }: Props): JSX.Element {
  const [view, setView] = useState(WHOLE_PHOTO);
  const frame = useRef<HTMLDivElement>(null);
  const before = useRef({ zoom: 1, left: 0, top: 0 });

  useLayoutEffect(() => {
    const { zoom, left, top } = before.current;
    const box = frame.current!;
    box.scrollTo(
      scrollAfterZoom(left, box.clientWidth, view.zoom / zoom),
      scrollAfterZoom(top, box.clientHeight, view.zoom / zoom),
    );
  }, [view]);

  return (
    <div class="share-page share-photo">
      <div
        ref={frame}
        dir="ltr"
        role="group"
        aria-label={t('photo.label')}
        tabIndex={0}
      >
        <div style={{ '--zoom': view.zoom }}>
          <img
            src={url}
            alt={title}
            data-sideways={view.turns % 2 === 1}
            style={{ rotate: `${view.turns * 90}deg` }}
            onLoad={onLoad}
            onError={onError}
          />
        </div>
      </div>
      <div class="share-pager">
        {photoActions(view).map(([action, next]) => (
          <button
            key={action}
            class="icon-button"
            aria-label={t(`photo.${action}`)}
            disabled={!next}
            onClick={() => {
              const { scrollLeft: left, scrollTop: top } = frame.current!;
              before.current = { zoom: view.zoom, left, top };
              setView(next!);
            }}
          >
            <Icon src={icons[action]} />
          </button>
        ))}
        <a
          class="icon-button"
          aria-label={t('photo.save')}
          href={url}
          download={title}
        >
          <Icon src={downloadOutline} />
        </a>
      </div>
    </div>
  );
}
