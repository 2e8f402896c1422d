/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

import {
  findDevelopmentSources,
  findPackageDirectories,
} from './bundleSources';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface AutolinkingConfig {
  dependencies: Record<
    string,
    { root: string; platforms: Partial<Record<Platform, object | null>> }
  >;
}

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'dev/output/native');
const REACT_NATIVE_DIRECTORY = path.join(
  PROJECT_ROOT,
  'node_modules/react-native',
);
const REACT_NATIVE_CLI = path.join(REACT_NATIVE_DIRECTORY, 'cli.js');
const HERMESC = path.join(
  PROJECT_ROOT,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const SERVER_URL = 'https://api.farefold.example';

/** Returns the command's stdout. A non-zero exit code throws, with its stderr. */
function runCommand(executable: string, args: string[]): string {
  return execFileSync(executable, args, {
    cwd: PROJECT_ROOT,
    env: { ...process.env, FAREFOLD_SERVER_URL: SERVER_URL },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Returns the absolute path of every module in the bundle. */
function buildReleaseBundle(platform: Platform, bundlePath: string): string[] {
  const sourceMapPath = `${bundlePath}.map`;
  runCommand(process.execPath, [
    REACT_NATIVE_CLI,
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    // Gradle and Xcode also leave minification to hermesc.
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
  const sourceMap: { sources: string[] } = JSON.parse(
    fs.readFileSync(sourceMapPath, 'utf8'),
  );
  return sourceMap.sources;
}

function checkBundleContent(bundlePath: string, sources: string[]): void {
  const developmentSources = findDevelopmentSources(sources, PROJECT_ROOT);
  if (developmentSources.length > 0) {
    throw new Error(
      `${bundlePath} contains development code: ${developmentSources.join(', ')}`,
    );
  }
  if (!fs.readFileSync(bundlePath, 'utf8').includes(SERVER_URL)) {
    throw new Error(`${bundlePath} lacks FAREFOLD_SERVER_URL (${SERVER_URL})`);
  }
}

function hasNativeCode(packageDirectory: string): boolean {
  return (
    packageDirectory !== REACT_NATIVE_DIRECTORY &&
    fs.readdirSync(packageDirectory).some(name => name.endsWith('.podspec'))
  );
}

/** Returns the number of native packages in the bundle, all of which must be autolinked. */
function checkAutolinking(platform: Platform, sources: string[]): number {
  const config: AutolinkingConfig = JSON.parse(
    runCommand(process.execPath, [
      REACT_NATIVE_CLI,
      'config',
      `--platform=${platform}`,
    ]),
  );
  const linkedPackages = Object.values(config.dependencies)
    .filter(dependency => dependency.platforms[platform])
    .map(dependency => dependency.root);
  const nativePackages = findPackageDirectories(sources).filter(hasNativeCode);
  const unlinkedPackages = nativePackages.filter(
    directory => !linkedPackages.includes(directory),
  );
  if (unlinkedPackages.length > 0) {
    throw new Error(
      `Bundled for ${platform} but not autolinked: ${unlinkedPackages.join(', ')}`,
    );
  }
  return nativePackages.length;
}

function runCodegen(platform: Platform, outputDirectory: string): void {
  runCommand(process.execPath, [
    path.join(REACT_NATIVE_DIRECTORY, 'scripts/generate-codegen-artifacts.js'),
    `--path=${PROJECT_ROOT}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
    '--forceOutputPath',
  ]);
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return fs.statSync(bytecodePath).size;
}

function checkPlatform(platform: Platform): void {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  console.log(`${platform}: building the release bundle`);
  const sources = buildReleaseBundle(platform, bundlePath);
  checkBundleContent(bundlePath, sources);
  console.log(`${platform}: ${sources.length} modules, none from dev/ or e2e/`);

  const packageCount = checkAutolinking(platform, sources);
  console.log(`${platform}: ${packageCount} native packages, all autolinked`);

  runCodegen(platform, path.join(outputDirectory, 'codegen'));
  console.log(`${platform}: codegen succeeded`);

  const megabytes = (compileBytecode(bundlePath) / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB of Hermes bytecode`);
}

PLATFORMS.forEach(checkPlatform);
