import { desktopOutline, imageOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useRef, useState } from 'preact/hooks';
import { assertUploadable } from '../../client/files';
import type { CallShare } from '../../client/share';
import { useMediaState } from '../../media/stage/useMediaState';
import { PICKABLE_FILES } from '../../protocol/content';
import { contentLimits } from '../../protocol/contentLimits';
import { engine } from '../engine';
import { request } from '../http';
import { explain } from '../i18n';
import { Icon } from '../ui/Icon';
import { t } from './strings';

type Props = { share: CallShare; token: string; sessionId: string };

function useSending(): {
  busy: boolean;
  error: string | null;
  run: (send: () => Promise<unknown>) => void;
} {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);
  function run(send: () => Promise<unknown>): void {
    setBusy(true);
    setError(null);
    send()
      .catch((cause: unknown) => setError(explain(cause)))
      .finally(() => setBusy(false));
  }
  return { busy, error, run };
}

function SendFile({ token, sessionId }: Props): JSX.Element {
  const { busy, error, run } = useSending();
  const input = useRef<HTMLInputElement>(null);

  async function upload(file: File): Promise<void> {
    assertUploadable(file.size);
    const body = new FormData();
    body.append('file', file);
    await request('POST', `/sessions/${sessionId}/uploads`, { token, body });
  }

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
            run(() => upload(file));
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

function SendLink({ share }: Props): JSX.Element {
  const { busy, error, run } = useSending();
  const [url, setUrl] = useState('');

  function submit(event: Event): void {
    event.preventDefault();
    run(() => share.shareLink(url).then(() => setUrl('')));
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
  const { canShareDisplay, screen } = useMediaState(engine);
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
      <SendLink {...props} />
    </>
  );
}
