import type { DeviceFault } from '../../protocol/media';

const FAULTS: Record<string, DeviceFault> = {
  NotAllowedError: 'denied',
  SecurityError: 'denied',
  NotFoundError: 'missing',
  OverconstrainedError: 'missing',
  // Without https there is no `mediaDevices` at all.
  TypeError: 'unsupported',
};

export const faultOf = ({ name }: Error): DeviceFault => FAULTS[name] ?? 'busy';
