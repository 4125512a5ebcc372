// Bundles the app for each platform as a release build does, and compiles it with hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 7_500_000;
const FORBIDDEN_SOURCE =
  /^(dev|test|e2e|server\/(dev|test|node_modules))\/|^(?!node_modules).*\.test\.|^node_modules\/(react-native-web|sql\.js)\//;
const HERMESC_DIRECTORY =
  { darwin: 'osx-bin', win32: 'win64-bin' }[process.platform as string] ?? 'linux64-bin';

function listSources(sourceMapPath: string): string[] {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  return sources.map(source => source.replace(process.cwd(), '').replace(/^\//, ''));
}

function checkBundle(platform: string): void {
  const outputDirectory = path.join('dist', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  mkdirSync(outputDirectory, { recursive: true });

  execFileSync(
    'expo',
    [
      'export:embed',
      ...['--platform', platform, '--dev', 'false', '--entry-file', 'index.js'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
      ...['--assets-dest', outputDirectory],
      // Gradle and Xcode do not minify the input of hermesc.
      ...['--minify', 'false'],
    ],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        EXPO_PUBLIC_API_URL: 'https://senda.example',
      },
    },
  );
  execFileSync(
    path.join('node_modules/hermes-compiler/hermesc', HERMESC_DIRECTORY, 'hermesc'),
    ['-emit-binary', '-O', '-w', '-output-source-map', '-out', `${bundlePath}.hbc`, bundlePath],
    { stdio: 'inherit' },
  );

  const sources = listSources(`${bundlePath}.map`);
  if (!sources.includes('index.js')) {
    throw new Error(
      `The ${platform} source map does not list index.js, so its paths cannot be checked`,
    );
  }
  const forbiddenSources = sources.filter(source => FORBIDDEN_SOURCE.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  const { size } = statSync(`${bundlePath}.hbc`);
  console.log(`${platform}: ${sources.length} modules, ${(size / 1e6).toFixed(2)} MB of bytecode`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(
      `The ${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`,
    );
  }
}

checkBundle('ios');
checkBundle('android');
