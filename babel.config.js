module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod needs the first, and the worklets plugin must come last.
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
};
