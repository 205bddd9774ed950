import { videocam } from 'ionicons/icons';
import type { ComponentChildren, JSX } from 'preact';
import { useEffect } from 'preact/hooks';
import { t } from '../strings';
import { Icon } from './Icon';

type Props = { organisation?: string; children?: ComponentChildren };

export function Masthead({ organisation, children }: Props): JSX.Element {
  useEffect(() => {
    document.title = organisation
      ? t('pageTitleOf', { organisation })
      : t('pageTitle');
  }, [organisation]);
  return (
    <header class="masthead">
      <Icon src={videocam} />
      <strong>{organisation ?? t('pageTitle')}</strong>
      {children}
    </header>
  );
}
