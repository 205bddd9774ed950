import glyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

type Props = { name: keyof typeof glyphs; size: number; color: string };

/** The library's own component requires all of React Native, which keeps its unused parts in the page. */
export function Glyph({ name, size, color }: Props): ReactElement {
  return (
    <Text aria-hidden style={[styles.glyph, { fontSize: size, color }]}>
      {String.fromCodePoint(glyphs[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'Ionicons', fontWeight: 'normal', userSelect: 'none' },
});
