import type { DeviceKind, DeviceMenu, MediaState } from '../protocol/media';

/** The control that each menu stands beside, and what it offers. */
export const DEVICE_MENUS = {
  microphone: ['microphone', 'speaker'],
  camera: ['camera'],
} satisfies Record<string, DeviceKind[]>;
export type DeviceMenuName = keyof typeof DEVICE_MENUS;

/** Those of the kinds that this platform lets a person choose among. */
export function choosable(
  { devices }: MediaState,
  kinds: DeviceKind[],
): DeviceKind[] {
  return kinds.filter(kind => devices[kind].options.length > 0);
}

/** Sound can follow the system's default, which has no id. A system names no default camera. */
export function rowsOf(
  kind: DeviceKind,
  { options }: DeviceMenu,
  defaultLabel: string,
): { id: string | null; label: string }[] {
  return kind === 'camera'
    ? options
    : [{ id: null, label: defaultLabel }, ...options];
}
