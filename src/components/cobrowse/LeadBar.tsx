import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Cobrowsing } from '../../../client/cobrowse/cobrowsing';
import type { Tone, Wording } from '../../../client/cobrowse/wording';
import { space } from '../../theme';
import {
  Badge,
  Button,
  Dialog,
  DialogActions,
  type IconName,
  ListRow,
  Text,
} from '../kit';

type Props = {
  cobrowsing: Cobrowsing;
  selfId: string;
  leading: boolean;
  wording: Wording;
};

const icons: Record<Tone, IconName> = {
  good: 'eye-outline',
  neutral: 'hourglass-outline',
  warning: 'eye-off-outline',
  danger: 'alert-circle-outline',
};

/** Who leads and who follows, with the controls that change that. */
export function LeadBar({
  cobrowsing,
  selfId,
  leading,
  wording: { leader, followers },
}: Props): ReactElement {
  const { t } = useTranslation(['cobrowse', 'common']);
  const [choosing, setChoosing] = useState(false);

  function handTo(leaderId: string): void {
    setChoosing(false);
    void cobrowsing.command('cobrowse.lead', { leaderId });
  }

  function give(): void {
    const [first, second] = followers;
    if (second) {
      setChoosing(true);
    } else if (first) {
      handTo(first.person.id);
    }
  }

  return (
    <View style={styles.bar}>
      <View style={styles.people}>
        <Text
          variant="rowTitle"
          role="status"
          numberOfLines={1}
          style={leading && styles.whole}
        >
          {leader}
        </Text>
        {leading && (
          <ScrollView
            horizontal
            tabIndex={0}
            contentContainerStyle={styles.followers}
          >
            {followers.map(({ person, text, tone }) => (
              <Badge
                key={person.id}
                label={text}
                tone={tone}
                icon={icons[tone]}
              />
            ))}
          </ScrollView>
        )}
      </View>
      <Button
        variant={leading ? 'secondary' : 'primary'}
        label={t(leading ? 'giveControl' : 'takeControl')}
        onPress={leading ? give : () => handTo(selfId)}
      />
      <Button
        variant="dangerText"
        label={t('stop')}
        accessibilityLabel={t('stopLabel')}
        onPress={() => cobrowsing.stop()}
      />
      {choosing && leading && (
        <Dialog title={t('giveControl')} onClose={() => setChoosing(false)}>
          <View>
            {followers.map(({ person, text }) => (
              <ListRow
                key={person.id}
                icon="person-outline"
                title={person.displayName}
                subtitle={text}
                onPress={() => handTo(person.id)}
              />
            ))}
          </View>
          <DialogActions>
            <Button
              variant="secondary"
              label={t('common:cancel')}
              onPress={() => setChoosing(false)}
            />
          </DialogActions>
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
  },
  // In a narrow window they keep a line to themselves, above the buttons.
  people: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 260,
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
  },
  whole: { flexShrink: 0 },
  followers: { gap: space.xs },
});
