// Runs the checks of both native projects that need no SDK.
import assert from 'node:assert/strict';
import fs from 'node:fs';

import {dependencies} from '../../package.json';
import {resolveProjectPath} from '../projectFiles';
import {
  buildReleaseBundle,
  compileBytecode,
  runPackageScript,
} from './releaseBundle';

const PLATFORMS = ['android', 'ios'];
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|e2e|scripts|__tests__)\/|node_modules\/(react-native-web|react-dom|opencc-js)\//;
const EXPO_AUTOLINKING = 'expo/bin/autolinking';

function checkAutolinking(platform) {
  runPackageScript(EXPO_AUTOLINKING, ['verify', '--platform', platform]);
  const config = JSON.parse(
    runPackageScript('react-native/cli.js', ['config', '--platform', platform]),
  );
  assert.ok(
    config.project[platform],
    `react-native config found no ${platform} project`,
  );

  const {modules} = JSON.parse(
    runPackageScript(EXPO_AUTOLINKING, [
      'resolve',
      '--platform',
      platform,
      '--json',
    ]),
  );
  const linkedNames = [
    ...modules.map(({packageName}) => packageName),
    ...Object.values(config.dependencies)
      .filter(({platforms}) => platforms[platform])
      .map(({name}) => name),
  ];
  const unlinkedNames = Object.keys(dependencies).filter(
    (name) =>
      fs.existsSync(resolveProjectPath('node_modules', name, platform)) &&
      !linkedNames.includes(name),
  );
  assert.deepEqual(
    unlinkedNames,
    [],
    `Native packages not linked on ${platform}`,
  );
}

function checkCodegen(platform) {
  runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    ...['--path', resolveProjectPath(), '--targetPlatform', platform],
    ...['--outputPath', resolveProjectPath('build/codegen', platform)],
  ]);
}

function checkReleaseBundle(platform) {
  const {bundlePath, sourcePaths} = buildReleaseBundle(platform);
  assert.ok(
    sourcePaths.includes('App.js'),
    `The ${platform} source map does not list App.js`,
  );
  const forbiddenPaths = sourcePaths.filter((sourcePath) =>
    FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
  );
  assert.deepEqual(
    forbiddenPaths,
    [],
    `The ${platform} release bundle contains development code`,
  );
  return compileBytecode(bundlePath);
}

for (const platform of PLATFORMS) {
  checkAutolinking(platform);
  console.log(`${platform}: autolinking ok`);
  checkCodegen(platform);
  console.log(`${platform}: codegen ok`);
  console.log(
    `${platform}: release bundle ok, ${checkReleaseBundle(platform)} bytes of bytecode`,
  );
}
