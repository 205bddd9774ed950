const SECRET = 'Carmen Ruiz owes 40\n    at home.example:1:2\nBearer abc';

/** Loads the adapter as a release build with these native modules would. */
function launch(linked = {}) {
  jest.resetModules();
  Object.assign(require('react-native').NativeModules, linked);
  const { crashReports } = require('../src/platform/crashReports');
  Object.assign(globalThis, { __DEV__: false });
  crashReports.start();
  Object.assign(globalThis, { __DEV__: true });
  return crashReports;
}

test('without Firebase, crashes are left to React Native', () => {
  const handler = ErrorUtils.getGlobalHandler();
  launch().record(new Error(SECRET));
  expect(ErrorUtils.getGlobalHandler()).toBe(handler);
});

test('a crash report has the kind of error and its frames, and none of its text', async () => {
  const reports: any[] = [];
  const passedOn: Error[] = [];
  let reported = () => {};
  ErrorUtils.setGlobalHandler(error => passedOn.push(error));
  const crashReports = launch({
    NativeRNFBTurboApp: {
      NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
      addListener() {},
      removeListeners() {},
    },
    NativeRNFBTurboUtils: {},
    NativeRNFBTurboCrashlytics: {
      isCrashlyticsCollectionEnabled: true,
      isErrorGenerationOnJSCrashEnabled: true,
      isCrashlyticsJavascriptExceptionHandlerChainingEnabled: true,
      setAttribute: async () => {},
      async recordErrorPromise(report: unknown) {
        reports.push(report);
        reported();
      },
    },
  });

  await new Promise<void>(resolve => {
    reported = resolve;
    crashReports.record(new RangeError(SECRET));
  });
  await ErrorUtils.getGlobalHandler()(new TypeError(SECRET), true);

  expect(reports).toMatchObject([
    { message: 'RangeError' },
    { message: 'TypeError' },
  ]);
  expect(reports[1].frames[0].file).toContain('platformCrashReports.test');
  expect(
    JSON.stringify([reports, passedOn[0].message, passedOn[0].stack]),
  ).not.toMatch(/Carmen|home\.example|Bearer/);
});
