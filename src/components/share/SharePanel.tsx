import i18next from 'i18next';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { namesOf } from '../../../client/names';
import { CallShare } from '../../../client/share';
import { CallSpotlight } from '../../../client/spotlight';
import {
  useAction,
  useAppDispatch,
  useAppSelector,
  useToast,
} from '../../hooks';
import { callStoreHook } from '../../hooks/callStoreHook';
import { errorText } from '../../i18n';
import { ItemViewer } from '../../platform/deferred';
import { panelOpened } from '../../store/callView';
import { selectAside } from '../../store/hold';
import { colors } from '../../theme';
import type { CallPanel, PanelProps } from '../call/CallPanel';
import { Banner, Button, ErrorBanner, IconButton } from '../kit';
import { PictureTools } from './PictureTools';
import { ScreenSign } from './ScreenSign';
import { ShareMenu } from './ShareMenu';
import { useScreenShare } from './useScreenShare';
import { useSendFile } from './useSendFile';

const useShare = callStoreHook(
  (connection, seat) => new CallShare(connection, seat),
);
const useSpotlight = callStoreHook(
  (connection, seat) => new CallSpotlight(connection, seat, 'document'),
);

function SharePresence({ seat, isOpen }: PanelProps): ReactElement {
  const { t } = useTranslation('share');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const share = useShare(seat);
  const spotlight = useSpotlight(seat);
  const { open, unseen } = share.state;
  const { cue } = spotlight.state;
  const listed = isOpen && !open;
  const newest = unseen.at(-1);

  const aside = useAppSelector(selectAside);
  useEffect(() => share.start(), [share]);
  useEffect(() => share.setAlone(aside), [share, aside]);
  useEffect(() => spotlight.start(), [spotlight]);

  useEffect(() => {
    if (cue !== null) {
      dispatch(panelOpened('share'));
    }
  }, [dispatch, cue]);
  useEffect(() => {
    if (listed && newest) {
      share.markSeen();
    }
  }, [share, listed, newest]);

  const openForAll = (id: string): Promise<void> =>
    share.openForAll(id).then(
      () => {
        dispatch(panelOpened('share'));
      },
      error => toast(errorText(error)),
    );
  return (
    <>
      <ScreenSign seat={seat} />
      <PictureTools seat={seat} />
      {newest && !listed && (
        <Banner
          icon="attach"
          text={t('arrived', {
            name: newest.sharedByName,
            title: newest.title,
          })}
          actions={[{ label: t('open'), onPress: () => openForAll(newest.id) }]}
          onDismiss={() => share.markSeen()}
        />
      )}
    </>
  );
}

function ShareBody({ seat, isOpen }: PanelProps): ReactElement {
  const { t } = useTranslation(['share', 'hold']);
  const share = useShare(seat);
  const aside = useAppSelector(selectAside);
  const { items, open } = share.state;
  const spotlight = useSpotlight(seat);
  const away = spotlight.lookingAway(seat.session.participants);
  const [drawn, setDrawn] = useState(false);
  const panel = useRef<View>(null);
  const screen = useScreenShare(panel, isOpen);
  const command = useAction((send: () => Promise<void>) => send());
  const sending = useSendFile(seat.session.id, isOpen);
  useEffect(
    () => spotlight.setSeen(isOpen && drawn),
    [spotlight, isOpen, drawn],
  );

  return (
    <View style={styles.fill}>
      <ErrorBanner
        error={command.error}
        onRetry={command.retry}
        onDismiss={command.clear}
      />
      <ErrorBanner error={sending.error} onDismiss={sending.clear} />
      <View ref={panel} collapsable={false} style={styles.fill}>
        {open ? (
          <ItemViewer
            key={open.id}
            item={open}
            subtitle={
              aside
                ? t('hold:alone')
                : away.length > 0
                ? t('viewer.notSeenBy', { names: namesOf(away) })
                : t('viewer.forAll')
            }
            onTurn={(page, scroll) => share.turnPage(open.id, page, scroll)}
            onDrawn={setDrawn}
          >
            {away.length > 0 && !aside && (
              <IconButton
                icon="eye-outline"
                label={t('viewer.showAgain')}
                onPress={() => command.run(() => share.openForAll(open.id))}
              />
            )}
            <Button
              variant="secondary"
              label={t(aside ? 'hold:backToList' : 'viewer.stop')}
              onPress={() =>
                aside
                  ? share.view(null)
                  : command.run(() => share.closeForAll(open.id))
              }
            />
          </ItemViewer>
        ) : (
          isOpen && (
            <ShareMenu
              items={items}
              screen={screen}
              sending={sending}
              onOpen={id => command.run(() => share.openForAll(id))}
              onShare={id => command.run(() => share.shareContent(id))}
            />
          )
        )}
      </View>
    </View>
  );
}

export const sharePanel: CallPanel = {
  id: 'share',
  icon: 'share-outline',
  label: () => i18next.t('title', { ns: 'share' }),
  keepMounted: true,
  Body: ShareBody,
  Presence: SharePresence,
  useBadge: seat => useShare(seat).state.unseen.length,
};

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.surface },
});
