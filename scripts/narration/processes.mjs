import {execFile} from 'node:child_process';
import os from 'node:os';
import {promisify} from 'node:util';

const execFileAsync = promisify(execFile);
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const CONCURRENCY = Math.ceil(os.availableParallelism() / 2);

/** Resolves to `{stdout, stderr}`; rejects when the exit code is not 0. */
export function runCommand(command, args) {
  return execFileAsync(command, args.map(String), {
    maxBuffer: MAX_OUTPUT_BYTES,
  });
}

/** Maps `items` in order with one pending `callback` for every two CPU cores. */
export async function mapConcurrently(items, callback) {
  const results = [];
  let nextIndex = 0;

  async function runWorker() {
    while (nextIndex < items.length) {
      const index = nextIndex++;
      results[index] = await callback(items[index]);
    }
  }

  await Promise.all(Array.from({length: CONCURRENCY}, runWorker));
  return results;
}

/** Runs a command-line entry point and reports a failure without a stack trace. */
export async function runMain(main) {
  try {
    await main();
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}
