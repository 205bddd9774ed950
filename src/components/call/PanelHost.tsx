import {
  type ReactElement,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import type { Seat } from '../../../protocol/events';
import { useAppSelector } from '../../hooks';
import { mediaRoom, useMediaState } from '../../media';
import { useFocusWhile } from '../../platform/input/focus';
import { KeyboardController } from '../../platform/input/keyboard';
import { isWide } from '../../store/callView';
import { colors, radius, space } from '../../theme';
import { CrashBoundary } from '../CrashBoundary';
import { EmptyState } from '../kit';
import type { CallPanel } from './CallPanel';
import { PanelHeader } from './PanelHeader';
import { panels } from './panels';
import type { Places } from './places';
import { usePanel } from './usePanel';

type Props = { seat: Seat; places: Places };
type PanelFrameProps = Props & {
  panel: CallPanel;
  /** The panel that has the focus. */
  focused: RefObject<CallPanel | null>;
};

function Cover(): ReactElement {
  const { t } = useTranslation('call', { keyPrefix: 'covered' });
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.cover}>
      <EmptyState icon="eye-off-outline" title={t('title')} hint={t('hint')} />
    </ScrollView>
  );
}

function Panel({
  seat,
  places,
  panel,
  focused,
}: PanelFrameProps): ReactElement | null {
  const { isOpen, close } = usePanel(panel);
  const chosen = useAppSelector(
    ({ callView: { wide, side } }) => wide === panel.id || side === panel.id,
  );
  const wide = isWide(panel.id);
  const { appOnShow } = useMediaState(mediaRoom);
  const covered = appOnShow && !wide && !panel.seenByAll;
  const region = useFocusWhile(isOpen);
  const [openSize, setOpenSize] = useState<{ width: number; height: number }>();
  // A field that stays mounted would keep the keyboard up, and go on taking keys unseen.
  useEffect(() => {
    const isOthers = (): boolean => (focused.current ?? panel) !== panel;
    if (isOpen && panel.keepMounted) {
      return () => {
        if (!isOthers()) {
          void KeyboardController.dismiss();
        }
      };
    }
  }, [isOpen, panel, focused]);
  const [wasOpened, setWasOpened] = useState(false);
  if (chosen && !wasOpened) {
    setWasOpened(true);
  }
  if (!chosen && !(wasOpened && panel.keepMounted)) {
    return null;
  }

  const place = wide ? places.wide : places.side;
  return (
    <View
      ref={region}
      role="region"
      aria-label={panel.label()}
      aria-hidden={!isOpen}
      collapsable={false}
      onLayout={({ nativeEvent: { layout } }) =>
        isOpen && setOpenSize({ width: layout.width, height: layout.height })
      }
      onFocus={() => (focused.current = panel)}
      onBlur={() => (focused.current = null)}
      style={[
        styles.panel,
        isOpen ? [styles.open, place] : [styles.parked, openSize],
      ]}
    >
      {!panel.ownHeader && <PanelHeader seat={seat} panel={panel} />}
      {covered && <Cover />}
      <View style={covered ? styles.hidden : styles.body}>
        <CrashBoundary>
          <panel.Body seat={seat} isOpen={isOpen} close={close} />
        </CrashBoundary>
      </View>
    </View>
  );
}

/** The shared thing and the side pane, each in its place. */
export function PanelHost(props: Props): ReactElement {
  const focused = useRef<CallPanel>(null);
  return (
    <>
      {panels.map(panel => (
        <Panel key={panel.id} {...props} panel={panel} focused={focused} />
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
  open: { margin: space.xs },
  body: { flex: 1 },
  cover: { flexGrow: 1 },
  hidden: { display: 'none' },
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
