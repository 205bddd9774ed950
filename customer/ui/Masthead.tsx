import { videocam } from 'ionicons/icons';
import type { ComponentChildren, JSX } from 'preact';
import { useEffect } from 'preact/hooks';
import { t } from '../strings';
import { Icon } from './Icon';
import { LanguageSwitch } from './LanguageSwitch';
import { useProfile } from './useProfile';

type Props = { organisation?: string; children?: ComponentChildren };

export function Masthead({ organisation, children }: Props): JSX.Element {
  const title = organisation
    ? t('pageTitleOf', { organisation })
    : t('pageTitle');
  const logo = useProfile(organisation)?.logoUrl;
  useEffect(() => {
    document.title = title;
  }, [title]);
  return (
    <header class="masthead">
      {logo ? <img class="logo" src={logo} alt="" /> : <Icon src={videocam} />}
      <strong dir="auto">{organisation ?? t('pageTitle')}</strong>
      {children}
      <LanguageSwitch />
    </header>
  );
}
