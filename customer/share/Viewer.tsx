import {
  arrowBack,
  chevronBack,
  chevronForward,
  openOutline,
} from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCallback, useEffect, useState } from 'preact/hooks';
import { isTransient } from '../../client/refusals';
import type { CallShare } from '../../client/share';
import type { SharedItem } from '../../protocol/share';
import { explain } from '../errorText';
import { Icon } from '../ui/Icon';
import { ItemBody, Notice } from './ItemBody';
import { t } from './strings';

type Props = {
  item: SharedItem;
  share: CallShare;
  token: string;
  onDrawn: (drawn: boolean) => void;
};

export function Viewer({ item, share, token, onDrawn }: Props): JSX.Element {
  const [pages, setPages] = useState(0);
  const [error, setError] = useState<unknown>(null);
  const page = Math.min(item.page, pages);

  const turnTo = useCallback(
    (next: number, scroll?: number) => share.turnPage(item.id, next, scroll),
    [share, item.id],
  );
  const drawn = !error && pages > 0;
  useEffect(() => onDrawn(drawn), [onDrawn, drawn]);

  return (
    <>
      <div class="share-bar">
        <button
          class="icon-button"
          aria-label={t('back')}
          onClick={() => share.view(null)}
        >
          <Icon src={arrowBack} directional />
        </button>
        <h3>
          <bdi>{item.title}</bdi>
        </h3>
        {item.type === 'link' && (
          <a
            class="icon-button"
            aria-label={t('newTab')}
            href={item.url}
            target="_blank"
            rel="noreferrer"
          >
            <Icon src={openOutline} />
          </a>
        )}
      </div>
      <div class="share-view">
        {error ? (
          <Notice
            item={item}
            text={explain(error)}
            onRetry={isTransient(error) ? () => setError(null) : undefined}
          />
        ) : (
          <ItemBody
            item={item}
            token={token}
            onLoad={setPages}
            onScroll={turnTo}
            onError={setError}
          />
        )}
      </div>
      {pages > 1 && (
        <div class="share-pager">
          <button
            class="icon-button"
            aria-label={t('previous')}
            disabled={page === 1}
            onClick={() => turnTo(page - 1)}
          >
            <Icon src={chevronBack} directional />
          </button>
          <span aria-live="polite">{t('page', { page, pages })}</span>
          <button
            class="icon-button"
            aria-label={t('next')}
            disabled={page === pages}
            onClick={() => turnTo(page + 1)}
          >
            <Icon src={chevronForward} directional />
          </button>
        </div>
      )}
    </>
  );
}
