import './callback.css';
import type { ComponentChildren, JSX } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import { errorText } from '../errorText';
import { t } from '../strings';
import { TextField } from '../ui/TextField';
import { useAction } from '../ui/useAction';

type Props = {
  ask: (callAddress: string) => Promise<void>;
  onCancel: () => void;
  /** The fields that come before the address. */
  children?: ComponentChildren;
};

/** The server reads the address, since the rules for numbers are too large to load here. */
const OF_THE_ADDRESS = /^(address|number|email)_/;

export function CallBackForm({ ask, onCancel, children }: Props): JSX.Element {
  const [address, setAddress] = useState('');
  const { run, busy, fault } = useAction();
  const field = useRef<HTMLInputElement>(null);
  const isMistyped = fault !== null && OF_THE_ADDRESS.test(fault);
  const takesFocus = isMistyped || !children;
  useEffect(() => {
    if (takesFocus) {
      field.current?.focus();
    }
  }, [takesFocus]);

  function submit(event: Event): void {
    event.preventDefault();
    run(() => ask(address));
  }

  return (
    <form class="call-back" noValidate onSubmit={submit}>
      {children}
      <TextField
        id="call-address"
        inputRef={field}
        label={t('callBackAddress')}
        dir="ltr"
        inputMode="email"
        autocapitalize="none"
        spellcheck={false}
        value={address}
        error={isMistyped ? errorText(fault) : null}
        onChange={setAddress}
      />
      <p class="hint">{t('callBackHint')}</p>
      <div class="actions">
        {fault && !isMistyped && (
          <p class="note danger" role="alert">
            {errorText(fault)}
          </p>
        )}
        <button class="button primary" aria-busy={busy}>
          {busy && <span class="spinner" />}
          {t('askForCallBack')}
        </button>
        <button type="button" class="button" onClick={onCancel}>
          {t('back')}
        </button>
      </div>
    </form>
  );
}
