import { TurboModuleRegistry } from 'react-native';
import type { CrashReports } from './types';

type Crashlytics = typeof import('@react-native-firebase/crashlytics');

/** Firebase is linked only into builds that have its config file. */
const crashlytics: Crashlytics | null = TurboModuleRegistry.get(
  'NativeRNFBTurboCrashlytics',
)
  ? require('@react-native-firebase/crashlytics')
  : null;

const STACK_FRAME = /^\s+at .+:\d+:\d+\)?$/;

/** A message can quote a name, a note or a token, so a report has only the kind and the frames. */
function withoutMessage(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    return new Error(`A ${typeof thrown} was thrown`);
  }
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));
  const error = new Error(thrown.name);
  error.stack = [thrown.name, ...frames].join('\n');
  return error;
}

export const crashReports: CrashReports = {
  start() {
    if (crashlytics && !__DEV__) {
      // This installs Crashlytics' own handler, and ours goes in front of it.
      crashlytics.getCrashlytics();
      const report = ErrorUtils.getGlobalHandler();
      ErrorUtils.setGlobalHandler((error, fatal) =>
        report(withoutMessage(error), fatal),
      );
    }
  },
  record(error) {
    crashlytics?.recordError(
      crashlytics.getCrashlytics(),
      withoutMessage(error),
    );
  },
};
