import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/bundles');
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'bench'];
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

const require = createRequire(import.meta.url);

const resolvePackageFile = (packageName, filePath) =>
  path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);

// A failure throws an error whose message includes the command's stderr.
const runCommand = (command, args) =>
  execFileSync(command, args, { cwd: ROOT_DIRECTORY, stdio: 'pipe', maxBuffer: Infinity });

// Gradle and Xcode also skip minification, which Hermes does not need.
const buildBundle = ({ name, entryFile, platform }) => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${name}.js`);
  runCommand(process.execPath, [
    resolvePackageFile('react-native', 'cli.js'),
    'bundle',
    `--entry-file=${entryFile}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    // Metro's default leaves one of two cores idle.
    `--max-workers=${availableParallelism()}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
};

// With -output-source-map, as in the Android build, debug information stays out of the bytecode.
const compileBytecode = bundlePath => {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermesc = resolvePackageFile(
    'hermes-compiler',
    `hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  runCommand(hermesc, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  return bytecodePath;
};

const listSources = bundlePath =>
  JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')).sources.map(source =>
    path.relative(ROOT_DIRECTORY, source),
  );

const checkSources = (platform, sources) => {
  if (!sources.includes('index.js')) {
    throw new Error(`The ${platform} source map does not list index.js, so it cannot be checked`);
  }
  const developmentSources = sources.filter(source =>
    DEVELOPMENT_DIRECTORIES.includes(source.split(path.sep)[0]),
  );
  if (developmentSources.length > 0) {
    throw new Error(`The ${platform} release bundle includes ${developmentSources.join(', ')}`);
  }
};

const checkReleaseBundle = platform => {
  const bundlePath = buildBundle({ name: `${platform}.release`, entryFile: 'index.js', platform });
  const sources = listSources(bundlePath);
  checkSources(platform, sources);
  const sizeMb = (statSync(compileBytecode(bundlePath)).size / 1e6).toFixed(2);
  console.log(`${platform} release: ${sources.length} modules, ${sizeMb} MB of Hermes bytecode`);
};

// Checks that the debug entry's imports resolve. Release mode reuses Metro's transform cache.
const checkDebugBundle = () => {
  const bundlePath = buildBundle({
    name: 'android.debug',
    entryFile: 'dev/phone/index.js',
    platform: 'android',
  });
  console.log(`android debug entry: ${listSources(bundlePath).length} modules`);
};

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
checkReleaseBundle('ios');
checkReleaseBundle('android');
checkDebugBundle();
