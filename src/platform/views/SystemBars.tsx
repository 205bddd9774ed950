import type { ReactElement } from 'react';
import { SystemBars as EdgeToEdgeBars } from 'react-native-edge-to-edge';
import type { SystemBarsProps } from '../types';

export function SystemBars({
  hidden,
  overDark,
}: SystemBarsProps): ReactElement {
  return <EdgeToEdgeBars hidden={hidden} style={overDark ? 'light' : 'dark'} />;
}
