import i18next from 'i18next';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Cobrowsing } from '../../../client/cobrowse/cobrowsing';
import {
  type Wording,
  wordingOf,
  type Words,
} from '../../../client/cobrowse/wording';
import { CallSpotlight } from '../../../client/spotlight';
import { viewportOwner } from '../../../protocol/cobrowse';
import type { Seat } from '../../../protocol/events';
import { useAppDispatch } from '../../hooks';
import { callStoreHook } from '../../hooks/callStoreHook';
import { errorText } from '../../i18n';
import { panelOpened } from '../../store/callView';
import { colors } from '../../theme';
import type { CallPanel, PanelProps } from '../call/CallPanel';
import { Banner, Button, EmptyState, IconButton } from '../kit';
import { AddressBar } from './AddressBar';
import { LeadBar } from './LeadBar';
import { PageRoom } from './PageRoom';
import { SiteList } from './SiteList';

const coverIcons = {
  failed: 'cloud-offline-outline',
  private: 'eye-off-outline',
  declined: 'eye-off-outline',
  waiting: 'hourglass-outline',
  question: 'eye-outline',
} as const;

const useCobrowsing = callStoreHook(
  (connection, seat) => new Cobrowsing(connection, seat),
);
const useSpotlight = callStoreHook(
  (connection, seat) => new CallSpotlight(connection, seat, 'page'),
);

function useWording({ state }: Cobrowsing, seat: Seat): Wording {
  const { t } = useTranslation('cobrowse');
  return wordingOf(
    {
      t: t as Words['t'],
      refusal: code => errorText({ code }),
    },
    state,
    seat,
  );
}

/** Listens for the whole call, and asks about a new site whichever panel is open. */
function CobrowsePresence({ seat, isOpen }: PanelProps): ReactElement | null {
  const { t } = useTranslation('cobrowse');
  const dispatch = useAppDispatch();
  const cobrowsing = useCobrowsing(seat);
  const { question } = useWording(cobrowsing, seat);
  const spotlight = useSpotlight(seat);
  const { cue } = spotlight.state;

  useEffect(() => spotlight.start(), [spotlight]);
  useEffect(() => cobrowsing.start(), [cobrowsing]);
  useEffect(() => cobrowsing.setVisible(isOpen), [cobrowsing, isOpen]);
  useEffect(() => {
    if (cue !== null) {
      dispatch(panelOpened('cobrowse'));
    }
  }, [dispatch, cue]);

  return (
    question && (
      <Banner
        tone="warning"
        icon="globe-outline"
        text={question.text}
        actions={[false, true].map(allow => ({
          label: t(allow ? 'allow' : 'decline'),
          onPress: () =>
            cobrowsing.command('cobrowse.answer', { url: question.url, allow }),
        }))}
      />
    )
  );
}

function CobrowseBody({ seat, close }: PanelProps): ReactElement {
  const { t } = useTranslation(['cobrowse', 'call']);
  const cobrowsing = useCobrowsing(seat);
  const wording = useWording(cobrowsing, seat);
  const { shared, leading, progress } = cobrowsing.state;
  const { cover, notice } = wording;
  const banner = notice && (
    <Banner
      {...notice}
      onDismiss={() => cobrowsing.dismiss(notice.text)}
      style={shared && styles.notice}
    />
  );

  return (
    <View style={styles.body}>
      <AddressBar cobrowsing={cobrowsing}>
        <IconButton
          icon="close"
          label={t('call:closePanel', { label: t('title') })}
          onPress={close}
        />
      </AddressBar>
      {shared ? (
        <>
          <PageRoom
            cobrowsing={cobrowsing}
            viewport={shared.viewport}
            ownsViewport={
              viewportOwner(seat.session.participants)?.id === seat.id
            }
            progress={cover ? null : progress}
          >
            {cover && (
              <View role="alert" style={styles.cover}>
                <EmptyState
                  icon={coverIcons[cover.kind]}
                  title={cover.title}
                  hint={cover.hint}
                  action={
                    shared.home !== 'agent' &&
                    cover.kind !== 'private' &&
                    shared.url.startsWith('https:') && (
                      <Button
                        variant="secondary"
                        label={t('openHere')}
                        onPress={() =>
                          cobrowsing.command('cobrowse.open', {
                            url: shared.url,
                            home: 'agent',
                          })
                        }
                      />
                    )
                  }
                />
              </View>
            )}
            {banner}
          </PageRoom>
          <LeadBar
            cobrowsing={cobrowsing}
            selfId={seat.id}
            leading={leading}
            wording={wording}
          />
        </>
      ) : (
        <>
          {banner}
          <ScrollView contentContainerStyle={styles.start}>
            <SiteList cobrowsing={cobrowsing} />
            <EmptyState
              icon="globe-outline"
              title={t('emptyTitle')}
              hint={t('emptyHint')}
            />
          </ScrollView>
        </>
      )}
    </View>
  );
}

export const cobrowsePanel: CallPanel = {
  id: 'cobrowse',
  icon: 'globe-outline',
  label: () => i18next.t('title', { ns: 'cobrowse' }),
  keepMounted: true,
  ownHeader: true,
  Body: CobrowseBody,
  Presence: CobrowsePresence,
  useBadge: seat => useCobrowsing(seat).state.shared !== null,
};

const styles = StyleSheet.create({
  body: { flex: 1 },
  start: { flexGrow: 1 },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  notice: { position: 'absolute', top: 0, left: 0, right: 0 },
});
