/** Builds each platform's release bundle, compiles it with Hermes, and checks its sources and size. */
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/bundles');
const MAX_BUNDLE_BYTES = 5_500_000;
const FORBIDDEN_SOURCE_PATTERN = /^(dev|e2e|test)\/|^src\/.*\.test\.tsx?$/;
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler')),
  `hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`,
);

function buildBundle(platform: string, bundlePath: string): void {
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

/** Returns the size of the bytecode. */
function compileBundle(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  // With a source map, as in a release build, the bytecode carries no debug information.
  const flags = ['-emit-binary', '-O', '-w', '-output-source-map'];
  execFileSync(HERMESC_PATH, [...flags, '-out', bytecodePath, bundlePath], {
    stdio: 'inherit',
  });
  return statSync(bytecodePath).size;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function reportFailure(platform: string, message: string): void {
  console.error(`${platform}: ${message}`);
  process.exitCode = 1;
}

function checkBundle(platform: string): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  buildBundle(platform, bundlePath);
  const sources = listSources(bundlePath);
  const byteCount = statSync(bundlePath).size;
  const bytecodeByteCount = compileBundle(bundlePath);
  console.log(
    `${platform}: ${sources.length} modules, ${formatMegabytes(byteCount)} of minified JavaScript, ${formatMegabytes(bytecodeByteCount)} of Hermes bytecode`,
  );

  if (!sources.includes('index.js')) {
    reportFailure(
      platform,
      'the source map lacks index.js, so its paths cannot be checked',
    );
  }
  sources
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source))
    .forEach(source =>
      reportFailure(platform, `source=${source} is development or test code`),
    );
  if (byteCount > MAX_BUNDLE_BYTES) {
    reportFailure(
      platform,
      `byteCount=${byteCount} exceeds MAX_BUNDLE_BYTES=${MAX_BUNDLE_BYTES}`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
['ios', 'android'].forEach(checkBundle);
