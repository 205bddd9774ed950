import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import type { Seat } from '../../../protocol/events';
import { useAppDispatch, useAppSelector, useLandscape } from '../../hooks';
import { KeyboardController } from '../../platform/keyboard';
import { useFocusWhile } from '../../platform/keys';
import { panelClosed } from '../../store/callView';
import { colors, radius, space } from '../../theme';
import { CrashBoundary } from '../CrashBoundary';
import { Header, IconButton } from '../kit';
import type { CallPanel } from './CallPanel';
import { panels } from './panels';

type Props = { seat: Seat };

function Panel({
  seat,
  panel,
}: Props & { panel: CallPanel }): ReactElement | null {
  const { t } = useTranslation('call');
  const dispatch = useAppDispatch();
  const landscape = useLandscape();
  const chosen = useAppSelector(state => state.callView.panel === panel.id);
  const fullscreen = useAppSelector(state => state.callView.fullscreen);
  const close = useCallback(() => dispatch(panelClosed()), [dispatch]);
  const isOpen = chosen && !fullscreen;
  const region = useFocusWhile(isOpen);
  const [openSize, setOpenSize] = useState<{ width: number; height: number }>();
  // A field that stays mounted would keep the keyboard up, and go on taking keys unseen.
  useEffect(() => {
    if (isOpen && panel.keepMounted) {
      return () => {
        void KeyboardController.dismiss();
      };
    }
  }, [isOpen, panel]);
  const [wasOpened, setWasOpened] = useState(false);
  if (chosen && !wasOpened) {
    setWasOpened(true);
  }
  if (!chosen && !(wasOpened && panel.keepMounted)) {
    return null;
  }

  const label = panel.label();
  const narrow = landscape ? styles.narrowBeside : styles.narrowBelow;
  const place = [
    landscape ? styles.beside : styles.below,
    panel.wide ? styles.wide : narrow,
  ];
  return (
    <View
      ref={region}
      role="region"
      aria-label={label}
      aria-hidden={!isOpen}
      collapsable={false}
      onLayout={({ nativeEvent: { layout } }) =>
        isOpen && setOpenSize({ width: layout.width, height: layout.height })
      }
      style={[styles.panel, isOpen ? place : [styles.parked, openSize]]}
    >
      <Header title={label}>
        <IconButton
          icon="close"
          label={t('closePanel', { label })}
          onPress={close}
        />
      </Header>
      <CrashBoundary>
        <panel.Body seat={seat} isOpen={isOpen} close={close} />
      </CrashBoundary>
    </View>
  );
}

/** The open panel: beside the video in landscape, and below it in portrait. */
export function PanelHost({ seat }: Props): ReactElement {
  return (
    <>
      {panels.map(panel => (
        <Panel key={panel.id} seat={seat} panel={panel} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  beside: { marginRight: space.sm, marginVertical: space.xs },
  below: { marginHorizontal: space.sm, marginVertical: space.xs },
  narrowBeside: { width: 400 },
  narrowBelow: { flex: 1.2 },
  wide: { flex: 2.8 },
  // Not `display: 'none'`: iOS would destroy the native views inside, and a WebView's page with
  // them. The panel keeps the size that it had, so that its page is not laid out again.
  parked: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    height: '100%',
    maxWidth: '100%',
    maxHeight: '100%',
    opacity: 0,
    pointerEvents: 'none',
    ...Platform.select<object>({ web: { visibility: 'hidden' } }),
  },
});
