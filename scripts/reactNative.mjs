import {execFileSync} from 'node:child_process';

/** Runs the React Native CLI and returns what it printed. */
export const reactNative = (...args) =>
  execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', ...args],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      encoding: 'utf8',
      maxBuffer: Infinity,
    },
  );
