import type { CrashReports } from './types';

// Crashlytics has no browser SDK, so errors stay in the console.
export const crashReports: CrashReports = {
  start() {},
  record: error => console.error(error),
};
