import {
  memo,
  type ReactElement,
  useCallback,
  useDeferredValue,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Seat } from '../../../protocol/events';
import type { Offer } from '../../../protocol/offers';
import { serverUrl } from '../../api/client';
import { useAppDispatch, useAppSelector, useLandscape } from '../../hooks';
import { Stage } from '../../media';
import { inertIf, useFocusWhile } from '../../platform/input/focus';
import { KeyboardAvoidingView } from '../../platform/input/keyboard';
import { SystemBars } from '../../platform/views/SystemBars';
import type { AppState } from '../../store';
import { fullscreenToggled } from '../../store/callView';
import { deviceChanged } from '../../store/device';
import { selectOffer, selectSeat } from '../../store/selectors';
import { colors, radius, space } from '../../theme';
import { DialogLayer } from '../kit';
import { DiallingView } from '../party/DiallingView';
import { CallControls } from './CallControls';
import { CallHeader } from './CallHeader';
import { CallNotices } from './CallNotices';
import { IncomingSheet } from './IncomingSheet';
import { PanelHost } from './PanelHost';
import { useCallChrome } from './useCallChrome';
import { usePlaces } from './usePlaces';

type Props = { seat: Seat | null; offer: Offer | null };

function ReportingStage(): ReactElement {
  const dispatch = useAppDispatch();
  const report = useCallback(
    (outdated: AppState['device']['outdated']) =>
      dispatch(deviceChanged({ outdated })),
    [dispatch],
  );
  return <Stage serverUrl={serverUrl()} onOutdated={report} />;
}

const KeptStage = memo(ReportingStage);

/** The stage keeps its place in this tree in every state, since unmounting it would end the call. */
function Layout({ seat, offer }: Props): ReactElement {
  const { t } = useTranslation('call');
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const landscape = useLandscape();
  const previewFrame = useAppSelector(state => state.callView.previewFrame);
  const { fullscreen, shown, reveal } = useCallChrome(
    seat !== null,
    offer !== null,
  );
  const [sheetHeight, setSheetHeight] = useState(0);
  const { places, onLayout } = usePlaces(seat);

  const dialling = seat?.session.state === 'connecting';
  const live = dialling ? null : seat;
  // A call can end in mid-sentence, and the next space must not press a button on Home.
  const body = useFocusWhile(live !== null, { handBack: false });
  const idle = !seat && !offer;
  const parked = idle && !previewFrame;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bar = [sides, fullscreen && styles.floating, !shown && styles.hidden];
  const preview = previewFrame ? [styles.preview, previewFrame] : styles.parked;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={seat !== null}
      style={[
        styles.layer,
        seat ? styles.inCall : offer ? styles.ringing : styles.idle,
      ]}
    >
      <SystemBars
        hidden={fullscreen}
        overDark={!idle}
        onShown={() => dispatch(fullscreenToggled())}
      />
      {live && (
        <View
          key={live.session.id}
          style={[bar, styles.top, { paddingTop: insets.top }]}
        >
          <CallHeader seat={live} />
          <CallNotices seat={live} />
        </View>
      )}
      <View
        ref={body}
        role={live ? 'group' : undefined}
        aria-label={live ? t('callNotice.title') : undefined}
        onLayout={onLayout}
        style={[
          styles.body,
          dialling && landscape && styles.sideBySide,
          seat &&
            !fullscreen && {
              marginLeft: insets.left + space.xs,
              marginRight: insets.right + space.xs,
            },
          dialling && {
            paddingTop: insets.top + space.sm,
            paddingBottom: insets.bottom + space.sm,
          },
          offer && [
            styles.aboveSheet,
            {
              paddingTop: insets.top + space.lg,
              paddingBottom: sheetHeight + space.md,
            },
          ],
        ]}
      >
        <View
          aria-hidden={parked}
          {...inertIf(parked)}
          collapsable={false}
          style={
            seat
              ? [
                  places.faces ?? styles.stage,
                  !fullscreen && styles.framed,
                  places.faces && styles.byPanel,
                ]
              : offer
              ? styles.selfView
              : preview
          }
        >
          <KeptStage />
        </View>
        {live && (
          <PanelHost key={live.session.id} seat={live} places={places} />
        )}
        {seat && dialling && (
          <View style={styles.body}>
            <DiallingView seat={seat} />
          </View>
        )}
      </View>
      {live && (
        <View
          onTouchStart={reveal}
          onPointerMove={reveal}
          style={[bar, styles.bottom, { paddingBottom: insets.bottom }]}
        >
          <CallControls seat={live} />
        </View>
      )}
      {offer && (
        <IncomingSheet key={offer.id} offer={offer} onHeight={setSheetHeight} />
      )}
    </KeyboardAvoidingView>
  );
}

const CallLayout = memo(Layout);

/** The render that follows Accept is deferred, so that the first frame does not wait for it. */
export function CallLayer(): ReactElement {
  const seat = useDeferredValue(useAppSelector(selectSeat));
  const offer = useDeferredValue(useAppSelector(selectOffer));
  return (
    <DialogLayer>
      <CallLayout seat={seat} offer={offer} />
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0 },
  idle: { pointerEvents: 'none' },
  ringing: { backgroundColor: colors.scrim },
  inCall: { backgroundColor: colors.ink },
  top: { top: 0 },
  bottom: { bottom: 0 },
  floating: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    backgroundColor: colors.onInkScrim,
  },
  hidden: { display: 'none' },
  body: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  aboveSheet: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: space.lg,
  },
  stage: { flex: 1 },
  framed: {
    margin: space.xs,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  // Chromium skips the ground under opaque video, which can leave its rounded corners white.
  byPanel: Platform.select({ web: { opacity: 0.999 }, default: {} }),
  selfView: {
    flex: 1,
    width: '100%',
    maxWidth: 256,
    maxHeight: 144,
    borderRadius: radius.dialog,
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
  preview: {
    position: 'absolute',
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.ink,
  },
  parked: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
