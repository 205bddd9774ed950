import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';
import {
  type ContentItem,
  ContentType,
  NewContent,
  Title,
  titleFromFileName,
} from '../../../protocol/content';
import { postContent, putContent, uploadContent } from '../../api/content';
import { useListChange } from '../../hooks';
import type { PickedFile } from '../../platform/files/types';
import { FormDialog } from '../form/FormDialog';
import { FormField } from '../form/FormField';
import { Labelled, Segmented } from '../kit';

type Closable = { onClose: () => void };
type Upload = { file: PickedFile } | { item: ContentItem };

const Titled = z.object({ title: Title });

/** Names a file before it is uploaded, or renames one that was. */
export function UploadForm({
  onClose,
  ...upload
}: Upload & Closable): ReactElement {
  const { t } = useTranslation('share');
  const isNew = 'file' in upload;
  const sending = useRef<AbortController>(null);
  // However the dialog closes, an upload that is on its way stops.
  useEffect(() => () => sending.current?.abort(), []);
  const save = useListChange('Content', ({ title }: { title: string }) => {
    sending.current = new AbortController();
    return isNew
      ? uploadContent(title, upload.file, sending.current.signal)
      : putContent(upload.item.id, { title });
  });
  return (
    <FormDialog
      title={t(isNew ? 'content.upload' : 'content.edit')}
      schema={Titled}
      initialValues={{
        title: isNew ? titleFromFileName(upload.file.name) : upload.item.title,
      }}
      save={save}
      onClose={onClose}
    >
      {({ submitForm }) => (
        <FormField
          name="title"
          label={t('content.title')}
          hint={isNew ? upload.file.name : undefined}
          onSubmitEditing={submitForm}
        />
      )}
    </FormDialog>
  );
}

/** Without an item, it adds one. */
export function AddressForm({
  item,
  onClose,
}: { item?: ContentItem } & Closable): ReactElement {
  const { t } = useTranslation('share');
  const { title = '', type = 'link', url = '' } = item ?? {};
  const save = useListChange('Content', (content: NewContent) =>
    item ? putContent(item.id, content) : postContent(content),
  );
  return (
    <FormDialog
      title={t(item ? 'content.edit' : 'content.addByAddress')}
      schema={NewContent}
      initialValues={{ title, type, url }}
      save={save}
      onClose={onClose}
    >
      {({ values, setFieldValue, submitForm }) => (
        <>
          <FormField
            name="title"
            label={t('content.title')}
            autoFocus={!item}
          />
          <Labelled label={t('content.type')}>
            <Segmented
              label={t('content.type')}
              value={values.type}
              options={ContentType.options.map(value => ({
                value,
                label: t(`types.${value}`),
              }))}
              onChange={value => setFieldValue('type', value)}
            />
          </Labelled>
          <FormField
            name="url"
            label={t('content.url')}
            placeholder={t('content.urlExample')}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormDialog>
  );
}
