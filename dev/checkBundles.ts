/**
 * Builds the release bundles with Metro, checks their source maps for code that must not ship, and
 * compiles them with the Hermes compiler.
 */
import {execFile} from 'node:child_process';
import {mkdirSync, readFileSync} from 'node:fs';
import {join, relative, resolve} from 'node:path';
import {promisify} from 'node:util';

const PROJECT_DIRECTORY = resolve(__dirname, '..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'build/bundles');
const REQUIRED_SOURCES = ['index.js', 'App.tsx', 'lib/Compat/createNativeAdapters.ts'];
const FORBIDDEN_SOURCE = /^(dev|test|node_modules\/(react-native-web|react-dom))\//;
const HERMESC_DIRECTORY_BY_HOST: Record<string, string | undefined> = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};

async function runProgram(path: string, programArguments: string[]): Promise<void> {
  await promisify(execFile)(join(PROJECT_DIRECTORY, 'node_modules', path), programArguments, {
    cwd: PROJECT_DIRECTORY,
  });
}

/** Returns the number of source files. */
function checkSources(sourceMapPath: string): number {
  const sourceMap: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sources = sourceMap.sources.map(path => relative(PROJECT_DIRECTORY, path));
  const problems = [
    ...REQUIRED_SOURCES.filter(path => !sources.includes(path)).map(path => `lacks ${path}`),
    ...sources.filter(path => FORBIDDEN_SOURCE.test(path)).map(path => `contains ${path}`),
  ];
  if (problems.length > 0) {
    throw new Error(`${sourceMapPath} ${problems.join(', ')}`);
  }
  return sources.length;
}

async function compileBytecode(bundlePath: string): Promise<string> {
  const host = `${process.platform}-${process.arch}`;
  const directory = HERMESC_DIRECTORY_BY_HOST[host];
  if (!directory) {
    return `hermesc skipped (no binary for ${host})`;
  }
  // The optimizer takes most of the time and rejects nothing.
  await runProgram(`hermes-compiler/hermesc/${directory}/hermesc`, [
    '-O0',
    '-w',
    '-emit-binary',
    `-out=${bundlePath}.hbc`,
    bundlePath,
  ]);
  return 'hermesc passed';
}

async function checkBundle(platform: string): Promise<void> {
  const bundlePath = join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  await runProgram('.bin/react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the Xcode and Gradle builds, which leave minification to Hermes.
    '--minify=false',
    // The platforms build in parallel, and each further worker would load Babel again.
    '--max-workers=1',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  const sourceCount = checkSources(`${bundlePath}.map`);
  const bytecodeResult = await compileBytecode(bundlePath);
  console.log(`${platform}: ${sourceCount} sources, none from dev/ or test/; ${bytecodeResult}`);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['ios', 'android']) {
  checkBundle(platform).catch(error => {
    console.error(`${platform}: ${error.message}`);
    process.exitCode = 1;
  });
}
