import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../theme';

type Props = {
  /** What takes up the spare width: a search field or a line of text. */
  main: ReactNode;
  before?: ReactNode;
  children?: ReactNode;
};

/** The controls above a list. They wrap in a narrow window. */
export function Toolbar({ before, main, children }: Props): ReactElement {
  return (
    <View style={styles.toolbar}>
      {before}
      <View style={styles.main}>{main}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  main: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
});
