import assert from 'node:assert/strict';
import { cp, mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { EXPO_ENVIRONMENT } from '@laneworth/dev/launcher/subprocesses';
import { execa } from 'execa';

// Exports the production iOS and Android bundles, and runs the app's config plugins. No SDK is needed.

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const FORBIDDEN_SOURCE_PATTERN = /^\/?(\.\.\/)*(dev|test|bench|server|catalog)\/|\.test\.tsx?$/;

/** The Hermes compiler has no build for Linux on Arm. */
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const runExpo = execa({
  preferLocal: true,
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...EXPO_ENVIRONMENT, LANEWORTH_API_URL: 'https://api.example.com' },
});

async function checkBundles(outputDirectory: string) {
  await runExpo({
    cwd: MOBILE_DIRECTORY,
  })`expo export --platform ios --platform android --source-maps --output-dir ${outputDirectory} ${BYTECODE_FLAGS}`;
  for (const platform of ['ios', 'android']) {
    const bundleDirectory = path.join(outputDirectory, '_expo/static/js', platform);
    const mapName = (await readdir(bundleDirectory)).find((name) => name.endsWith('.map'));
    const { sources } = JSON.parse(await readFile(path.join(bundleDirectory, mapName), 'utf8'));
    assert.ok(
      sources.includes('/mobile/src/AppRoot.tsx'),
      `the ${platform} source map does not list /mobile/src/AppRoot.tsx`,
    );
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
  }
}

async function checkPrebuild(projectDirectory: string) {
  for (const name of ['package.json', 'app.json', 'app.config.ts', 'assets']) {
    await cp(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await runExpo({ cwd: projectDirectory })`expo prebuild --no-install`;
  assert.match(
    await readFile(path.join(projectDirectory, 'ios/Laneworth/Info.plist'), 'utf8'),
    /Laneworth uses the camera/,
  );
  assert.match(
    await readFile(path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml'), 'utf8'),
    /permission\.CAMERA/,
  );
  console.log('prebuild: the iOS and Android projects have their permissions');
}

// Inside the repository, so that the copied project resolves its node_modules.
await mkdir(path.join(ROOT_DIRECTORY, '.cache'), { recursive: true });
const temporaryDirectory = await mkdtemp(path.join(ROOT_DIRECTORY, '.cache/bundles-'));
try {
  await checkPrebuild(path.join(temporaryDirectory, 'prebuild'));
  await checkBundles(path.join(temporaryDirectory, 'export'));
} finally {
  await rm(temporaryDirectory, { recursive: true, force: true });
}
