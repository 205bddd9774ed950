import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { limits } from '../../../protocol/limits';
import { Notes } from '../../../protocol/records';
import { Field } from '../kit';
import type { CaretProps } from './useKeptCaret';

type Props = Pick<
  ComponentProps<typeof Field>,
  'onChangeText' | 'labelHidden' | 'style' | 'containerStyle'
> &
  CaretProps & { value: string };

/** A long paste is kept whole and flagged, where `maxLength` would cut it without a word. */
export function NotesField({ value, ...props }: Props): ReactElement {
  const { t } = useTranslation('records');
  return (
    <Field
      multiline
      label={t('notes.label')}
      placeholder={t('notes.placeholder')}
      value={value}
      error={Notes.safeParse(value).error?.issues[0]?.message}
      hint={t('notes.counter', {
        length: [...value].length.toLocaleString('en'),
        limit: limits.notesLength.toLocaleString('en'),
      })}
      {...props}
    />
  );
}
