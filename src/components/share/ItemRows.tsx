import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentItem } from '../../../protocol/content';
import type { SharedItem } from '../../../protocol/share';
import { Button, ListRow } from '../kit';

const icons = {
  pdf: 'document-text-outline',
  image: 'image-outline',
  link: 'link-outline',
} as const;

type ContentRowProps = {
  item: ContentItem;
  onPress: () => void;
  trailing?: ReactNode;
  actions?: ReactNode;
};

export function ContentRow({ item, ...props }: ContentRowProps): ReactElement {
  const { t } = useTranslation('share');
  const source = item.uploaded ? t('content.uploaded') : new URL(item.url).host;
  return (
    <ListRow
      icon={icons[item.type]}
      title={item.title}
      subtitle={`${t(`types.${item.type}`)} · ${source}`}
      {...props}
    />
  );
}

type SharedRowProps = {
  item: SharedItem;
  onOpen: () => void;
  children?: ReactNode;
};

export function SharedRow({
  item: { type, title, sharedByName },
  onOpen,
  children,
}: SharedRowProps): ReactElement {
  const { t } = useTranslation('share');
  return (
    <ListRow
      icon={icons[type]}
      title={title}
      subtitle={t('from', { type: t(`types.${type}`), name: sharedByName })}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('open')}
            accessibilityLabel={t('openTitle', { title })}
            onPress={onOpen}
          />
          {children}
        </>
      }
    />
  );
}
