import 'react-native-get-random-values';

export const randomUint32 = () =>
  global.crypto.getRandomValues(new Uint32Array(1))[0];
