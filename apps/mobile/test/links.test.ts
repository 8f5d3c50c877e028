import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';

test("a club's build claims its server's share links, and no other page", () => {
  const club = { APP_ID: 'com.example.club', EXPO_PUBLIC_SERVER_URL: 'https://club.example.com/' };
  const json = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, ...club },
  });
  const config = JSON.parse(json.toString());
  const { ios, android } = config._internal.modResults;

  if (Platform.OS === 'ios') {
    expect(config.ios.bundleIdentifier).toBe(club.APP_ID);
    expect(ios.entitlements['com.apple.developer.associated-domains']).toEqual([
      'applinks:club.example.com',
    ]);
  } else {
    expect(config.android.package).toBe(club.APP_ID);
    const [activity] = android.manifest.manifest.application[0].activity;
    const verified = activity['intent-filter'].find(({ $ }) => $?.['android:autoVerify']);
    expect(verified.data.map(({ $ }) => $['android:host'] + $['android:pathPrefix'])).toEqual(
      ['u', 'm', 'r', 'c'].map((kind) => `club.example.com/${kind}/`),
    );
  }
});
