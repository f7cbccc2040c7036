import which from 'which';
import {readEnvironment} from '../../server/src/settings.js';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function chromiumLaunchOptions() {
  const executablePath =
    readEnvironment().CHROMIUM_PATH ??
    COMMANDS.map(name => which.sync(name, {nothrow: true})).find(Boolean);
  if (!executablePath)
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  return {executablePath, args: ['--disable-gpu', '--disable-quic']};
}
