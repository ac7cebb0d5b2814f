/** Runs the steps of a release build that need no platform SDK: Metro, hermesc and codegen. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const FORBIDDEN_DIRECTORIES = ['dev', 'tests'];
const HERMESC_DIRECTORY = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;
const CODEGEN_PATH = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';

function buildBundle(platform: string, bundlePath: string, sourceMapPath: string): void {
  const options = [
    ['--platform', platform],
    ['--entry-file', 'index.js'],
    ['--dev', 'false'],
    // As in the native builds, which leave minification to hermesc.
    ['--minify', 'false'],
    ['--bundle-output', bundlePath],
    ['--sourcemap-output', sourceMapPath],
    ['--assets-dest', path.dirname(bundlePath)],
  ];
  execFileSync('npx', ['react-native', 'bundle', ...options.flat()], { stdio: 'inherit' });
}

function assertNoDevelopmentSources(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const forbiddenSources = sources
    .map((source) => path.relative('.', source))
    .filter((source) => FORBIDDEN_DIRECTORIES.some((name) => source.startsWith(`${name}/`)));
  if (forbiddenSources.length > 0) {
    throw new Error(`${sourceMapPath} lists development sources: ${forbiddenSources.join(', ')}`);
  }
}

function compileBytecode(bundlePath: string, bytecodePath: string): void {
  const options = ['-emit-binary', '-O', '-w', '-out', bytecodePath];
  execFileSync(HERMESC_PATH, [...options, bundlePath], { stdio: 'inherit' });
}

function runCodegen(platform: string, outputDirectory: string): void {
  const options = ['--path', '.', '--targetPlatform', platform, '--outputPath', outputDirectory];
  execFileSync('node', [CODEGEN_PATH, ...options, '--forceOutputPath'], { stdio: 'inherit' });
}

function checkPlatform(platform: string): void {
  const outputDirectory = path.resolve('output', 'bundle', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory, { recursive: true });

  buildBundle(platform, bundlePath, sourceMapPath);
  assertNoDevelopmentSources(sourceMapPath);
  compileBytecode(bundlePath, bytecodePath);
  runCodegen(platform, path.join(outputDirectory, 'codegen'));
  console.log(`${platform}: ${statSync(bytecodePath).size} bytes of Hermes bytecode`);
}

PLATFORMS.forEach(checkPlatform);
