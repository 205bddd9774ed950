import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { isTransient } from '../../../client/refusals';
import type { Viewable } from '../../../protocol/content';
import { Refusal } from '../../../protocol/errors';
import { getFile, useFramingQuery } from '../../api/content';
import { errorText } from '../../i18n';
import { LINKS_ARE_FRAMED, LinkView } from '../../platform/views/LinkView';
import { PdfView } from '../../platform/views/PdfView';
import type { PdfViewProps } from '../../platform/views/PdfView.types';
import { Button, EmptyState, LoadFailed, Loading, NotYetLoaded } from '../kit';
import { Photo } from './Photo';

/** An item of a call or, without a `sessionId`, of the library. */
export type OpenItem = Viewable & {
  page: number;
  scroll?: number;
  sessionId?: string;
};

type Props = { item: OpenItem } & Pick<PdfViewProps, 'onLoad' | 'onTurn'>;

function NotShown({
  item,
  why,
}: {
  item: Viewable;
  why: string;
}): ReactElement {
  const { t } = useTranslation('share');
  return (
    <EmptyState
      icon={item.uploaded ? 'alert-circle-outline' : 'open-outline'}
      title={t('viewer.notShown')}
      hint={why}
      action={
        !item.uploaded && (
          <Button
            label={t('viewer.inBrowser')}
            onPress={() => Linking.openURL(item.url)}
          />
        )
      }
    />
  );
}

function LinkBody({ item, onLoad }: Props): ReactElement {
  const { t } = useTranslation('share');
  const { data, error, refetch } = useFramingQuery(
    { list: item.sessionId ? 'shared' : 'content', id: item.id },
    { skip: !LINKS_ARE_FRAMED },
  );
  const allowed = !LINKS_ARE_FRAMED || data?.allowed;
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (allowed !== undefined) {
      onLoad(1);
    }
  }, [allowed, onLoad]);

  if (allowed === undefined) {
    return <NotYetLoaded error={error} onRetry={refetch} />;
  }
  return failed || !allowed ? (
    <NotShown
      item={item}
      why={t('viewer.notFramed', { host: new URL(item.url).host })}
    />
  ) : (
    <LinkView
      url={item.url}
      title={item.title}
      onError={() => setFailed(true)}
    />
  );
}

function FileBody({
  item,
  onLoad,
  onTurn,
  onError,
}: Props & { onError: (error: unknown) => void }): ReactElement {
  const { fileId, title, page, scroll } = item;
  const type = item.type === 'pdf' ? 'pdf' : 'image';
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    const loading = getFile(fileId!, type);
    loading.then(file => setUri(file.uri), onError);
    return () => {
      loading.then(
        file => file.erase(),
        () => {},
      );
    };
  }, [fileId, type, onError]);

  if (!uri) {
    return <Loading />;
  }
  return type === 'pdf' ? (
    <PdfView
      uri={uri}
      title={title}
      page={page}
      scroll={scroll}
      onError={onError}
      onLoad={onLoad}
      onTurn={onTurn}
    />
  ) : (
    <Photo
      uri={uri}
      title={title}
      onLoad={() => onLoad(1)}
      onError={() => onError(new Refusal('file_corrupt'))}
    />
  );
}

/** An item itself, or the reason why it cannot be shown. */
export function ItemBody(props: Props): ReactElement {
  const [error, setError] = useState<unknown>(null);
  if (props.item.type === 'link') {
    return <LinkBody {...props} />;
  }
  if (!error) {
    return <FileBody {...props} onError={setError} />;
  }
  return isTransient(error) ? (
    <LoadFailed error={error} onRetry={() => setError(null)} />
  ) : (
    <NotShown item={props.item} why={errorText(error)} />
  );
}
