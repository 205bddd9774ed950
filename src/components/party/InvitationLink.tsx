import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Delivery, Invitation } from '../../../protocol/sessions';
import { type ColorName, colors, radius, space } from '../../theme';
import { CopyButton } from '../CopyButton';
import { Icon, type IconName, Text } from '../kit';

type Props = { invitation: Invitation };

const looks: Record<Delivery, { name: IconName; color: ColorName }> = {
  sending: { name: 'paper-plane-outline', color: 'label' },
  sent: { name: 'checkmark-circle', color: 'good' },
  failed: { name: 'alert-circle', color: 'dangerText' },
  manual: { name: 'link', color: 'label' },
};

/** The one-time link with Copy, and whether it was sent. A colleague has none. */
export function InvitationLink({ invitation }: Props): ReactElement | null {
  const { t } = useTranslation('party');
  const { link, delivery, displayName: name } = invitation;
  if (!link || !delivery) {
    return null;
  }
  return (
    <View style={styles.card}>
      <View style={styles.line}>
        <Icon size={16} {...looks[delivery]} />
        <Text
          variant="label"
          color={looks[delivery].color}
          aria-live="polite"
          style={styles.words}
        >
          {t(`link.${delivery}`)}
        </Text>
      </View>
      <View style={styles.line}>
        <Text selectable variant="meta" color="label" style={styles.words}>
          {link}
        </Text>
        <CopyButton
          value={link}
          accessibilityLabel={t('link.copyNamed', { name })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignSelf: 'stretch',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1, minWidth: 0 },
});
