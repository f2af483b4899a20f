import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '..');

export function resolveProjectPath(...segments) {
  return path.join(PROJECT_DIRECTORY, ...segments);
}
