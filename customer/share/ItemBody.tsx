import type { JSX } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { fetchFile } from '../../client/files';
import { LINK_SANDBOX } from '../../client/share';
import { showPdf, type PdfViewer } from '../../pdf/viewer';
import { Refusal } from '../../protocol/errors';
import type { Framing, SharedItem } from '../../protocol/share';
import { request } from '../http';
import { Photo } from './Photo';
import { t } from './strings';

type Props = {
  item: SharedItem;
  token: string;
  /** The item can be seen. Only a PDF has more than one page. */
  onLoad: (pages: number) => void;
  onScroll: (page: number, scroll: number) => void;
  onError: (error: unknown) => void;
};

const Loading = (): JSX.Element => (
  <span class="spinner" role="progressbar" aria-label={t('loading')} />
);

export function Notice({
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

function LinkBody({ item, token, onLoad, onError }: Props): JSX.Element {
  const [framing, setFraming] = useState<Framing>();
  useEffect(() => {
    request<Framing>('GET', `/shared/${item.id}/framing`, { token }).then(
      answer => {
        setFraming(answer);
        onLoad(1);
      },
      onError,
    );
  }, [item.id, token, onLoad, onError]);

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
}: Props & { url: string }): JSX.Element {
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

function FileBody(props: Props): JSX.Element {
  const { item, token, onLoad, onError } = props;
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
    <PdfPages {...props} url={url} />
  ) : (
    <Photo
      url={url}
      title={item.title}
      onLoad={() => onLoad(1)}
      onError={() => onError(new Refusal('file_corrupt'))}
    />
  );
}

export function ItemBody(props: Props): JSX.Element {
  return props.item.type === 'link' ? (
    <LinkBody {...props} />
  ) : (
    <FileBody {...props} />
  );
}
