import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentItem } from '../../../protocol/content';
import { contentLimits } from '../../../protocol/contentLimits';
import { deleteContent, useContentInfiniteQuery } from '../../api/content';
import { pickUpload } from '../../api/upload';
import { useAction } from '../../hooks';
import { useInView } from '../../hooks/useInView';
import type { PickedFile } from '../../platform/files/types';
import {
  Button,
  ErrorBanner,
  IconButton,
  PagedList,
  Screen,
  Text,
} from '../kit';
import { Deletion } from '../share/Deletion';
import { ContentRow } from '../share/ItemRows';
import { Toolbar } from '../Toolbar';
import { AddressForm, UploadForm } from './ContentDialogs';
import { ContentPreview } from './ContentPreview';

/** No event tells of another supervisor's change to the library. */
const REFRESH_MS = 5000;

export function ContentTab(): ReactElement {
  const { t } = useTranslation('share');
  const library = useContentInfiniteQuery(undefined, {
    pollingInterval: useInView() ? REFRESH_MS : 0,
  });
  const [form, setForm] = useState<{
    item?: ContentItem;
    file?: PickedFile;
  } | null>(null);
  const [previewed, setPreviewed] = useState<ContentItem | null>(null);
  const close = (): void => setForm(null);
  const choose = useAction(async () => {
    const file = await pickUpload();
    if (file) {
      setForm({ file });
    }
  });

  return (
    <Screen>
      <Toolbar
        main={
          <Text variant="detail" color="secondary">
            {t('content.about')}
          </Text>
        }
      >
        <Button
          variant="secondary"
          icon="link-outline"
          label={t('content.addByAddress')}
          onPress={() => setForm({})}
        />
        <Button
          icon="cloud-upload-outline"
          label={t('content.upload')}
          onPress={choose.run}
        />
      </Toolbar>
      <ErrorBanner error={choose.error} onDismiss={choose.clear} />
      <PagedList
        query={library}
        keyOf={({ id }) => id}
        renderRow={item => (
          <ContentRow
            item={item}
            onPress={() => setForm({ item })}
            actions={
              <>
                <IconButton
                  icon="eye-outline"
                  label={t('content.preview', { title: item.title })}
                  onPress={() => setPreviewed(item)}
                />
                <Deletion
                  title={item.title}
                  message={t('content.deleteMessage')}
                  remove={() => deleteContent(item.id)}
                />
              </>
            }
          />
        )}
        empty={{
          icon: 'library-outline',
          title: t('content.empty'),
          hint: t('content.emptyHint', {
            megabytes: contentLimits.fileMegabytes,
          }),
        }}
      />
      {previewed && (
        <ContentPreview item={previewed} onClose={() => setPreviewed(null)} />
      )}
      {form?.file && <UploadForm file={form.file} onClose={close} />}
      {form?.item?.uploaded && <UploadForm item={form.item} onClose={close} />}
      {form && !form.file && !form.item?.uploaded && (
        <AddressForm item={form.item} onClose={close} />
      )}
    </Screen>
  );
}
