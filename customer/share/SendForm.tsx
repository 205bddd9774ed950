import { desktopOutline, imageOutline } from 'ionicons/icons';
import type { JSX } from 'preact';
import { useEffect, useRef, useState } from 'preact/hooks';
import type { CallShare } from '../../client/share';
import { useMediaState } from '../../media/stage/useMediaState';
import { PICKABLE_FILES } from '../../protocol/content';
import { contentLimits } from '../../protocol/contentLimits';
import { engine } from '../engine';
import { errorText } from '../errorText';
import { Icon } from '../ui/Icon';
import { useAction } from '../ui/useAction';
import { t } from './strings';
import { upload } from './upload';

type Props = {
  share: CallShare;
  token: string;
  sessionId: string;
  /** Set while the form is out of view, where a failure beside it would be missed. */
  onUnseenFailure?: (text: string) => void;
};

function useSending({ onUnseenFailure }: Props): ReturnType<typeof useAction> {
  const action = useAction();
  const { fault } = action;
  const tell = useRef(onUnseenFailure);
  tell.current = onUnseenFailure;
  useEffect(() => {
    if (fault) {
      tell.current?.(t('notSent', { reason: errorText(fault) }));
    }
  }, [fault]);
  return action;
}

function SendFile(props: Props): JSX.Element {
  const { busy, fault, run } = useSending(props);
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
      {fault ? (
        <p class="error" role="alert">
          {errorText(fault)}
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
  const { busy, fault, run } = useSending(props);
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
          aria-invalid={!!fault}
          value={url}
          onInput={({ currentTarget }) => setUrl(currentTarget.value)}
        />
        <button class="button" disabled={busy}>
          {t('sendLink')}
        </button>
      </div>
      {fault && (
        <p class="error" role="alert">
          {errorText(fault)}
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
