import closeWithGrace from 'close-with-grace';
import {StartupError} from './errors.js';

/** Runs a command, ending with one plain line if it cannot start. */
export async function runCommand(command) {
  try {
    return await command();
  } catch (error) {
    if (!(error instanceof StartupError)) throw error;
    process.stderr.write(`${error.message}\n`);
    process.exit(1);
  }
}

/** Runs what `start` returns until a signal asks it to close. */
export async function runUntilStopped(start) {
  const {close, log} = await runCommand(start);
  closeWithGrace({delay: 15_000, logger: log}, async ({err}) => {
    if (err) log.fatal({err}, 'stopping after an unexpected failure');
    await close();
  });
}
