import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { Platform } from 'react-native';

const root = join(__dirname, '../..');

function ask(program, ...args) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return JSON.parse(
    execFileSync(process.execPath, [require.resolve(program), ...args, '--json'], {
      cwd: root,
      env,
      maxBuffer: 2 ** 26,
    }),
  );
}

/** The native files as every config plugin leaves them. */
const resolved = () => ask('expo/bin/cli', 'config', '--type', 'introspect')._internal.modResults;

if (Platform.OS === 'ios')
  test('iOS can ask only for the calendar and photos, and runs in the background only to check for alerts', () => {
    const { infoPlist } = resolved().ios;
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    expect(infoPlist.UIBackgroundModes.sort()).toEqual(['fetch', 'processing']);
  });
else
  test("Android can ask only for the calendar and notifications, counting the libraries' own manifests", () => {
    const own = resolved().android.manifest.manifest['uses-permission'].map(({ $ }) => $);
    const blocked = own
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']);

    const linker = 'expo/bin/autolinking';
    const folders = [
      ...ask(linker, 'resolve', '--platform', 'android').modules.flatMap(({ projects }) =>
        projects.map(({ sourceDir }) => sourceDir),
      ),
      ...Object.values(ask(linker, 'react-native-config', '--platform', 'android').dependencies).map(
        ({ platforms }) => platforms.android.sourceDir,
      ),
    ];
    const fromLibraries = folders
      .map((folder) => join(folder, 'src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .flatMap((file) =>
        [...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)].map(
          ([, name]) => name,
        ),
      );

    const merged = new Set(
      [...own.map((entry) => entry['android:name']), ...fromLibraries].filter(
        (name) => !blocked.includes(name),
      ),
    );
    expect([...merged].map((name) => name.split('.').pop()).sort()).toEqual(
      [
        // Asked of the user. expo-calendar will not read without the right to write, and Android grants the two as one.
        ...['READ_CALENDAR', 'WRITE_CALENDAR', 'POST_NOTIFICATIONS'],
        // Granted on install.
        ...[
          'INTERNET',
          'ACCESS_NETWORK_STATE',
          'ACCESS_WIFI_STATE',
          'VIBRATE',
          'RECEIVE_BOOT_COMPLETED',
          'BILLING',
        ],
      ].sort(),
    );
  });
