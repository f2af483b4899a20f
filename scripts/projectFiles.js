import fs from 'node:fs';
import path from 'node:path';

import prettier from 'prettier';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

export function resolveProjectPath(...segments) {
  return path.join(PROJECT_DIRECTORY, ...segments);
}

/** Writes `value` as Prettier-formatted JSON to a path relative to the project. */
export async function writeJsonFile(relativePath, value) {
  const filepath = resolveProjectPath(relativePath);
  const options = await prettier.resolveConfig(filepath);
  fs.writeFileSync(
    filepath,
    await prettier.format(JSON.stringify(value), {...options, filepath}),
  );
}
