import type { JSX } from 'preact';
import type { SharedItem } from '../../protocol/share';
import { Icon } from '../ui/Icon';
import { itemIcons } from '../ui/itemIcons';
import { t } from './strings';

type Props = {
  items: SharedItem[];
  selfId: string;
  onOpen: (id: string) => void;
};

export function ItemList({ items, selfId, onOpen }: Props): JSX.Element | null {
  if (items.length === 0) {
    return null;
  }
  return (
    <div>
      <h3>{t('inThisCall')}</h3>
      <ul aria-live="polite">
        {[...items]
          .reverse()
          .map(({ id, type, title, sharedBy, sharedByName }) => (
            <li key={id}>
              <Icon src={itemIcons[type]} />
              <div>
                <strong>
                  <bdi>{title}</bdi>
                </strong>
                <p class="hint">
                  {sharedBy === selfId
                    ? t('fromYou')
                    : t('from', { name: sharedByName })}
                </p>
              </div>
              <button
                class="button"
                aria-label={t('openTitle', { title })}
                onClick={() => onOpen(id)}
              >
                {t('open')}
              </button>
            </li>
          ))}
      </ul>
    </div>
  );
}
