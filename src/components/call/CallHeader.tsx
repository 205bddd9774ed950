import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Seat } from '../../../protocol/events';
import type { Quality } from '../../../protocol/media';
import { useAppSelector } from '../../hooks';
import { useLanguageName } from '../../hooks/useLanguageName';
import { mediaRoom, useMediaState } from '../../media';
import { selectOnline } from '../../store/selectors';
import { type ColorName, space } from '../../theme';
import { factLine } from '../../utils/factLine';
import { Clock } from '../Clock';
import { Icon, Text } from '../kit';
import { NextStatus } from './NextStatus';

const qualityColors: Record<Quality, ColorName> = {
  unknown: 'onInkSecondary',
  good: 'onInkGood',
  fair: 'onInkWarning',
  poor: 'onInkDanger',
};

function QualityMeter(): ReactElement {
  const { t } = useTranslation('call');
  const { quality } = useMediaState(mediaRoom);
  return (
    <View style={styles.quality}>
      <Icon
        name={quality === 'good' ? 'cellular' : 'cellular-outline'}
        size={16}
        color={qualityColors[quality]}
      />
      <Text variant="label" color={qualityColors[quality]}>
        {t(`quality.${quality}`)}
      </Text>
    </View>
  );
}

export function CallHeader({
  seat: { session },
}: {
  seat: Seat;
}): ReactElement {
  const { t } = useTranslation('call');
  const online = useAppSelector(selectOnline);
  const count = session.participants.length;
  const language = useLanguageName(
    session.participants.find(person => person.language)?.language,
  );
  const facts = factLine([
    session.skillName,
    language,
    count > 2 && t('people', { count }),
  ]);

  return (
    <View style={styles.header}>
      <View style={styles.words}>
        <Text variant="title" color="onInk" role="heading" numberOfLines={1}>
          {session.partyLeft
            ? t('partyLeft', { name: session.partyName })
            : session.partyName}
        </Text>
        {facts ? (
          <Text variant="label" color="onInkSecondary" numberOfLines={1}>
            {facts}
          </Text>
        ) : null}
      </View>
      <View style={styles.state}>
        {online && <QualityMeter />}
        <Clock
          since={session.startedAt}
          variant="rowTitle"
          color="onInk"
          testID="call-time"
        />
        <NextStatus />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.lg,
    rowGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  // In a narrow window the name keeps a line to itself, and the call's state goes below it.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
  state: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  quality: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
