import type { JSX } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { fetchFile } from '../../client/files';
import { isTransient } from '../../client/refusals';
import type { Viewable } from '../../protocol/content';
import type { VisitorPass } from '../../protocol/queue';
import type { Takeaway as Offer } from '../../protocol/takeaway';
import { errorText } from '../errorText';
import { request } from '../http';
import { currentLanguage } from '../language';
import { Icon } from '../ui/Icon';
import { itemIcons } from '../ui/itemIcons';
import { useAction } from '../ui/useAction';
import { keepTakeaway } from './kept';
import { RatingForm } from './RatingForm';
import { t } from './strings';
import './takeaway.css';

type Props = { pass: VisitorPass };

const RETRY_MS = 3000;
/** Safari reads a download's address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

async function save({ fileId, title }: Viewable, token: string): Promise<void> {
  const file = await fetchFile(`/files/${fileId}`, token);
  const href = URL.createObjectURL(file);
  const download = `${title.replace(
    /\.(pdf|png|jpe?g|webp|gif|hei[cf]|avif)$/i,
    '',
  )}.${file.type.split('/')[1]}`;
  Object.assign(document.createElement('a'), { href, download }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_ADDRESS_MS);
}

function Item({ item, pass }: Props & { item: Viewable }): JSX.Element {
  const { type, title, url } = item;
  const { run, busy, fault } = useAction();

  return (
    <li>
      <Icon src={itemIcons[type]} />
      <div>
        <bdi>{title}</bdi>
        {fault && (
          <p class="error" role="alert">
            {errorText(fault)}
          </p>
        )}
      </div>
      {type === 'link' ? (
        <a
          class="button"
          href={url}
          target="_blank"
          rel="noopener noreferrer"
          aria-label={t('openTitle', { title })}
        >
          {t('open')}
        </a>
      ) : (
        <button
          class="button"
          aria-busy={busy}
          aria-label={t('saveTitle', { title })}
          onClick={() => run(() => save(item, pass.token))}
        >
          {busy && <span class="spinner" />}
          {t('save')}
        </button>
      )}
    </li>
  );
}

/** Someone who has just pressed End may be here before the server has heard, so a refusal is asked again too, for a while. */
function useOffer({ id, token }: VisitorPass): Offer | undefined {
  const [offer, setOffer] = useState<Offer>();
  useEffect(() => {
    const pauses = [300, 1000, RETRY_MS];
    let timer: ReturnType<typeof setTimeout> | undefined;
    let wanted = true;
    function ask(): void {
      request<Offer>('GET', `/requests/${id}/takeaway`, { token }).then(
        setOffer,
        (error: unknown) => {
          const pause = isTransient(error) ? RETRY_MS : pauses.shift();
          if (pause && wanted) {
            timer = setTimeout(ask, pause);
          }
        },
      );
    }
    ask();
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [id, token]);
  return offer;
}

/** The call's files and links, and its rating, on the last page. Nothing for a guest, or for someone who was never answered. */
export function Takeaway({ pass }: Props): JSX.Element | null {
  const offer = useOffer(pass);
  useEffect(() => {
    if (offer?.items.length) {
      keepTakeaway({ pass, until: offer.until });
    }
  }, [pass, offer]);
  if (!offer) {
    return null;
  }
  const { items, until, rating } = offer;
  const time = new Date(until).toLocaleTimeString(currentLanguage(), {
    timeStyle: 'short',
  });
  return (
    <>
      {items.length > 0 && (
        <section class="takeaway">
          <h2>{t('title')}</h2>
          <p class="hint">{t('until', { time })}</p>
          <ul>
            {items.map(item => (
              <Item key={item.id} item={item} pass={pass} />
            ))}
          </ul>
        </section>
      )}
      <RatingForm pass={pass} given={rating} />
    </>
  );
}
