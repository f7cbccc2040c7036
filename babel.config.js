const {inlined} = require('./scripts/buildSettings');

module.exports = api => {
  if (api.env('production') && !inlined.PUBLIC_URL.startsWith('https://')) {
    throw new Error(
      "A release build needs PUBLIC_URL, the server's https address.",
    );
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      [
        'transform-inline-environment-variables',
        {include: Object.keys(inlined)},
      ],
      'react-native-worklets/plugin',
    ],
  };
};
