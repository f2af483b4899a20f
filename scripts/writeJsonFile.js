import fs from 'node:fs';

import prettier from 'prettier';

import {resolveProjectPath} from './projectFiles';

/** Writes `value` as Prettier-formatted JSON to a path relative to the project. */
export async function writeJsonFile(relativePath, value) {
  const filepath = resolveProjectPath(relativePath);
  const options = await prettier.resolveConfig(filepath);
  fs.writeFileSync(
    filepath,
    await prettier.format(JSON.stringify(value), {...options, filepath}),
  );
}
