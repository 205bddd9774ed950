import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AccessibilityInfo,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Offer } from '../../../protocol/offers';
import { useAction, useAppDispatch } from '../../hooks';
import { useLanguageName } from '../../hooks/useLanguageName';
import { useFocusWhile } from '../../platform/input/focus';
import { FloatingSheet } from '../../platform/views/FloatingSheet';
import { acceptOffer, declineOffer } from '../../store/calls';
import { colors, radius, space } from '../../theme';
import { describeOffer } from '../../utils/describeOffer';
import { CallerInBrief } from '../caller/CallerInBrief';
import { VerifiedBadge } from '../caller/VerifiedBadge';
import { Badge, Button, ErrorBanner, Text } from '../kit';
import { Countdown } from './Countdown';

const SHEET_WIDTH = 560;

type Props = {
  offer: Offer;
  /** How much of the screen's foot the sheet takes, so that the self-view sits above it. */
  onHeight: (height: number) => void;
};

export function IncomingSheet({ offer, onHeight }: Props): ReactElement {
  const { t } = useTranslation('call');
  const dispatch = useAppDispatch();
  const { width } = useWindowDimensions();
  const bottomInset = useSafeAreaInsets().bottom + space.xl;
  const accept = useAction(() => dispatch(acceptOffer(offer.id)));
  const sheet = useFocusWhile(true);
  const language = useLanguageName(offer.language);
  const reason = describeOffer(offer);
  const announcement = `${reason} ${offer.customerName}`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <FloatingSheet
      bottomInset={bottomInset}
      sideInset={Math.max(space.lg, (width - SHEET_WIDTH) / 2)}
    >
      <View
        ref={sheet}
        role="alertdialog"
        aria-label={t('offer.kind.call')}
        onLayout={({ nativeEvent }) =>
          onHeight(nativeEvent.layout.height + bottomInset)
        }
        style={styles.sheet}
      >
        <View style={styles.row}>
          <View style={styles.words}>
            <Text variant="detail" color="secondary" numberOfLines={2}>
              {reason}
            </Text>
            <Text variant="headline" numberOfLines={2}>
              {offer.customerName}
            </Text>
            {offer.verified && (
              <CallerInBrief brief={offer.verified} now={offer.createdAt} />
            )}
            <View style={styles.facts}>
              {(offer.verified || offer.requestId) && (
                <VerifiedBadge verified={Boolean(offer.verified)} />
              )}
              {offer.skillName ? (
                <Badge icon="pricetag-outline" label={offer.skillName} />
              ) : null}
              {language && <Badge icon="language-outline" label={language} />}
              {offer.channel && (
                <Badge
                  icon={
                    offer.channel === 'web'
                      ? 'globe-outline'
                      : 'phone-portrait-outline'
                  }
                  label={t(`channel.${offer.channel}`)}
                />
              )}
            </View>
          </View>
          <Countdown until={offer.expiresAt} />
        </View>
        {offer.note ? (
          <ScrollView tabIndex={0} style={styles.note}>
            <Text variant="detail" color="label" style={styles.noteText}>
              {offer.note}
            </Text>
          </ScrollView>
        ) : null}
        <ErrorBanner
          error={accept.error}
          onRetry={accept.retry}
          style={styles.error}
        />
        <View style={styles.row}>
          <Button
            variant="secondary"
            icon="close"
            label={t('offer.decline')}
            disabled={accept.busy}
            onPress={() => dispatch(declineOffer(offer.id))}
            style={styles.answer}
          />
          <Button
            variant="good"
            icon="videocam"
            label={t('offer.accept')}
            busy={accept.busy}
            onPress={accept.run}
            style={styles.answer}
          />
        </View>
        <Text variant="meta" color="secondary" style={styles.footnote}>
          {t('offer.private')}
        </Text>
      </View>
    </FloatingSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    gap: space.lg,
    padding: space.xl,
    paddingBottom: space.lg,
    borderRadius: radius.dialog,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    marginTop: space.xs,
  },
  noteText: { padding: space.md },
  note: {
    flexGrow: 0,
    maxHeight: 200,
    borderRadius: radius.control,
    backgroundColor: colors.raised,
  },
  error: { borderRadius: radius.control },
  answer: { flex: 1, minHeight: 56 },
  footnote: { textAlign: 'center' },
});
