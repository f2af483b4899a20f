import {execFileSync} from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {EXPO_ENVIRONMENT} from '../../dev/startDevServer';
import {PROJECT_DIRECTORY, resolveProjectPath} from '../projectFiles';

const HERMES_DIRECTORIES = {
  linux: 'linux64-bin',
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

/** Runs a Node script of an installed package and returns its standard output. */
export function runPackageScript(scriptPath, parameters, environment) {
  return execFileSync(
    process.execPath,
    [resolveProjectPath('node_modules', scriptPath), ...parameters],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      env: {...process.env, ...EXPO_ENVIRONMENT, ...environment},
      maxBuffer: 64 * 1024 * 1024,
    },
  );
}

/** Builds the JavaScript that a release of `platform` embeds. Returns its path and its source files. */
export function buildReleaseBundle(platform, environment) {
  const outputDirectory = resolveProjectPath('build/native', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  fs.rmSync(outputDirectory, {recursive: true, force: true});
  fs.mkdirSync(outputDirectory, {recursive: true});
  runPackageScript(
    'expo/bin/cli',
    [
      'export:embed',
      ...['--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', sourceMapPath],
      ...['--assets-dest', path.join(outputDirectory, 'assets')],
    ],
    environment,
  );
  const {sources} = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map((source) =>
    source.replace(PROJECT_DIRECTORY, '').replace(/^\//, ''),
  );
  return {bundlePath, sourcePaths};
}

/** Compiles `bundlePath` as the native release builds do, and returns the bytecode size. */
export function compileBytecode(bundlePath) {
  const compilerPath = resolveProjectPath(
    'node_modules/hermes-compiler/hermesc',
    HERMES_DIRECTORIES[process.platform],
    'hermesc',
  );
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(compilerPath, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}
