import type { JSX, Ref } from 'preact';
import type { ErrorCode } from '../../protocol/errors';
import { errorText } from '../errorText';
import { t } from '../strings';
import { TextField } from '../ui/TextField';

type Props = {
  value: string;
  fault: ErrorCode | null;
  inputRef: Ref<HTMLInputElement>;
  onChange: (value: string) => void;
};

export function NameField({ fault, ...field }: Props): JSX.Element {
  return (
    <TextField
      {...field}
      id="name"
      label={t('yourName')}
      dir="auto"
      autocomplete="name"
      autocapitalize="words"
      error={fault && errorText(fault)}
    />
  );
}
