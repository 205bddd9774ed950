import type { InputHTMLAttributes, JSX, Ref } from 'preact';

type Props = Pick<
  InputHTMLAttributes<HTMLInputElement>,
  'autocomplete' | 'autocapitalize' | 'dir' | 'inputMode' | 'spellcheck'
> & {
  id: string;
  label: string;
  value: string;
  error: string | null;
  inputRef: Ref<HTMLInputElement>;
  onChange: (value: string) => void;
};

export function TextField({
  id,
  label,
  error,
  inputRef,
  onChange,
  ...input
}: Props): JSX.Element {
  return (
    <div class="field">
      <label for={id}>{label}</label>
      <input
        {...input}
        id={id}
        ref={inputRef}
        class="input"
        aria-invalid={error !== null}
        aria-describedby={`${id}-fault`}
        onInput={event => onChange(event.currentTarget.value)}
      />
      <p id={`${id}-fault`} class="error" role="alert">
        {error}
      </p>
    </div>
  );
}
