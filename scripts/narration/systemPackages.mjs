import {spawnSync} from 'node:child_process';

function isPackageInstalled(packageName) {
  const {stdout} = spawnSync(
    'dpkg-query',
    ['--show', '--showformat=${db:Status-Status}', packageName],
    {encoding: 'utf8'},
  );
  return stdout === 'installed';
}

/** Throws an error that lists the Debian packages of `packageNames` that are not installed. */
export function assertPackagesInstalled(packageNames) {
  const missingNames = [...new Set(packageNames)].filter(
    (packageName) => !isPackageInstalled(packageName),
  );
  if (missingNames.length > 0) {
    throw new Error(
      `Missing Debian packages: ${missingNames.join(' ')}. Install them and run the command again (see docs/narration.md).`,
    );
  }
}
