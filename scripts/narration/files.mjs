import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

/** Resolves to the result of `callback(directory)` and then deletes the directory. */
export async function runInTemporaryDirectory(callback) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'narration-'));
  try {
    return await callback(directory);
  } finally {
    fs.rmSync(directory, {recursive: true});
  }
}
