const { existsSync } = require('node:fs');
const { join } = require('node:path');

// Firebase breaks the build, or the launch, without its config file. So each platform links it
// only once that file is there.
const firebase = {
  platforms: Object.fromEntries(
    Object.entries({
      android: 'android/app/google-services.json',
      ios: 'ios/GoogleService-Info.plist',
    })
      .filter(([, file]) => !existsSync(join(__dirname, file)))
      .map(([platform]) => [platform, null]),
  ),
};

module.exports = {
  // `npm run dev` and `npm run build` install the pods.
  project: { ios: { automaticPodsInstallation: false } },
  dependencies: {
    '@react-native-firebase/app': firebase,
    '@react-native-firebase/crashlytics': firebase,
  },
};
