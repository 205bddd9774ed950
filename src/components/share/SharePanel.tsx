import i18next from 'i18next';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CallShare } from '../../../client/share';
import { useAction, useAppDispatch, useToast } from '../../hooks';
import { callStoreHook } from '../../hooks/callStoreHook';
import { errorText } from '../../i18n';
import { mediaRoom, useMediaState } from '../../media';
import { useFocusKept } from '../../platform/keys';
import { panelOpened } from '../../store/callView';
import { colors } from '../../theme';
import type { CallPanel, PanelProps } from '../call/CallPanel';
import { Banner, Button, ErrorBanner } from '../kit';
import { ItemViewer } from './ItemViewer';
import { ShareMenu } from './ShareMenu';
import { useScreenShare } from './useScreenShare';

const useShare = callStoreHook(
  (connection, seat) => new CallShare(connection, seat),
);

function SharePresence({
  seat,
  isOpen,
  close,
}: PanelProps): ReactElement | null {
  const { t } = useTranslation('share');
  const dispatch = useAppDispatch();
  const toast = useToast();
  const share = useShare(seat);
  const { open, showings, unseen } = share.state;
  const listed = isOpen && !open;
  const newest = unseen.at(-1);
  const screenInView = useMediaState(mediaRoom).tiles.some(
    tile => tile.sharingScreen,
  );
  const makeRoom = useEffectEvent(() => isOpen && close());

  useEffect(() => share.start(), [share]);
  useEffect(() => {
    if (showings > 0) {
      dispatch(panelOpened('share'));
    }
  }, [dispatch, showings]);
  useEffect(() => {
    if (screenInView) {
      makeRoom();
    }
  }, [screenInView]);
  useEffect(() => {
    if (listed && newest) {
      share.markSeen();
    }
  }, [share, listed, newest]);

  if (!newest || listed) {
    return null;
  }
  const openNewest = (): Promise<void> =>
    share.openForAll(newest.id).catch(error => toast(errorText(error)));
  return (
    <Banner
      icon="attach"
      text={t('arrived', { name: newest.sharedByName, title: newest.title })}
      actions={[{ label: t('open'), onPress: openNewest }]}
      onDismiss={() => share.markSeen()}
    />
  );
}

function ShareBody({ seat, isOpen }: PanelProps): ReactElement {
  const { t } = useTranslation('share');
  const share = useShare(seat);
  const { items, open } = share.state;
  const panel = useRef<View>(null);
  const screen = useScreenShare(panel, isOpen);
  const command = useAction((send: () => Promise<void>) => send());
  useFocusKept(panel, open?.id);

  return (
    <View style={styles.fill}>
      <ErrorBanner
        error={command.error}
        onRetry={command.retry}
        onDismiss={command.clear}
      />
      {open && screen.active && screen.source === 'frames' && (
        <Banner
          text={t('screen.sharingPanel')}
          actions={[{ label: t('screen.stop'), onPress: screen.toggle }]}
        />
      )}
      <View ref={panel} collapsable={false} style={styles.fill}>
        {open ? (
          <ItemViewer
            key={open.id}
            item={open}
            subtitle={t('viewer.forAll')}
            onTurn={page => share.turnPage(open.id, page)}
          >
            <Button
              variant="secondary"
              label={t('viewer.stop')}
              onPress={() => command.run(() => share.closeForAll(open.id))}
            />
          </ItemViewer>
        ) : (
          isOpen && (
            <ShareMenu
              items={items}
              screen={screen}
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
  wide: true,
  keepMounted: true,
  Body: ShareBody,
  Presence: SharePresence,
  useBadge: seat => useShare(seat).state.unseen.length,
};

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.surface },
});
