import { close } from 'ionicons/icons';
import type { ComponentChildren, JSX } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import { focusIsAdrift } from '../../client/focusKeeper.web';
import { t } from '../strings';
import { Icon } from '../ui/Icon';

type Props = {
  title: string;
  open: boolean;
  onClose: () => void;
  children: ComponentChildren;
};

/** A panel comes before its button in the page, so it takes the focus from it and hands it back. */
export function PanelFrame({
  title,
  open,
  onClose,
  children,
}: Props): JSX.Element {
  const frame = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    const panel = frame.current;
    const opener = document.activeElement as HTMLElement | null;
    // A panel that the agent opened leaves the focus where it is.
    if (!open || !panel || opener?.getAttribute('aria-expanded') !== 'true') {
      return;
    }
    panel.focus({ preventScroll: true });
    return () => {
      if (focusIsAdrift() || panel.contains(document.activeElement)) {
        opener.focus({ preventScroll: true });
      }
    };
  }, [open]);

  return (
    <section
      ref={frame}
      class="panel"
      aria-label={title}
      hidden={!open}
      tabIndex={-1}
      onKeyDown={({ key, isComposing }) =>
        key === 'Escape' && !isComposing && onClose()
      }
    >
      <header>
        <h2>{title}</h2>
        <button class="icon-button" aria-label={t('close')} onClick={onClose}>
          <Icon src={close} />
        </button>
      </header>
      <div class="panel-body">{children}</div>
    </section>
  );
}
