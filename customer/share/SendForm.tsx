import { desktopOutline, imageOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useRef, useState } from 'preact/hooks';
import type { CallShare } from '../../client/share';
import { useMediaState } from '../../media/stage/useMediaState';
import { PICKABLE_FILES } from '../../protocol/content';
import { contentLimits } from '../../protocol/contentLimits';
import { engine } from '../engine';
import { explain } from '../i18n';
import { Icon } from '../ui/Icon';
import { t } from './strings';
import { upload } from './upload';

type Props = {
  share: CallShare;
  token: string;
  sessionId: string;
  /** Set while the form is out of view, where a failure beside it would be missed. */
  onUnseenFailure?: (text: string) => void;
};

function useSending({ onUnseenFailure }: Props): {
  busy: boolean;
  error: string | null;
  run: (send: () => Promise<unknown>) => void;
} {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  const tell = useRef(onUnseenFailure);
  tell.current = onUnseenFailure;
  function run(send: () => Promise<unknown>): void {
    setBusy(true);
    setError(null);
    send()
      .catch((cause: unknown) => {
        setError(explain(cause));
        tell.current?.(t('notSent', { reason: explain(cause) }));
      })
      .finally(() => setBusy(false));
  }
  return { busy, error, run };
}

function SendFile(props: Props): JSX.Element {
  const { busy, error, run } = useSending(props);
  const input = useRef<HTMLInputElement>(null);

  return (
    <div class="share-field">
      <input
        ref={input}
        type="file"
        accept={PICKABLE_FILES}
        hidden
        onChange={({ currentTarget }) => {
          const [file] = currentTarget.files ?? [];
          // Emptied, so that the same file can be chosen again after a failure.
          currentTarget.value = '';
          if (file) {
            run(() => upload(props, file));
          }
        }}
      />
      <button
        class="button primary"
        disabled={busy}
        onClick={() => input.current?.click()}
      >
        {busy ? <span class="spinner" /> : <Icon src={imageOutline} />}
        {t(busy ? 'sendingFile' : 'sendFile')}
      </button>
      {error ? (
        <p class="error" role="alert">
          {error}
        </p>
      ) : (
        <p class="hint">
          {t('fileHint', { megabytes: contentLimits.fileMegabytes })}
        </p>
      )}
    </div>
  );
}

function SendLink(props: Props): JSX.Element {
  const { busy, error, run } = useSending(props);
  const [url, setUrl] = useState('');

  function submit(event: Event): void {
    event.preventDefault();
    run(() => props.share.shareLink(url).then(() => setUrl('')));
  }

  return (
    <form class="share-field" onSubmit={submit}>
      <label for="share-link">{t('link')}</label>
      <div class="share-link">
        <input
          dir="ltr"
          id="share-link"
          class="input"
          inputMode="url"
          autocapitalize="none"
          autocomplete="off"
          spellcheck={false}
          placeholder={t('linkExample')}
          aria-invalid={!!error}
          value={url}
          onInput={({ currentTarget }) => setUrl(currentTarget.value)}
        />
        <button class="button" disabled={busy}>
          {t('sendLink')}
        </button>
      </div>
      {error && (
        <p class="error" role="alert">
          {error}
        </p>
      )}
    </form>
  );
}

export function SendForm(props: Props): JSX.Element {
  const { canShareDisplay, screen, screenFailed } = useMediaState(engine);
  return (
    <>
      <SendFile {...props} />
      {canShareDisplay && (
        <button
          class="button"
          onClick={() => engine.shareScreen(screen ? null : 'display')}
        >
          <Icon src={desktopOutline} />
          {t(screen ? 'stopScreen' : 'shareScreen')}
        </button>
      )}
      {screenFailed && (
        <p class="error" role="alert">
          {t('screenFailed')}
        </p>
      )}
      <SendLink {...props} />
    </>
  );
}
