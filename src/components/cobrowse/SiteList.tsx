import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { siteName } from '../../../client/cobrowse/addressBar';
import type { Cobrowsing } from '../../../client/cobrowse/cobrowsing';
import type { Input } from '../../../protocol/events';
import { ListRow } from '../kit';

type Props = { cobrowsing: Cobrowsing; onChosen?: () => void };

/** The page that the customer called from, and the sites that the organisation lists. */
export function SiteList({ cobrowsing, onChosen }: Props): ReactElement {
  const { t } = useTranslation('cobrowse');
  const { sites, tabSite } = cobrowsing.state;

  function open(input: Input<'cobrowse.open'>): void {
    onChosen?.();
    cobrowsing.setDraft(null);
    void cobrowsing.command('cobrowse.open', input);
  }

  return (
    <View>
      {tabSite && (
        <ListRow
          icon="phone-portrait-outline"
          title={t('askForTab')}
          subtitle={t('askForTabHint', { site: siteName(tabSite) })}
          onPress={() => open({ url: tabSite, home: 'tab' })}
        />
      )}
      {sites.map(site => (
        <ListRow
          key={site}
          icon="globe-outline"
          title={siteName(site)}
          subtitle={t('listedHint')}
          onPress={() => open({ url: site })}
        />
      ))}
    </View>
  );
}
