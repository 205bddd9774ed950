import type { IoniconsIconName } from '@react-native-vector-icons/ionicons/static';
import type { ReactElement } from 'react';
import { Glyph } from '../../platform/views/Glyph';
import { type ColorName, colors } from '../../theme';

export type IconName = IoniconsIconName;

type Props = { name: IconName; size?: number; color?: ColorName };

/** Decoration only: the control or text beside it carries the accessible name. */
export function Icon({
  name,
  size = 20,
  color = 'label',
}: Props): ReactElement {
  return <Glyph name={name} size={size} color={colors[color]} aria-hidden />;
}
