import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { AndroidConfig, XML } from 'expo/config-plugins';
import config from '@/app.json';
import { PALETTES } from '@/constants/palette';
import { QUIET_EXPO } from '@/scripts/run';

const MAIN = 'android/app/src/main';
const IOS = 'ios/ExamPracticeTrainer';

let copy, manifest, application;

const read = (path) => readFileSync(join(copy, path), 'utf8');
const xml = (path) => XML.parseXMLAsync(read(path));
const nameOf = ({ $ }) => $['android:name'].replace('android.permission.', '');

// Prebuild writes android/ and ios/ and edits package.json, so it runs on a copy.
beforeAll(async () => {
  copy = mkdtempSync(join(tmpdir(), 'prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, join(copy, name), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(copy, 'node_modules'), 'junction');
  execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/cli'), 'prebuild', '--no-install'],
    {
      cwd: copy,
      env: { ...process.env, ...QUIET_EXPO, CI: '1' },
      stdio: 'pipe',
    },
  );
  const parsed = await xml(`${MAIN}/AndroidManifest.xml`);
  manifest = parsed.manifest;
  application = AndroidConfig.Manifest.getMainApplicationOrThrow(parsed);
}, 300_000);

afterAll(() => rmSync(copy, { recursive: true }));

/** The permissions that the installed libraries' release manifests ask for. */
function libraryPermissions() {
  const linked = execFileSync(
    process.execPath,
    [resolve('node_modules/expo/bin/autolinking'), 'search', '--platform', 'android', '--json'],
    { encoding: 'utf8' },
  );
  const { dependencies } = JSON.parse(read('package.json'));
  const folders = [
    ...Object.values(JSON.parse(linked)).map(({ path }) => path),
    ...Object.keys(dependencies).map((name) => join('node_modules', name)),
  ];
  return Promise.all(
    folders
      .map((folder) => join(folder, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(AndroidConfig.Manifest.readAndroidManifestAsync),
  ).then((all) => all.flatMap((library) => library.manifest['uses-permission'] ?? []));
}

test('Android asks for no microphone, storage, overlay or push, even through a library', async () => {
  const own = manifest['uses-permission'];
  const removed = own.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const asked = new Set([...own, ...(await libraryPermissions())].map(nameOf));
  const kept = [...asked].filter((name) => !removed.includes(name)).sort();
  expect(kept).toEqual([
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
  ]);
  expect(removed).toContain('com.google.android.c2dm.permission.RECEIVE');
  const privacyPage = readFileSync('docs/privacy.md', 'utf8');
  for (const name of kept) expect(privacyPage).toContain(`\`${name}\``);
});

test('Android neither backs progress up nor copies it to a new phone', async () => {
  expect(application.$['android:allowBackup']).toBe('false');
  const file = application.$['android:dataExtractionRules'].slice(1);
  const rules = (await xml(`${MAIN}/res/${file}.xml`))['data-extraction-rules'];
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(rules[way][0].exclude).toContainEqual({ $: { domain: 'database', path: '.' } });
  }
});

test('Android has room for several times 100,000 answers, under the name that the library reads', () => {
  const [, name, size] = read('android/gradle.properties').match(/^(AsyncStorage_\w+)=(\d+)$/m);
  expect(Number(size)).toBeGreaterThanOrEqual(100);
  const library = 'node_modules/@react-native-async-storage/async-storage/android';
  const scripts = readdirSync(library).filter((file) => file.endsWith('.gradle'));
  expect(scripts.map((file) => read(join(library, file))).join()).toContain(name);
});

test('the widget is registered, redraws on a timer, and its link reaches the running app', async () => {
  expect(application.receiver.map(nameOf)).toEqual(['.widget.Streak']);
  const provider = (await xml(`${MAIN}/res/xml/widgetprovider_streak.xml`))['appwidget-provider'];
  expect(provider.$['android:updatePeriodMillis']).toBe('1800000');
  const [activity] = application.activity;
  expect(activity.$['android:launchMode']).toBe('singleTask');
  const links = activity['intent-filter'].flatMap(({ data = [] }) => data);
  expect(links.map(({ $ }) => $['android:scheme'])).toEqual([config.expo.scheme]);
});

test('iOS has no entitlement, background mode or backup, and asks for no sensor', () => {
  expect(read(`${IOS}/ExamPracticeTrainer.entitlements`)).not.toContain('<key>');
  const info = read(`${IOS}/Info.plist`);
  expect(info).not.toContain('UIBackgroundModes');
  expect(info).toMatch(/RCTAsyncStorageExcludeFromBackup<\/key>\s*<true\/>/);
  // The development launcher adds this one, and a build step takes it out of a release.
  expect(info.match(/\w+UsageDescription/g)).toEqual(['NSLocalNetworkUsageDescription']);
  expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toContain(
    'Delete :NSLocalNetworkUsageDescription',
  );
});

test('the splash has the colour of the page that follows it', () => {
  const splash = (folder) =>
    read(`${MAIN}/res/${folder}/colors.xml`).match(/splashscreen_background">(#\w+)/)[1];
  expect([splash('values'), splash('values-night')]).toEqual([
    PALETTES.light.page,
    PALETTES.dark.page,
  ]);
});

test('About shows the version of the package', () => {
  expect(config.expo.version).toBe(JSON.parse(read('package.json')).version);
});
