import {setTimeout as sleep} from 'node:timers/promises';

const PATIENCE_MS = 90_000;

/** Waits for `read` to give something truthy, and returns it. */
export async function eventually(read) {
  const deadline = Date.now() + PATIENCE_MS;
  while (Date.now() < deadline) {
    const value = await read();
    if (value) return value;
    await sleep(20);
  }
  throw new Error(`Never became true: ${read}`);
}
