import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';

const app = join(__dirname, '..');
const project = mkdtempSync(join(tmpdir(), 'yuzhny-stol-'));
const read = (path: string) => readFileSync(join(project, path), 'utf8');

function readIosFile(ending: string) {
  const files = readdirSync(join(project, 'ios'), { recursive: true, encoding: 'utf8' });
  return read(
    join(
      'ios',
      files.find((file) => file.endsWith(ending))!,
    ),
  );
}

// The native projects are only generated, which needs no platform SDK.
beforeAll(() => {
  for (const part of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(join(app, part), join(project, part), { recursive: true });
  }
  symlinkSync(join(app, '../node_modules'), join(project, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: project,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
}, 300_000);
afterAll(() => rmSync(project, { recursive: true }));

test('the iOS app has a scene, without which the current Xcode stops it at launch', () => {
  expect(readIosFile('Info.plist')).toMatch(
    /UIApplicationSceneManifest.*UISceneDelegateClassName/s,
  );
});

test('iOS is asked for the photo library alone, and for no push entitlement', () => {
  expect(readIosFile('Info.plist').match(/\w+UsageDescription/g)).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(readIosFile('.entitlements')).not.toContain('aps-environment');
});

test('Android is asked for nothing that the app does not use', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml');
  expect(manifest.match(/(?<=android\.permission\.)\w+(?="\/>)/g)).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test("Android's notifications have a white icon on a clear ground", async () => {
  expect(read('android/app/src/main/AndroidManifest.xml')).toContain(
    'notifications.default_notification_icon" android:resource="@drawable/notification_icon"',
  );
  const icon = join(project, 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png');
  const { channels } = await sharp(icon).stats();
  expect(channels[3]).toMatchObject({ min: 0, max: 255 });
  const onWhite = await sharp(icon).flatten({ background: '#fff' }).raw().toBuffer();
  expect(onWhite.filter((value) => value < 250)).toHaveLength(0);
});
