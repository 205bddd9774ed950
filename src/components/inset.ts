import type { ViewStyle } from 'react-native';
import { space } from '../theme';

/** Lines a control up with the rows of the list below it. */
export const inset: ViewStyle = {
  marginHorizontal: space.lg,
  marginTop: space.sm,
  marginBottom: space.xs,
};
