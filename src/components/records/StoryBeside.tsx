import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLandscape } from '../../hooks';
import { colors, space } from '../../theme';
import { FormScroll } from '../kit';
import { CallStory } from './CallStory';

type Props = { sessionId: string; children: ReactNode };

/** A record's form, with the call's story beside it or, in portrait, below. Turning the tablet leaves the form as it is. */
export function StoryBeside({ sessionId, children }: Props): ReactElement {
  const { t } = useTranslation('records');
  const isBeside = useLandscape();
  const { bottom } = useSafeAreaInsets();
  const story = <CallStory sessionId={sessionId} />;
  return (
    <View style={styles.panes}>
      <View style={styles.pane}>
        <FormScroll>
          {children}
          {!isBeside && story}
        </FormScroll>
      </View>
      {isBeside && (
        <View style={[styles.pane, styles.side]}>
          <ScrollView
            role="region"
            aria-label={t('story.title')}
            tabIndex={0}
            contentContainerStyle={[
              styles.story,
              { paddingBottom: bottom + space.xl },
            ]}
          >
            {story}
          </ScrollView>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  side: { borderLeftWidth: 1, borderLeftColor: colors.hairline },
  story: { gap: space.xl, padding: space.xl },
});
