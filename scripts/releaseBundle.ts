import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

export const PLATFORMS = ['ios', 'android'];
export const MAX_BUNDLE_MEGABYTES = 5.5;

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler')),
  `hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

interface ReleaseBundle {
  /** Relative to the project's root. */
  sources: string[];
  scriptMegabytes: number;
  bytecodeMegabytes: number;
}

function runMetro(platform: string, bundlePath: string): void {
  const options = {
    platform,
    dev: false,
    'entry-file': 'index.js',
    'assets-dest': path.join(OUTPUT_DIRECTORY, platform),
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
  };
  const flags = Object.entries(options).map(
    ([name, value]) => `--${name}=${value}`,
  );
  execFileSync('npx', ['react-native', 'bundle', ...flags], {
    cwd: PROJECT_DIRECTORY,
    env: {...process.env, API_URL: 'https://standboard.invalid'},
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function listSources(bundlePath: string): string[] {
  const sourceMap: {sources: string[]} = JSON.parse(
    readFileSync(`${bundlePath}.map`, 'utf8'),
  );
  return sourceMap.sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source),
  );
}

/** Returns the path of the bytecode. */
function compileBundle(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  // With a source map, as in a release build, the bytecode carries no debug information.
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(HERMESC_PATH, [...flags, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return bytecodePath;
}

function getMegabytes(filePath: string): number {
  return statSync(filePath).size / 1e6;
}

/** Builds the minified bundle of `platform`, and compiles it with Hermes. */
export function buildReleaseBundle(platform: string): ReleaseBundle {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  runMetro(platform, bundlePath);
  return {
    sources: listSources(bundlePath),
    scriptMegabytes: getMegabytes(bundlePath),
    bytecodeMegabytes: getMegabytes(compileBundle(bundlePath)),
  };
}
