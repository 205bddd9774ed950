import {
  arrowBack,
  chevronBack,
  chevronForward,
  openOutline,
} from 'ionicons/icons';
import type { JSX } from 'preact';
import { useCallback, useEffect, useRef, useState } from 'preact/hooks';
import { fetchFile } from '../../client/files';
import { isTransient } from '../../client/refusals';
import { type CallShare, LINK_SANDBOX } from '../../client/share';
import { showPdf, type PdfViewer } from '../../pdf/viewer';
import { Refusal } from '../../protocol/errors';
import type { Framing, SharedItem } from '../../protocol/share';
import { request } from '../http';
import { explain } from '../i18n';
import { Icon } from '../ui/Icon';
import { Photo } from './Photo';
import { t } from './strings';

type Props = {
  item: SharedItem;
  share: CallShare;
  token: string;
  onDrawn: (drawn: boolean) => void;
};
type BodyProps = {
  item: SharedItem;
  token: string;
  onError: (error: unknown) => void;
};
type PdfProps = {
  onLoad: (pages: number) => void;
  onScroll: (page: number, scroll: number) => void;
};

const Loading = (): JSX.Element => (
  <span class="spinner" role="progressbar" aria-label={t('loading')} />
);

function Notice({
  item,
  text,
  onRetry,
}: {
  item: SharedItem;
  text: string;
  onRetry?: () => void;
}): JSX.Element {
  return (
    <div class="share-notice">
      <p role="status">{text}</p>
      {onRetry && (
        <button class="button" onClick={onRetry}>
          {t('retry')}
        </button>
      )}
      {!item.uploaded && (
        <a
          class="button primary"
          href={item.url}
          target="_blank"
          rel="noreferrer"
        >
          {t('newTab')}
        </a>
      )}
    </div>
  );
}

function LinkBody({ item, token, onError }: BodyProps): JSX.Element {
  const [framing, setFraming] = useState<Framing>();
  useEffect(() => {
    request<Framing>('GET', `/shared/${item.id}/framing`, { token }).then(
      setFraming,
      onError,
    );
  }, [item.id, token, onError]);

  if (!framing) {
    return <Loading />;
  }
  return framing.allowed ? (
    <iframe
      class="share-page"
      title={item.title}
      src={item.url}
      sandbox={LINK_SANDBOX}
      referrerpolicy="no-referrer"
    />
  ) : (
    <Notice
      item={item}
      text={t('notFramed', { host: new URL(item.url).host })}
    />
  );
}

function PdfPages({
  item,
  url,
  onLoad,
  onScroll,
  onError,
}: Omit<BodyProps, 'token'> & PdfProps & { url: string }): JSX.Element {
  const frame = useRef<HTMLDivElement>(null);
  const [viewer, setViewer] = useState<PdfViewer>();
  useEffect(() => {
    const shown = showPdf(frame.current!, { url, onLoad, onScroll, onError });
    setViewer(shown);
    return shown.close;
  }, [url, onLoad, onScroll, onError]);
  useEffect(
    () => viewer?.turnTo(item.page, item.scroll),
    [viewer, item.page, item.scroll],
  );
  return (
    <div
      ref={frame}
      class="share-page"
      role="document"
      aria-label={item.title}
      tabIndex={0}
    />
  );
}

function FileBody({
  item,
  token,
  onError,
  ...pdf
}: BodyProps & PdfProps): JSX.Element {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const loading = fetchFile(`/files/${item.fileId}`, token).then(
      URL.createObjectURL,
    );
    loading.then(setUrl, onError);
    return () => {
      loading.then(URL.revokeObjectURL, () => {});
    };
  }, [item.fileId, token, onError]);

  if (!url) {
    return <Loading />;
  }
  return item.type === 'pdf' ? (
    <PdfPages item={item} url={url} onError={onError} {...pdf} />
  ) : (
    <Photo
      url={url}
      title={item.title}
      onError={() => onError(new Refusal('file_corrupt'))}
    />
  );
}

export function Viewer({ item, share, token, onDrawn }: Props): JSX.Element {
  const [pages, setPages] = useState(0);
  const [error, setError] = useState<unknown>(null);
  const page = Math.min(item.page, pages);
  const Body = item.type === 'link' ? LinkBody : FileBody;
  const turnTo = useCallback(
    (next: number, scroll?: number) => share.turnPage(item.id, next, scroll),
    [share, item.id],
  );
  const drawn = !error && (item.type !== 'pdf' || pages > 0);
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
          <Body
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
