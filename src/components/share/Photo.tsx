import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import {
  photoActions,
  scrollAfterZoom,
  WHOLE_PHOTO,
} from '../../../client/share/photoView';
import { useToast } from '../../hooks';
import { saveFile } from '../../platform/files/filePicker';
import { colors, space } from '../../theme';
import { IconButton } from '../kit';

type Props = {
  uri: string;
  title: string;
  onLoad: () => void;
  onError: () => void;
};

const icons = { zoomOut: 'remove', zoomIn: 'add', rotate: 'refresh' } as const;

/** An image that can be zoomed, rotated and saved. */
export function Photo({ uri, title, onLoad, onError }: Props): ReactElement {
  const { t } = useTranslation('share', { keyPrefix: 'photo' });
  const toast = useToast();
  const [view, setView] = useState(WHOLE_PHOTO);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const scroll = useRef({ x: 0, y: 0 });
  const centred = useRef({ x: 0, y: 0 });
  const [width, height] = [room.width * view.zoom, room.height * view.zoom];

  return (
    <View style={styles.fill}>
      <View
        style={styles.fill}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      >
        <ScrollView
          ref={down}
          tabIndex={0}
          style={StyleSheet.absoluteFill}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            (scroll.current.y = nativeEvent.contentOffset.y)
          }
          onContentSizeChange={() =>
            down.current?.scrollTo({ y: centred.current.y, animated: false })
          }
        >
          <ScrollView
            ref={across}
            horizontal
            tabIndex={0}
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) =>
              (scroll.current.x = nativeEvent.contentOffset.x)
            }
            onContentSizeChange={() =>
              across.current?.scrollTo({
                x: centred.current.x,
                animated: false,
              })
            }
          >
            <View style={[styles.canvas, { width, height }]}>
              <Image
                source={{ uri }}
                accessibilityLabel={title}
                resizeMode="contain"
                resizeMethod="resize"
                onLoad={onLoad}
                onError={onError}
                style={[
                  view.turns % 2 === 1
                    ? { width: height, height: width }
                    : { width, height },
                  { transform: [{ rotate: `${view.turns * 90}deg` }] },
                ]}
              />
            </View>
          </ScrollView>
        </ScrollView>
      </View>
      <View style={styles.bar}>
        {photoActions(view).map(([action, next]) => (
          <IconButton
            key={action}
            icon={icons[action]}
            label={t(action)}
            disabled={!next}
            onPress={() => {
              const factor = next!.zoom / view.zoom;
              centred.current = {
                x: scrollAfterZoom(scroll.current.x, room.width, factor),
                y: scrollAfterZoom(scroll.current.y, room.height, factor),
              };
              setView(next!);
            }}
          />
        ))}
        <IconButton
          icon="download-outline"
          label={t('save')}
          onPress={() =>
            saveFile(uri, title, 'image/jpeg').catch(() => toast(t('notSaved')))
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  canvas: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.surface,
  },
});
