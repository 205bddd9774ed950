import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedItem } from '../../../protocol/share';
import { useContentInfiniteQuery } from '../../api/content';
import type { Action } from '../../hooks/useAction';
import { space } from '../../theme';
import { Button, PagedList, Text } from '../kit';
import { ContentRow, SharedRow } from './ItemRows';
import type { ScreenShare } from './useScreenShare';

type Props = {
  items: SharedItem[];
  screen: ScreenShare;
  onOpen: (id: string) => void;
  onShare: (contentId: string) => void;
  sending: Action<[]>;
};

function Heading({ text }: { text: string }): ReactElement {
  return (
    <Text
      variant="label"
      color="secondary"
      role="heading"
      style={styles.heading}
    >
      {text}
    </Text>
  );
}

/** All that an agent can show: their screen, a file, what the call already has, and the library. */
export function ShareMenu({
  items,
  screen,
  onOpen,
  onShare,
  sending,
}: Props): ReactElement {
  const { t } = useTranslation('share');
  const library = useContentInfiniteQuery();
  const header = (
    <>
      <View style={styles.own}>
        <View style={styles.buttons}>
          {screen.source && (
            <Button
              variant="secondary"
              icon="desktop-outline"
              label={t(screen.active ? 'screen.stop' : 'screen.start')}
              onPress={screen.toggle}
            />
          )}
          <Button
            variant="secondary"
            icon="attach"
            label={t('sendFile')}
            busy={sending.busy}
            onPress={sending.run}
          />
        </View>
        {screen.failed && (
          <Text variant="meta" color="danger" role="alert">
            {t('screen.failed')}
          </Text>
        )}
        {screen.source === 'frames' && (
          <Text variant="meta" color="secondary">
            {t('screen.panelOnly')}
          </Text>
        )}
      </View>
      {items.length > 0 && <Heading text={t('sharedInCall')} />}
      {[...items].reverse().map(item => (
        <SharedRow key={item.id} item={item} onOpen={() => onOpen(item.id)} />
      ))}
      <Heading text={t('library')} />
    </>
  );
  return (
    <>
      {!library.data && header}
      <PagedList
        query={library}
        ListHeaderComponent={header}
        keyOf={({ id }) => id}
        renderRow={item => (
          <ContentRow
            item={item}
            trailing={
              <Text variant="rowTitle" color="ink">
                {t('shareWithAll')}
              </Text>
            }
            onPress={() => onShare(item.id)}
          />
        )}
        empty={{
          icon: 'library-outline',
          title: t('libraryEmpty'),
          hint: t('libraryEmptyHint'),
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  own: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.lg },
  heading: {
    paddingHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.xs,
  },
});
