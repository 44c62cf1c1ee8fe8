// Builds both release bundles, compiles them to Hermes bytecode, and rejects development code.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { relative } from 'node:path';

const OUTPUT_DIRECTORY = 'build';
const MAX_BYTECODE_BYTES = 6_500_000;
const FORBIDDEN_SOURCE_PATTERN =
  /^(dev|test|e2e|server)\/|node_modules\/(react-native-web|react-dom)\//;
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'}/hermesc`;

function checkBundle(platform) {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.bundle`;
  const bundleArguments = `--platform ${platform} --dev false --minify false --entry-file index.js --bundle-output ${bundlePath} --sourcemap-output ${bundlePath}.map --assets-dest ${OUTPUT_DIRECTORY}/${platform}`;
  execFileSync('npx', ['react-native', 'bundle', ...bundleArguments.split(' ')]);

  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const forbiddenSources = sources
    .map(source => relative('.', source))
    .filter(source => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains: ${forbiddenSources.join(', ')}`);
  }

  // These are the flags that the React Native Gradle plugin passes to hermesc.
  execFileSync(HERMESC_PATH, [
    '-w',
    '-O',
    '-output-source-map',
    '-emit-binary',
    '-out',
    `${bundlePath}.hbc`,
    bundlePath,
  ]);
  const byteCount = statSync(`${bundlePath}.hbc`).size;
  console.log(
    `${platform}: ${sources.length} modules, ${(byteCount / 1e6).toFixed(2)} MB of Hermes bytecode`,
  );
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${byteCount} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
['ios', 'android'].forEach(checkBundle);
