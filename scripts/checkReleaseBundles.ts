/** Checks the sources and the size of each platform's release bundle. */
import {
  buildReleaseBundle,
  MAX_BUNDLE_MEGABYTES,
  PLATFORMS,
} from './releaseBundle';

const FORBIDDEN_SOURCE_PATTERN = /^(dev|e2e|test)\/|^src\/.*\.test\.tsx?$/;

function reportFailure(platform: string, message: string): void {
  console.error(`${platform}: ${message}`);
  process.exitCode = 1;
}

function checkBundle(platform: string): void {
  const {sources, scriptMegabytes, bytecodeMegabytes} =
    buildReleaseBundle(platform);
  console.log(
    `${platform}: ${sources.length} modules, ${scriptMegabytes.toFixed(2)} MB of minified JavaScript, ${bytecodeMegabytes.toFixed(2)} MB of Hermes bytecode`,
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
  if (scriptMegabytes > MAX_BUNDLE_MEGABYTES) {
    reportFailure(
      platform,
      `scriptMegabytes=${scriptMegabytes} exceeds MAX_BUNDLE_MEGABYTES=${MAX_BUNDLE_MEGABYTES}`,
    );
  }
}

PLATFORMS.forEach(checkBundle);
