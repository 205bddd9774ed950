import './sheet.css';
import type { ComponentChildren, JSX } from 'preact';
import { t } from '../strings';
import { Masthead } from './Masthead';
import { useProfile } from './useProfile';

type Props = { organisation?: string; children: ComponentChildren };

/** The white page around every step outside the call. */
export function Sheet({ organisation, children }: Props): JSX.Element {
  const privacyUrl = useProfile(organisation)?.privacyUrl;
  return (
    <div class="frame">
      <Masthead organisation={organisation} />
      <main class="sheet">{children}</main>
      {privacyUrl && (
        <footer class="privacy">
          <a href={privacyUrl} target="_blank" rel="noreferrer">
            {t('privacy')}
          </a>
        </footer>
      )}
    </div>
  );
}

type LoadingProps = { text?: string; children?: ComponentChildren };

export function Loading({
  text = t('loading'),
  children,
}: LoadingProps): JSX.Element {
  return (
    <Sheet>
      <div class="message" role="status">
        <span class="spinner" />
        <p class="lead">{text}</p>
      </div>
      {children}
    </Sheet>
  );
}
